import { createWorkQueue } from '@farperch/protocol'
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
  /** Incremented each time a Mac is opened, so that the screens remount. */
  openCount: number
}

export type ActiveMac = ReturnType<typeof createActiveMac>

/** Holds the one Mac that is open. */
export function createActiveMac({ macRecords, openMac }: Dependencies) {
  const store = createStore<ActiveMacState>(() => ({ openCount: 0 }))
  // One at a time, or two quick switches would each leave a Mac connected.
  const steps = createWorkQueue()

  async function closeOpenMac(): Promise<void> {
    await store.getState().open?.close()
  }

  async function show(mac: Mac | undefined): Promise<void> {
    const open = mac && (await openMac(mac))
    store.setState(({ openCount }) => ({ open, openCount: openCount + 1 }))
  }

  /** Opens the Mac that is marked active, or the first if none is. */
  async function openActiveMac(): Promise<void> {
    try {
      await show(macRecords.find(({ isActive }) => isActive) ?? macRecords.find(() => true))
    } catch (error) {
      // Reopen the previous Mac, or the screens would keep a closed one that still looks connected.
      await show(macRecords.find(({ id }) => id === store.getState().open?.macId))
      throw error
    }
  }

  /** Does the work while no Mac is open, then opens the active one, even if the work failed. */
  async function reopenAround(work?: () => Promise<void>): Promise<void> {
    try {
      await closeOpenMac()
      await work?.()
    } finally {
      await openActiveMac()
    }
  }

  /** Runs `work` with this Mac closed, so its services never see it half done. Others stay open. */
  function whileClosed(macId: string, work: () => Promise<void>): Promise<void> {
    return steps.add(() => (store.getState().open?.macId === macId ? reopenAround(work) : work()))
  }

  return {
    store,
    whileClosed,
    reopen: () => steps.add(() => reopenAround()),
    switchTo: (macId: string) => steps.add(() => reopenAround(() => macRecords.markActive(macId))),
    close: () => steps.add(closeOpenMac),
  }
}
