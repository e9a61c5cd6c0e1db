import { chatOn } from './chatApp'
import { createTestAgent, type Quirks } from './createTestAgent'
import { openNodeSocket } from './nodeSocket'
import { startApp } from './testApp'
import { startTestBridge } from './testBridge'
import { createTestPhone } from './testPhone'
import { until } from './until'

/** The app's services, paired with the real bridge and the test agent. */
export async function startRealChat(quirks?: Quirks) {
  const agent = createTestAgent(quirks)
  const bridge = await startTestBridge({ programs: { 'claude-agent-acp': agent.program } })
  const phone = await createTestPhone(openNodeSocket)
  let running = await startApp(phone)
  await running.pair(bridge.bridge.invite().pairingString)
  const mac = () => running.mac()

  async function relaunch(meanwhile?: () => unknown): Promise<void> {
    await running.app.close()
    await meanwhile?.()
    running = await startApp(phone)
  }

  async function unpair(): Promise<void> {
    const { macs } = running.app
    for (const paired of macs.store.getState().macs) await macs.unpair(paired)
    await until(() => bridge.bridge.phones().length === 0)
  }

  return { agent, bridge, phone, mac, chat: () => chatOn(mac()), relaunch, unpair }
}
