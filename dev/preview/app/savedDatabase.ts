import type { Database } from '@farperch/mobile/src/device/database'
import { get, set } from 'idb-keyval'
import type { InitSqlJsStatic } from 'sql.js'

import { adaptSqlJs } from '../../phone/sqlJsDatabase'

/** The page loads sql.js with a script tag. */
declare const initSqlJs: InitSqlJsStatic

const STORAGE_NAME = 'database'

/** Kept in IndexedDB, so that a reload is a relaunch. */
export async function openSavedDatabase(): Promise<Database> {
  const { Database: SqlJs } = await initSqlJs({ locateFile: (name) => `/static/${name}` })
  const sqlJs = new SqlJs(await get<Uint8Array>(STORAGE_NAME))
  let timer: number | undefined

  function save(): void {
    timer = undefined
    void set(STORAGE_NAME, sqlJs.export())
    // Exporting reopens the database, which turns this off.
    sqlJs.run('PRAGMA foreign_keys = ON')
  }

  return adaptSqlJs(sqlJs, () => (timer ??= window.setTimeout(save)))
}
