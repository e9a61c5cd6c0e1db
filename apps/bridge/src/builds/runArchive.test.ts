import { randomUUID } from 'node:crypto'

import { FarperchError, KEPT_LOG_LINES } from '@farperch/protocol'

import { afterTest } from '../../../../test/support/afterTest'
import { makeTempFolder } from '../../../../test/support/tempFolder'
import { until } from '../../../../test/support/until'
import { beginRun } from './run'
import { CUT_BY_RESTART, openRunArchive } from './runArchive'

async function beginArchivedRun(dataFolder = makeTempFolder()) {
  const archive = await openRunArchive(dataFolder)
  afterTest(archive.close)
  return { archive, dataFolder, run: archive.begin(randomUUID()) }
}

/** Returns what a new follower is sent, up to its first status. */
async function follow(archive, params) {
  const sent = []
  const emit = async (_event, data) => void sent.push(data)
  const connection = new AbortController()
  afterTest(() => connection.abort())
  archive.follow({ signal: connection.signal, emit }, { afterSeq: 0, ...params })

  await until(() => sent.some(({ status }) => status))
  return sent
}

test('a build that a crash cuts ends as failed, with its counts', async () => {
  const { run, dataFolder } = await beginArchivedRun()
  run.addLine({ text: 'warning: slow', level: 'warning' })
  run.markRunning()

  const { archive } = await beginArchivedRun(dataFolder)

  const sent = await follow(archive, { runId: run.id })
  expect(sent.at(-1)).toMatchObject({ status: 'failed', warnings: 1, reason: CUT_BY_RESTART })
})

test('a silent build that a crash cuts lasted until the crash, not until the restart', async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] })
  const { run, dataFolder } = await beginArchivedRun()
  jest.advanceTimersByTime(3400)
  jest.useRealTimers()

  const { archive } = await beginArchivedRun(dataFolder)

  expect((await follow(archive, { runId: run.id })).at(-1).elapsedMs).toBe(3000)
})

test('earlier lines can be read a page at a time while the run goes on', async () => {
  const { archive, run } = await beginArchivedRun()
  for (let seq = 1; seq <= 2000; seq += 1) run.addLine({ text: `line ${seq}`, level: 'info' })
  run.markRunning()

  const page = await archive.readPage(
    { runId: run.id, afterSeq: 700 },
    new AbortController().signal,
  )

  expect([page[0].text, page.at(-1).text]).toEqual(['line 701', 'line 1200'])
})

test('a capped log keeps its start and its end', async () => {
  const { archive, dataFolder } = await beginArchivedRun()
  const run = archive.begin(randomUUID(), 1000)
  for (let seq = 1; seq <= 20_000; seq += 1) run.addLine({ text: 'ok', level: 'info' })
  run.end({ status: 'stopped' })

  const sent = await follow((await beginArchivedRun(dataFolder)).archive, { runId: run.id })

  const seqs = sent.flatMap(({ lines = [] }) => lines.map(({ seq }) => seq))
  expect(seqs.filter((seq) => [1, 10_000, 20_000].includes(seq))).toEqual([1, 20_000])
})

test('a follower gets the lines, and then only the present status', async () => {
  const { archive, run } = await beginArchivedRun()
  run.markRunning()
  run.addLine({ text: 'one', level: 'info' })

  const sent = await follow(archive, { runId: run.id })

  expect(sent).toMatchObject([{ lines: [{ text: 'one' }] }, { status: 'running' }])
})

describe('a follower that asks for only the tail', () => {
  async function followLongLog() {
    const { archive, run } = await beginArchivedRun()
    run.addLine({ text: 'error: early', level: 'error' })
    run.addLine({ text: 'warning: early', level: 'warning' })
    for (let seq = 3; seq <= 2 * KEPT_LOG_LINES; seq += 1) {
      run.addLine({ text: 'ok', level: 'info' })
    }
    run.end({ status: 'stopped' })

    const sent = await follow(archive, { runId: run.id, tailOnly: true })
    return sent.flatMap(({ lines = [] }) => lines.map(({ seq }) => seq))
  }

  test('gets an early error and warning, without the lines around them', async () => {
    expect((await followLongLog()).filter((seq) => seq < 1000)).toEqual([1, 2])
  })

  test('gets all of the newest lines', async () => {
    const seqs = await followLongLog()

    expect(seqs.filter((seq) => seq > KEPT_LOG_LINES)).toHaveLength(KEPT_LOG_LINES)
  })

  test('gets lines that trickled in while it was away in one event', async () => {
    const { archive, run } = await beginArchivedRun()
    for (const text of ['one', 'two']) {
      run.addLine({ text, level: 'info' })
      run.markRunning()
    }

    const [first] = await follow(archive, { runId: run.id, tailOnly: true })

    expect(first.lines).toMatchObject([{ text: 'one' }, { text: 'two' }])
  })
})

test.each([false, true])('no event is larger than 256 KB, with tailOnly %s', async (tailOnly) => {
  const { archive, run } = await beginArchivedRun()
  for (let count = 0; count < 100; count += 1) {
    run.addLine({ text: '\u0001'.repeat(2000), level: 'info' })
  }
  run.end({ status: 'succeeded' })

  const sent = await follow(archive, { runId: run.id, tailOnly })

  const sizes = sent.map((data) => JSON.stringify(data).length)
  expect(Math.max(...sizes)).toBeLessThan(256_000)
})

test('an unknown build cannot be followed', async () => {
  const { archive } = await beginArchivedRun()

  await expect(follow(archive, { runId: randomUUID() })).rejects.toMatchObject({
    code: 'not_found',
  })
})

test('a build fails with the reason when the disk refuses its log', () => {
  const abandon = jest.fn()
  function append() {
    throw new FarperchError('unavailable', 'The disk is full.')
  }

  beginRun(randomUUID(), { append, abandon })

  expect(abandon.mock.calls).toMatchObject([
    [{ progress: { status: 'failed', reason: 'The disk is full.' } }],
  ])
})
