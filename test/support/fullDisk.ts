import { captureErrors } from './captureErrors'
import type { TestPhone } from './testPhone'

/** Fails one kind of write, such as `INSERT ON messages`. Returns a function that undoes that. */
export function refuseWrites({ sqlite }: TestPhone, write: string): () => void {
  captureErrors()
  sqlite.run(`CREATE TRIGGER fullDisk BEFORE ${write}
    BEGIN SELECT RAISE(ABORT, 'The disk is full'); END`)

  return () => sqlite.run('DROP TRIGGER fullDisk')
}
