import type { Database, Statement } from '@farperch/mobile/src/device/database'
import type { Database as SqlJs } from 'sql.js'

/** Real SQLite, compiled to WebAssembly. Closing it keeps the data, as a file would. */
export function adaptSqlJs(sqlJs: SqlJs, afterWrite?: () => void): Database {
  function run<Row>({ sql, params }: Statement): Row[] {
    const statement = sqlJs.prepare(sql, params)
    const rows: Row[] = []
    try {
      while (statement.step()) rows.push(statement.getAsObject() as Row)
    } finally {
      statement.free()
    }

    if (!sql.trimStart().startsWith('SELECT')) afterWrite?.()
    return rows
  }

  function runAll(statements: Statement[]): void {
    sqlJs.run('BEGIN')
    try {
      for (const statement of statements) run(statement)
      sqlJs.run('COMMIT')
    } catch (error) {
      sqlJs.run('ROLLBACK')
      throw error
    }
  }

  return {
    query: <Row>(statement: Statement) => Promise.resolve(statement).then(run<Row>),
    transact: (statements) => Promise.resolve(statements).then(runAll),
    close: () => Promise.resolve(),
  }
}
