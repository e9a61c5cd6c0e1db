import fs from 'node:fs'

import * as v from 'valibot'

import { afterTest } from '../../../../test/support/afterTest'
import { makeTempFolder } from '../../../../test/support/tempFolder'
import { openJournals } from './journals'

async function openJournal() {
  const journals = await openJournals(makeTempFolder(), {
    schema: v.string(),
    finishInterrupted: () => [],
  })
  const cursor = new AbortController()
  afterTest(journals.closeAll)
  return { journal: journals.create('one'), batches: journals.follow('one', cursor.signal), cursor }
}

test('a follower that lags by megabytes holds only one batch at a time', async () => {
  const { journal, batches } = await openJournal()
  for (let count = 0; count < 2000; count += 1) journal.append('x'.repeat(1000))

  const { value: batch } = await batches.next()

  expect(batch.join('').length).toBeLessThan(66_000)
})

test('an entry longer than a batch comes whole', async () => {
  const { journal, batches } = await openJournal()
  const entry = '🌊'.repeat(100_000)

  journal.append(entry)

  expect((await batches.next()).value).toEqual([entry])
})

test.each([
  ['the journal closes', ({ journal }) => journal.close()],
  ['its signal aborts', ({ cursor }) => cursor.abort()],
])('a waiting follower ends when %s', async (_name, end) => {
  const opened = await openJournal()
  const next = opened.batches.next()

  end(opened)

  expect((await next).done).toBe(true)
})

test('a follower of an abandoned journal still gets its last entry', async () => {
  const { journal, batches } = await openJournal()
  const next = batches.next()

  journal.abandon('The disk is full')

  expect((await next).value).toEqual(['The disk is full'])
})

test('on a full disk, an interrupted journal still opens and gets its ending', async () => {
  const folder = makeTempFolder({ 'one.jsonl': '"started"\n', 'one.unfinished': '' })
  const write = jest.spyOn(fs, 'writeFileSync').mockImplementation(() => {
    throw Object.assign(new Error('No space left on device'), { code: 'ENOSPC' })
  })
  afterTest(() => write.mockRestore())
  const journals = await openJournals(folder, {
    schema: v.string(),
    finishInterrupted: () => ['cut short'],
  })
  afterTest(journals.closeAll)

  const batches = []
  for await (const batch of journals.follow('one', new AbortController().signal)) {
    batches.push(batch)
  }

  expect(batches).toEqual([['started'], ['cut short']])
})
