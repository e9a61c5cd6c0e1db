import initSqlJs from 'sql.js'

import { adaptSqlJs } from '../../../../../dev/phone/sqlJsDatabase'
import { sql } from '../../db/sql'

/** The library's C++ side, as its operations.cpp and sqliteExecuteBatch.cpp behave, over real SQL. */
async function createNativeSqlite() {
  const file = adaptSqlJs(new (await initSqlJs()).Database())
  await file.query(sql`CREATE TABLE notes (text TEXT NOT NULL)`)
  let isOpen = false

  function toStatements({ query, params }) {
    const parameterSets = params?.every(Array.isArray) ? params : [params]
    return parameterSets.map((each) => ({ sql: query, params: each }))
  }

  return {
    open(name) {
      if (isOpen) throw new Error(`Database ${name} is already open.`)
      isOpen = true
    },
    close: () => (isOpen = false),
    executeAsync: async (_name, query, params) => ({
      results: await file.query({ sql: query, params }),
    }),
    async executeBatchAsync(_name, commands) {
      const statements = commands.flatMap(toStatements)
      if (statements.length === 0) throw new Error('No SQL batch commands provided')
      await file.transact(statements)
    },
  }
}

/** Loads the library's real JavaScript afresh, as a launch or a reload does. */
function loadJavaScript(nativeSqlite) {
  jest.resetModules()
  jest.doMock('react-native-nitro-modules', () => ({
    NitroModules: { createHybridObject: () => nativeSqlite },
  }))
  return jest.requireActual('./database').createDatabaseOpener()
}

async function openNotes() {
  const openDatabase = loadJavaScript(await createNativeSqlite())
  return openDatabase()
}

const addNote = (text) => sql`INSERT INTO notes VALUES (${text})`
const readNotes = (database) => database.query(sql`SELECT text FROM notes`)

test('a query sees the transaction that was started before it', async () => {
  const database = await openNotes()

  void database.transact([addNote('first')])

  expect(await readNotes(database)).toEqual([{ text: 'first' }])
})

test('a transaction runs a statement that has no parameters', async () => {
  const database = await openNotes()

  await database.transact([addNote('draft'), sql`UPDATE notes SET text = 'final'`])

  expect(await readNotes(database)).toEqual([{ text: 'final' }])
})

test('an empty transaction is no error', async () => {
  const database = await openNotes()

  await expect(database.transact([])).resolves.toBeUndefined()
})

test('a transaction that fails rejects', async () => {
  const database = await openNotes()

  await expect(database.transact([addNote(null)])).rejects.toThrow('NOT NULL')
})

test('closing waits for the calls before it', async () => {
  const database = await openNotes()
  const onSaved = jest.fn()
  void database.transact([addNote('last words')]).then(onSaved)

  await database.close()

  expect(onSaved).toHaveBeenCalled()
})

test('the app can start again before the last one has closed', async () => {
  const openDatabase = loadJavaScript(await createNativeSqlite())
  void (await openDatabase()).close()

  const database = await openDatabase()

  expect(await readNotes(database)).toEqual([])
})

test('the database opens after the JavaScript has been reloaded', async () => {
  const nativeSqlite = await createNativeSqlite()
  await loadJavaScript(nativeSqlite)()

  const database = await loadJavaScript(nativeSqlite)()

  expect(await readNotes(database)).toEqual([])
})

test('a file that cannot be opened rejects with the cause', async () => {
  const openDatabase = loadJavaScript({
    open() {
      throw new Error('unable to open database file')
    },
  })

  await expect(openDatabase()).rejects.toThrow('unable to open database file')
})
