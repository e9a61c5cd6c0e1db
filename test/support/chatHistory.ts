import type { Session } from '@farperch/mobile/src/db/sessionTable'

import { chatOn } from './chatApp'
import type { PairedApp } from './testApp'
import { until } from './until'

/** Sends a prompt in the current session, and returns the session once the turn has started. */
export async function startTurn({ mac, bridge }: PairedApp, text: string): Promise<Session> {
  const readCurrent = () => mac.sessions.store.getState().current
  const turnCount = bridge.agent.turns.length

  await chatOn(mac).send(text)
  await until(() => bridge.agent.turns.length > turnCount && readCurrent().remoteSessionId)
  return readCurrent()
}

/** Like `startTurn`, but also waits until the whole reply has been saved. */
export async function exchange(paired: PairedApp, text: string, reply = 'Done.'): Promise<Session> {
  const session = await startTurn(paired, text)
  paired.bridge.agent.say(reply)
  paired.bridge.agent.finish()

  await until(() => countRows(paired, 'messages WHERE NOT isSettled') === 0)
  return session
}

export function countRows({ phone }: Pick<PairedApp, 'phone'>, from: string): number {
  return Number(phone.sqlite.exec(`SELECT count(*) FROM ${from}`)[0]?.values[0]?.[0])
}
