import initSqlJs from 'sql.js'

import { adaptSqlJs } from '../../../../dev/phone/sqlJsDatabase'
import { captureErrors } from '../../../../test/support/captureErrors'
import { migrate } from './migrate'
import { openStorage } from './openStorage'
import { sql } from './sql'

const NOT_A_DATABASE = new Uint8Array(4096).fill(7)

async function createFile(bytes) {
  const file = new (await initSqlJs()).Database(bytes)
  const database = adaptSqlJs(file)
  return { file, database, open: () => openStorage(async () => database) }
}

async function createNewerFile() {
  const newer = await createFile()
  newer.file.run('PRAGMA user_version = 999')
  return newer
}

test('a database from a newer version is explained', async () => {
  const { open } = await createNewerFile()

  await expect(open()).rejects.toThrow('saved by a newer version')
})

test('a database from a newer version is left untouched', async () => {
  const { file, open } = await createNewerFile()
  const before = file.export()

  await Promise.allSettled([open()])

  expect(file.export()).toEqual(before)
})

test('a damaged database is explained', async () => {
  captureErrors()
  const { open } = await createFile(NOT_A_DATABASE)

  await expect(open()).rejects.toThrow('couldn’t open your saved chats')
})

test('a damaged database is only read', async () => {
  captureErrors()
  const { file, open } = await createFile(NOT_A_DATABASE)
  const prepare = jest.spyOn(file, 'prepare')

  await Promise.allSettled([open()])

  expect(prepare.mock.calls).toEqual([['PRAGMA user_version', []]])
})

test('a statement that fails later has a user-facing message', async () => {
  captureErrors()
  const storage = await (await createFile()).open()

  await expect(storage.query(sql`SELECT * FROM nowhere`)).rejects.toThrow('this phone’s storage')
})

describe('migrating', () => {
  const createNotes = [sql`CREATE TABLE notes (text TEXT)`, sql`INSERT INTO notes VALUES ('kept')`]
  const addColour = [sql`ALTER TABLE notes ADD COLUMN colour TEXT`]
  const readNotes = sql`SELECT * FROM notes`

  async function createFirstVersion() {
    const { database } = await createFile()
    await migrate(database, [createNotes])
    return database
  }

  test('runs only the new migrations, and keeps the rows', async () => {
    const database = await createFirstVersion()

    await migrate(database, [createNotes, addColour])

    expect(await database.query(readNotes)).toEqual([{ text: 'kept', colour: null }])
  })

  test('changes nothing when one of them fails', async () => {
    const database = await createFirstVersion()

    await Promise.allSettled([migrate(database, [createNotes, addColour, [sql`NOT SQL`]])])

    expect(await database.query(readNotes)).toEqual([{ text: 'kept' }])
  })

  test('turns foreign keys on even with nothing to migrate', async () => {
    const database = await createFirstVersion()
    await database.query(sql`PRAGMA foreign_keys = OFF`)

    await migrate(database, [createNotes])

    expect(await database.query(sql`PRAGMA foreign_keys`)).toEqual([{ foreign_keys: 1 }])
  })
})
