import {
  type BatchQueryCommand,
  NitroSQLite,
  type NitroSQLiteConnection,
  open,
} from 'react-native-nitro-sqlite'

import type { Database, Statement } from '../database'

const FILE_NAME = 'farperch.sqlite'

function connect(): NitroSQLiteConnection {
  try {
    return open({ name: FILE_NAME })
  } catch (error) {
    if (!String(error).includes('already open')) throw error

    // Reloading the JavaScript leaves the library's native connection open.
    NitroSQLite.native.close(FILE_NAME)
    return open({ name: FILE_NAME })
  }
}

/** A batch reads `params: []` as no sets of parameters, and would skip the statement. */
function toCommand({ sql, params = [] }: Statement): BatchQueryCommand {
  return params.length > 0 ? { query: sql, params } : { query: sql }
}

function adapt(connection: NitroSQLiteConnection): Database {
  async function query<Row>({ sql, params }: Statement): Promise<Row[]> {
    const { rows } = await connection.executeAsync(sql, params)
    // Each read of `results` would copy every row out of C++ again.
    return rows._array as Row[]
  }

  async function transact(statements: Statement[]): Promise<void> {
    // The library throws on an empty batch.
    if (statements.length > 0) await connection.executeBatchAsync(statements.map(toCommand))
  }

  async function waitForEarlierCalls(): Promise<void> {
    await Promise.allSettled([connection.executeAsync('SELECT 1')])
  }

  return { query, transact, close: waitForEarlierCalls }
}

/**
 * The library allows one connection to a file, and Android can start the app again before the last
 * one has closed. So the connection lasts as long as the process.
 */
export function createDatabaseOpener(): () => Promise<Database> {
  let database: Database | undefined
  return () => Promise.resolve().then(() => (database ??= adapt(connect())))
}
