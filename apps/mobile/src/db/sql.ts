import type { SqlValue, Statement } from '../device/database'

type Value = SqlValue | boolean | undefined

/** SQLite has no booleans. */
export type Flag = 0 | 1

/** A record as SQLite returns it. */
export type Row<Record> = {
  [Key in keyof Record]: Record[Key] extends boolean ? Flag : Record[Key]
}

function toSqlValue(value: Value): SqlValue {
  if (typeof value === 'boolean') return Number(value)

  // The phone's SQLite would cut the text at a NUL.
  return typeof value === 'string' ? value.replaceAll('\0', '\uFFFD') : (value ?? null)
}

/** Every value becomes a bound parameter, so a user's text can never be read as SQL. */
export function sql(pieces: TemplateStringsArray, ...values: Value[]): Statement {
  return { sql: pieces.join('?'), params: values.map(toSqlValue) }
}

/** Sets the given columns of one row. The table and the keys come from our code, never from a user. */
export function updateById(table: string, id: string, changes: Record<string, Value>): Statement {
  const assignments = Object.keys(changes).map((column) => `${column} = ?`)
  return {
    sql: `UPDATE ${table} SET ${assignments.join(', ')} WHERE id = ?`,
    params: [...Object.values(changes), id].map(toSqlValue),
  }
}
