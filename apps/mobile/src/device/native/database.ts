import { open } from 'react-native-nitro-sqlite'

import type { Database, Statement } from '../database'

export function openDatabase(): Promise<Database> {
  const connection = open({ name: 'farperch.sqlite' })

  async function query<Row>({ sql, params }: Statement): Promise<Row[]> {
    const { results } = await connection.executeAsync(sql, params)
    return results as Row[]
  }

  async function transact(statements: Statement[]): Promise<void> {
    await connection.executeBatchAsync(
      statements.map(({ sql, params }) => ({ query: sql, params })),
    )
  }

  async function close(): Promise<void> {
    // The library refuses to close while its queue has work, so wait for a last call, whatever comes of it.
    await Promise.allSettled([connection.executeAsync('SELECT 1')])
    connection.close()
  }

  return Promise.resolve({ query, transact, close })
}
