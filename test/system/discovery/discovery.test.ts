import { makeTempFolder } from '../../support/tempFolder'
import { createWifi, MAC_HOST } from './wifi'

const NEW_HOST = '198.51.100.77'

async function startListed(...args) {
  const { mac, phone } = await createWifi()
  const bridge = await mac.startBridge(...args)
  await phone.openDiscovery()
  return { mac, phone, bridge, ...(await phone.untilListed(1)) }
}

async function startPaired() {
  const { mac, phone } = await createWifi()
  const bridge = await mac.startBridge()
  await phone.pair(bridge.code)
  return { mac, phone, bridge }
}

test('found: a running bridge is listed with its name, host and port', async () => {
  const { nearby } = await startListed('--name', 'Zoë’s Mac v2.1 (0)')

  expect(nearby).toEqual([`Zoë’s Mac v2.1 (0) at ${MAC_HOST}:7420`])
})

test('found: two bridges of the same name are both listed', async () => {
  const { mac, phone } = await startListed()

  await mac.startBridge('--port', '7421', '--data-dir', makeTempFolder())

  const { nearby } = await phone.untilListed(2)
  expect(nearby.sort()).toEqual([
    `Studio Mac at ${MAC_HOST}:7420`,
    `Studio Mac at ${MAC_HOST}:7421`,
  ])
})

test('gone: a bridge that stops says goodbye', async () => {
  const { phone, bridge } = await startListed()

  await bridge.interrupt()

  expect(await phone.untilListed(0)).toMatchObject({ nearby: [] })
})

test('moved: a list that is open shows the new address in place of the old', async () => {
  const { mac, phone } = await startListed()

  mac.moveTo(NEW_HOST)

  const { nearby } = await phone.untilShown(`Studio Mac at ${NEW_HOST}:7420`)
  expect(nearby).toHaveLength(1)
})

test('moved: a running bridge whose address changes is found and connected again', async () => {
  const { mac, phone } = await startPaired()

  mac.moveTo(NEW_HOST)
  await phone.comeToForeground()

  expect(await phone.untilSaved(`${NEW_HOST}:7420`)).toMatchObject({ status: 'connected' })
})

test('moved: a bridge that comes back at another address and port is connected again', async () => {
  const { mac, phone, bridge } = await startPaired()
  await bridge.interrupt()
  await phone.untilStatus('offline')

  mac.moveTo(NEW_HOST)
  await mac.startBridge('--port', '7500')

  expect(await phone.untilStatus('connected')).toMatchObject({ savedAddress: `${NEW_HOST}:7500` })
})

test('the pairing code carries the LAN address, not a container’s or a tunnel’s', async () => {
  const { mac } = await createWifi()
  mac.addInterface('docker0', '203.0.113.1')
  mac.addInterface('bridge100', '203.0.113.2')
  mac.addInterface('utun3', '203.0.113.3')

  const { code } = await mac.startBridge()

  expect(JSON.parse(code).host).toBe(MAC_HOST)
})
