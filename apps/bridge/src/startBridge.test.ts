import { readdirSync, readFileSync, symlinkSync } from 'node:fs'
import { join } from 'node:path'

import { script } from '../../../test/support/createTestAgent'
import { makeTempFolder } from '../../../test/support/tempFolder'
import { startTestBridge } from '../../../test/support/testBridge'
import { startWireChat } from '../../../test/support/wireChat'

const startWithData = (files) => startTestBridge({ dataFolder: makeTempFolder(files) })

test('a busy port is named', async () => {
  const { port } = (await startTestBridge()).bridge

  await expect(startTestBridge({ port })).rejects.toThrow(`Port ${port} is already in use.`)
})

test('a busy port leaves the data folder alone', async () => {
  const { port } = (await startTestBridge()).bridge
  const dataFolder = makeTempFolder()

  await Promise.allSettled([startTestBridge({ port, dataFolder })])

  expect(readdirSync(dataFolder)).toEqual([])
})

test('a second bridge on one data folder is refused', async () => {
  const { dataFolder } = await startTestBridge()

  await expect(startTestBridge({ dataFolder })).rejects.toThrow(
    `Another bridge is using ${dataFolder}. Stop it, or give this one its own --data-dir.`,
  )
})

test('a link to a data folder in use is refused too', async () => {
  const link = join(makeTempFolder(), 'link')
  symlinkSync((await startTestBridge()).dataFolder, link)

  await expect(startTestBridge({ dataFolder: link })).rejects.toThrow('Another bridge is using')
})

test('a second bridge leaves the first one’s turn alone', async () => {
  const { mac, send } = await startWireChat()
  const { turnId } = await send(script({ waitForCancel: true }))
  const readTurn = () => readFileSync(join(mac.dataFolder, 'turns', `${turnId}.jsonl`), 'utf8')
  const before = readTurn()

  await Promise.allSettled([startTestBridge({ dataFolder: mac.dataFolder })])

  expect(readTurn()).toBe(before)
})

test('a missing root is named', async () => {
  await expect(startTestBridge({ roots: ['/no/such/folder'] })).rejects.toThrow(
    /\/no\/such\/folder.*no such file/,
  )
})

test.each([
  ['is not JSON', '{"agents":\n  oops}', /^Cannot use .*config\.json: Invalid JSON.*$/],
  [
    'names an unknown slot',
    '{"agents":{"cli":{"command":"x"}}}',
    /config\.json: .* at agents\.cli\.$/,
  ],
  [
    'has no command',
    '{"agents":{"cliAgent":{}}}',
    /config\.json: .* at agents\.cliAgent\.command\.$/,
  ],
])('a config.json that %s is refused in one line', async (_name, config, line) => {
  await expect(startWithData({ 'config.json': config })).rejects.toThrow(line)
})

test('a config.json with a byte order mark and CRLF is read', async () => {
  const mac = await startWithData({
    'config.json': '\uFEFF{\r\n"agents":{"cliAgent":{"command":"git","label":"Mine"}}}\r\n',
  })

  const agents = await (await mac.connect()).call('agent.list', {})

  expect(agents).toContainEqual({ id: 'cliAgent', label: 'Mine', available: true })
})

test.each([
  ['broken', '{"bridgeId":'],
  ['from a newer bridge', '{"version":2}'],
])('an identity.json that is %s is not overwritten', async (_name, identity) => {
  const dataFolder = makeTempFolder({ 'identity.json': identity })

  await Promise.allSettled([startTestBridge({ dataFolder })])

  expect(readFileSync(join(dataFolder, 'identity.json'), 'utf8')).toBe(identity)
})
