import { connect, type Socket } from 'node:net'
import { setTimeout as sleep } from 'node:timers/promises'

import { toByteStream } from '@farperch/bridge/src/server/socketStream'
import type { OpenSocket } from '@farperch/mobile/src/device/sockets'

import { startApp } from '../support/testApp'
import { createTestPhone } from '../support/testPhone'
import { until } from '../support/until'

/** Longer than the pause between two saves of a reply. */
const FAULT_MS = 400
const TRICKLE_BYTES = 200

/** Starts the app's services on a real socket, with functions that inject the phone's faults. */
export async function startFaultyPhone(pairingString: string) {
  let socket: Socket
  const openSocket: OpenSocket = ({ host, port, onOpen }) =>
    toByteStream((socket = connect({ host, port }, onOpen)))

  let phone = await createTestPhone(openSocket)
  let running = await startApp(phone)
  await running.pair(pairingString)

  async function throttle(bytesAtATime: number): Promise<void> {
    const held = socket.pause()
    for (let elapsedMs = 0; elapsedMs < FAULT_MS; elapsedMs += 10) {
      held.read(Math.min(bytesAtATime, held.readableLength))
      await sleep(10)
    }
    held.resume()
  }

  async function failWrites(): Promise<void> {
    phone.sqlite.run('PRAGMA query_only = ON')
    await sleep(FAULT_MS)
    phone.sqlite.run('PRAGMA query_only = OFF')
  }

  /** The next launch has only what was on disk at this instant. */
  async function killApp(): Promise<void> {
    const killed = phone
    const databaseFile = killed.sqlite.export()
    // Closing saves and sends a few last things, which a killed app would not.
    socket.destroy()
    await running.app.close()

    phone = await createTestPhone(openSocket, databaseFile)
    for (const [name, value] of killed.storage) phone.storage.set(name, value)
    running = await startApp(phone)
  }

  /** Waits for the bridge to answer, since the app may not have noticed the last fault yet. */
  async function untilConnected(): Promise<void> {
    await until(() => {
      const { connection, connectionStore } = running.mac()
      if (connectionStore.getState().status === 'offline') connection.tryNow()

      return connection.call('ping', {}).catch(() => undefined)
    })
  }

  return {
    mac: () => running.mac(),
    database: () => phone.device.openDatabase(),
    dropConnection: () => socket.destroy(),
    stallConnection: () => throttle(0),
    slowConnection: () => throttle(TRICKLE_BYTES),
    failWrites,
    killApp,
    untilConnected,
  }
}
