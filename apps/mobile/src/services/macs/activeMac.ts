import { createStore } from 'zustand/vanilla'

import type { Mac } from '../../db/macTable'
import type { OpenMac } from '../openMac'
import type { MacRecords } from './macRecords'

interface Dependencies {
  macRecords: MacRecords
  openMac: (mac: Mac) => Promise<OpenMac>
}

interface ActiveMacState {
  open?: OpenMac
  /** Counts each opening, so that the screens start over with it. */
  openCount: number
}

export type ActiveMac = ReturnType<typeof createActiveMac>

/** Holds the one Mac that is open. */
export function createActiveMac({ macRecords, openMac }: Dependencies) {
  const store = createStore<ActiveMacState>(() => ({ openCount: 0 }))

  async function close(): Promise<void> {
    await store.getState().open?.close()
  }

  /** Opens the Mac that is marked active, or the first if none is. */
  async function reopen(): Promise<void> {
    await close()

    const mac = macRecords.find(({ isActive }) => isActive) ?? macRecords.find(() => true)
    const open = mac && (await openMac(mac))
    store.setState(({ openCount }) => ({ open, openCount: openCount + 1 }))
  }

  async function switchTo(macId: string): Promise<void> {
    await macRecords.markActive(macId)
    await reopen()
  }

  return { store, reopen, switchTo, close }
}
