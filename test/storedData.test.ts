import { cpSync, readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

import { chatOn } from './support/chatApp'
import { openNodeSocket } from './support/nodeSocket'
import { makeTempFolder } from './support/tempFolder'
import { startApp } from './support/testApp'
import { startTestBridge } from './support/testBridge'
import { createTestPhone } from './support/testPhone'
import { until } from './support/until'

const RELEASES = join(__dirname, '../dev/releases')

/** Today's app and bridge, on what that release stored. See dev/releases/record.ts. */
async function openRelease(version, extraRowsSql = '') {
  const read = (name) => readFileSync(join(RELEASES, version, name))
  const dataFolder = makeTempFolder()
  cpSync(join(RELEASES, version, 'bridge'), dataFolder, { recursive: true })
  const bridge = await startTestBridge({ dataFolder })

  const openSocket = (request) => openNodeSocket({ ...request, port: bridge.bridge.port })
  const phone = await createTestPhone(openSocket, read('farperch.sqlite'))
  phone.sqlite.run(extraRowsSql)
  for (const [name, value] of Object.entries(JSON.parse(read('shelf.json')))) {
    phone.shelf.set(name, value)
  }

  const { app, mac } = await startApp(phone)
  return { app, mac: mac(), turns: mac().chat.transcriptStore.getState().turns, bridge }
}

describe.each(readdirSync(RELEASES).filter((name) => /^\d/.test(name)))(
  'from release %s',
  (version) => {
    test('a reply has all of its parts', async () => {
      const { turns } = await openRelease(version)

      const kinds = turns[0].reply.parts.map(({ kind }) => kind)
      expect(kinds).toEqual([
        'plan',
        'tool',
        'tool',
        'approval',
        'tool',
        'tool',
        'approval',
        'text',
      ])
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

      expect((await mac.history.search.find('MENDED')).messages).toHaveLength(1)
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
