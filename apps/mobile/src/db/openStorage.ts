import { FarperchError, hasCode } from '@farperch/protocol'

import type { Database } from '../device/database'
import { migrate } from './migrate'

function throwStorageError(cause: unknown): never {
  console.error(cause)
  throw new FarperchError(
    'unavailable',
    'Farperch couldn’t use this phone’s storage. Free some space and try again.',
  )
}

/** Opens and migrates the database. Its errors, then and later, get a user-facing message. */
export async function openStorage(openDatabase: () => Promise<Database>): Promise<Database> {
  let database: Database | undefined
  try {
    database = await openDatabase()
    await migrate(database)
  } catch (error) {
    await database?.close()
    if (hasCode(error, 'other_version')) throw error

    console.error(error)
    throw new FarperchError(
      'unavailable',
      'Farperch couldn’t open your saved chats. They are untouched. Free some space and try again. If that doesn’t help, their file is damaged: reinstalling the app erases it.',
    )
  }

  const { query, transact, close } = database
  return {
    query: <Row>(statement: Parameters<typeof query>[0]) =>
      query<Row>(statement).catch(throwStorageError),
    transact: (statements) => transact(statements).catch(throwStorageError),
    close,
  }
}
