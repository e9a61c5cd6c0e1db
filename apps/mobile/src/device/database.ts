export type SqlValue = string | number | null

/** A single statement: the phone's SQLite runs only the first of several. */
export interface Statement {
  sql: string
  params?: SqlValue[]
}

/** Calls run in the order that they were made. */
export interface Database {
  query: <Row = never>(statement: Statement) => Promise<Row[]>
  /** Runs all of the statements, or none. */
  transact: (statements: Statement[]) => Promise<void>
  /** Waits for pending calls to finish. */
  close: () => Promise<void>
}
