import { cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'

import { chatOn } from './support/chatApp'
import { openNodeSocket } from './support/nodeSocket'
import { makeTempFolder } from './support/tempFolder'
import { startApp } from './support/testApp'
import { startTestBridge } from './support/testBridge'
import { createTestPhone } from './support/testPhone'
import { makeRepository } from './support/testRepository'
import { until } from './support/until'

const RELEASES = join(__dirname, '../dev/releases')

const VERSIONS = readdirSync(RELEASES).filter((name) => /^\d/.test(name))
const RECORDED_ROOT = '/tmp/demo-mac/Developer'

/** Snapshots and discards name their project's folder, so their records are pointed at the new root. */
function copyDataFolder(version, root) {
  const dataFolder = makeTempFolder()
  cpSync(join(RELEASES, version, 'bridge'), dataFolder, { recursive: true })

  const names = readdirSync(dataFolder, { recursive: true })
  for (const name of names.filter((each) => each.endsWith('.json'))) {
    const path = join(dataFolder, name)
    writeFileSync(path, readFileSync(path, 'utf8').replaceAll(RECORDED_ROOT, root))
  }
  return dataFolder
}

/** Today's app and bridge, on what that release stored. See dev/releases/record.ts. */
async function openRelease(version, extraRowsSql = '') {
  const read = (name) => readFileSync(join(RELEASES, version, name))
  const root = makeTempFolder()
  const projectPath = join(root, 'Tides')
  makeRepository(projectPath)
  const bridge = await startTestBridge({ roots: [root], dataFolder: copyDataFolder(version, root) })

  const openSocket = (request) => openNodeSocket({ ...request, port: bridge.bridge.port })
  const phone = await createTestPhone(openSocket, read('farperch.sqlite'))
  phone.sqlite.run(extraRowsSql)
  for (const [name, value] of Object.entries(JSON.parse(read('shelf.json')))) {
    phone.storage.set(name, value)
  }

  const { app, mac } = await startApp(phone)
  return {
    app,
    mac: mac(),
    turns: mac().chat.transcriptStore.getState().turns,
    bridge,
    projectPath,
  }
}

describe.each(VERSIONS)('from release %s', (version) => {
  test('a reply has all of its parts', async () => {
    const { turns } = await openRelease(version)

    const kinds = turns[0].reply.parts.map(({ kind }) => kind)
    const expected = ['plan', 'tool', 'tool', 'approval', 'tool', 'tool', 'approval', 'text']
    expect(kinds).toEqual(version === '1.0.0' ? expected : [...expected, 'changes'])
  })

  test('a prompt has its text and its image', async () => {
    const { turns } = await openRelease(version)

    expect(turns[1].prompt).toMatchObject({ text: 'What is this?', images: [{ bytes: 100 }] })
  })

  test('the stored keys connect, and the bridge’s copy heals the last reply', async () => {
    const { mac } = await openRelease(version)

    const { parts } = await chatOn(mac).reply('complete')

    expect(parts).toMatchObject([
      { text: 'I got 1 image, 100 bytes in all. A real agent would look closer.' },
    ])
  })

  test('unpairing deletes the chat from the bridge', async () => {
    const { app, bridge } = await openRelease(version)
    const listChatFiles = () =>
      ['sessions', 'turns'].flatMap((name) => readdirSync(join(bridge.dataFolder, name)))
    expect(listChatFiles()).not.toEqual([])

    await app.macs.unpair(app.macs.store.getState().macs[0])
    await until(() => bridge.bridge.phones().length === 0)

    expect(listChatFiles()).toEqual([])
  })

  test('messages can be searched', async () => {
    const { mac } = await openRelease(version)

    expect((await mac.history.search.find('SHOULD PASS')).messages).toHaveLength(1)
  })

  test('the draft is there', async () => {
    const { mac } = await openRelease(version)

    expect(mac.composer.drafts.read(mac.sessions.store.getState().current.id).text).toBe(
      'Half a thought, café 🌊',
    )
  })

  test('the settings are there', async () => {
    const { app } = await openRelease(version)

    expect(app.settings.store.getState().screenQuality).toBe('high')
  })

  test('the build still says what it built', async () => {
    const { mac } = await openRelease(version)

    expect(mac.builds.store.getState().runs[0].request).toMatchObject({
      action: 'build',
      scheme: 'Tides',
      simulatorName: 'iPhone 17',
    })
  })

  test('the phone has the build’s errors', async () => {
    const { mac } = await openRelease(version)

    const lines = await mac.builds.readLog(mac.builds.store.getState().runs[0].id)

    expect(lines.filter(({ level }) => level === 'error')).toHaveLength(2)
  })

  test('the bridge has the build’s ending', async () => {
    const { mac, bridge } = await openRelease(version)
    const phone = await bridge.connect()

    await phone.call('build.follow', {
      runId: mac.builds.store.getState().runs[0].id,
      afterSeq: 0,
    })

    expect(
      await until(() => phone.events('build.status').find(({ status }) => status === 'failed')),
    ).toMatchObject({ errors: 2 })
  })
})

describe.each(VERSIONS.filter((version) => version !== '1.0.0'))(
  'unfinished work from release %s',
  (version) => {
    test('a queued message still waits for the user', async () => {
      const { mac } = await openRelease(version)

      expect(mac.chat.queue.store.getState().messages).toMatchObject([
        { status: 'paused', prompt: { text: 'Then add a test' } },
      ])
    })

    test('the bridge has the queued message', async () => {
      const { mac, bridge } = await openRelease(version)
      const phone = await bridge.connect()
      const [{ sessionId }] = mac.chat.queue.store.getState().messages

      await phone.call('queue.watch', { sessionIds: [sessionId] })

      const { messages } = await until(() => phone.events('queue.changed')[0])
      expect(messages).toMatchObject([{ text: 'Then add a test' }])
    })

    test('a review comment is there', async () => {
      const { mac } = await openRelease(version)

      expect(mac.review.store.getState().comments).toMatchObject([
        { line: 1, text: 'Name the port' },
      ])
    })

    test('a commit message is there', async () => {
      const { mac } = await openRelease(version)

      expect(Object.values(mac.commits.store.getState().drafts)).toMatchObject([
        { message: 'Fix the build' },
      ])
    })

    test('a typed command is remembered', async () => {
      const { mac } = await openRelease(version)

      expect(mac.builds.store.getState().commands).toMatchObject([{ command: 'echo calm' }])
    })

    test('a turn’s snapshot still gives its diff', async () => {
      const { bridge, turns, projectPath } = await openRelease(version)
      const phone = await bridge.connect()
      const path = join(projectPath, 'Sources/main.swift')

      const diff = await phone.call('git.diff', { projectPath, path, turnId: turns[0].id })

      expect(diff).toMatchObject({ added: 1, removed: 1 })
    })

    test('a discard can still be undone', async () => {
      const { bridge, projectPath } = await openRelease(version)
      const phone = await bridge.connect()
      const [{ id }] = await phone.call('git.discards', { projectPath })

      await phone.call('git.undoDiscard', { projectPath, discardId: id })

      expect(readdirSync(projectPath)).toContain('stations.json')
    })
  },
)

describe('a mode that release 1.0 kept for a whole project', () => {
  function openWithAutoMode() {
    return openRelease(
      '1.0.0',
      `INSERT INTO chatChoices SELECT macId, agentId, projectPath, 'mode', 'auto', 'Auto' FROM sessions`,
    )
  }

  test('stays with the chats that had it', async () => {
    const { mac } = await openWithAutoMode()

    expect(mac.composer.chatOptions.currentChat().modeId).toBe('auto')
  })

  test('does not reach a new chat', async () => {
    const { mac } = await openWithAutoMode()
    const { agentId, projectPath } = mac.sessions.store.getState().current

    await mac.sessions.startNew({ agentId, projectPath })

    expect(mac.composer.chatOptions.currentChat().modeId).toBeUndefined()
  })
})
