import { captureErrors } from './captureErrors'
import type { TestPhone } from './testPhone'

/** Fails one kind of write, such as `INSERT ON messages`. Gives back the function that ends that. */
export function refuseWrites({ sqlite }: TestPhone, write: string): () => void {
  captureErrors()
  sqlite.run(`CREATE TRIGGER fullDisk BEFORE ${write}
    BEGIN SELECT RAISE(ABORT, 'The disk is full'); END`)

  return () => sqlite.run('DROP TRIGGER fullDisk')
}
