import { FarperchError } from '@farperch/protocol'

import { chatOn } from '../../../../../test/support/chatApp'
import { approvalChunk } from '../../../../../test/support/replies'
import { startPairedApp } from '../../../../../test/support/testApp'
import { until } from '../../../../../test/support/until'

const END = { kind: 'end', status: 'complete' }

async function startTurnsOffScreen(count) {
  const { mac, bridge, phone } = await startPairedApp()
  for (let index = 0; index < count; index += 1) {
    await chatOn(mac).send('Hello')
    await until(() => bridge.agent.turns[index])
    await mac.sessions.startNew()
  }

  /** A round trip comes after whatever either side has sent. */
  const catchUp = () => mac.connection.call('ping', {})
  const listAlertKinds = () => mac.chat.activityStore.getState().alerts.map((alert) => alert.kind)
  return { bridge, phone, agent: bridge.agent, catchUp, listAlertKinds }
}

test('one chat’s “Finished” waits behind another’s “Needs your answer”', async () => {
  const { agent, catchUp, listAlertKinds } = await startTurnsOffScreen(2)

  agent.send(approvalChunk(), agent.turns[0])
  agent.send(END, agent.turns[1])
  await catchUp()

  expect(listAlertKinds()).toEqual(['waiting', 'complete'])
})

test('a turn that ends with its request still open needs an answer', async () => {
  const { agent, catchUp, listAlertKinds } = await startTurnsOffScreen(1)

  agent.send(approvalChunk())
  agent.send({ kind: 'lateWork', status: 'working' })
  agent.send(END)
  await catchUp()

  expect(listAlertKinds()).toEqual(['waiting'])
})

test('a prompt that fails to start out of sight gets a banner and a mark', async () => {
  const { mac, bridge } = await startPairedApp()
  bridge.handlers['agent.send'] = () => Promise.reject(new FarperchError('internal', 'No model.'))

  await chatOn(mac).send('Hello')
  await until(() => mac.sessions.store.getState().current.isUnread)

  expect(mac.chat.activityStore.getState().alerts).toMatchObject([{ kind: 'unsent' }])
})

test('an alert is acknowledged only once the app is in the foreground', async () => {
  const { agent, bridge, phone, catchUp } = await startTurnsOffScreen(1)
  phone.conditions.setState({ isInBackground: true })
  agent.send(END)
  await catchUp()
  await catchUp()
  expect(bridge.received('agent.acknowledge')).toEqual([])

  phone.conditions.setState({ isInBackground: false })

  expect(await until(() => bridge.received('agent.acknowledge')[0])).toMatchObject({ seq: 1 })
})
