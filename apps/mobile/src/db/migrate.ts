import { FarperchError } from '@farperch/protocol'

import type { Database } from '../device/database'
import { createMacTables } from './migrations/001-macs'
import { createChatTables } from './migrations/002-chats'
import { createComposerTables } from './migrations/003-composer'
import { createProjectTables } from './migrations/004-projects'
import { createBuildTables } from './migrations/005-builds'
import { addChatOptions } from './migrations/006-chatOptions'
import { createReviewComments } from './migrations/007-reviewComments'
import { createCommitDrafts } from './migrations/008-commitDrafts'
import { addQueueAndLateWork } from './migrations/009-queue'
import { addScriptsAndTests } from './migrations/010-scripts'
import { indexMessagesByTime } from './migrations/011-searchOrder'
import { sql } from './sql'

/** Append new migrations, and never change one that has been released. */
const MIGRATIONS = [
  createMacTables,
  createChatTables,
  createComposerTables,
  createProjectTables,
  createBuildTables,
  addChatOptions,
  createReviewComments,
  createCommitDrafts,
  addQueueAndLateWork,
  addScriptsAndTests,
  indexMessagesByTime,
]

export async function migrate(database: Database, migrations = MIGRATIONS): Promise<void> {
  const [stored] = await database.query<{ user_version: number }>(sql`PRAGMA user_version`)
  const version = stored?.user_version ?? 0
  if (version > migrations.length) {
    throw new FarperchError(
      'other_version',
      'Your chats were saved by a newer version of Farperch. They are untouched. Update the app to open them.',
    )
  }

  await database.query(sql`PRAGMA journal_mode = WAL`)
  await database.query(sql`PRAGMA foreign_keys = ON`)
  if (version === migrations.length) return

  await database.transact([
    ...migrations.slice(version).flat(),
    { sql: `PRAGMA user_version = ${migrations.length}` },
  ])
}
