import { chatOn } from './chatApp'
import { startApp, startPairedApp } from './testApp'
import { until } from './until'

/** Starts the app's services on the fake bridge, where the test scripts the agent. */
export async function startScriptedChat() {
  const started = await startPairedApp()
  const { app, mac, phone, bridge } = started

  function disconnect() {
    phone.conditions.setState({ isWifiOff: true })
    bridge.drop()
    return until(() => !mac.connection.isConnected())
  }

  function reconnect() {
    phone.conditions.setState({ isWifiOff: false })
    mac.connection.tryNow()
  }

  async function relaunch(meanwhile?: () => unknown) {
    await app.close()
    meanwhile?.()
    return chatOn((await startApp(phone)).mac())
  }

  return { ...started, ...chatOn(mac), agent: bridge.agent, disconnect, reconnect, relaunch }
}

export async function startStreamingReply() {
  const chat = await startScriptedChat()
  await chat.send('Hello')
  await chat.reply('streaming')
  chat.agent.say('One ')
  await until(() => chat.lastTurn()?.reply.lastSeq === 1)
  return chat
}
