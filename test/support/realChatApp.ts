import { chatOn } from './chatApp'
import { createTestAgent, type Quirks } from './createTestAgent'
import { openNodeSocket } from './nodeSocket'
import { startApp } from './testApp'
import { startTestBridge } from './testBridge'
import { createTestPhone } from './testPhone'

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

  return { agent, bridge, phone, mac, chat: () => chatOn(mac()), relaunch }
}
