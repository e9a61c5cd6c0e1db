import type { Links } from '@farperch/mobile/src/device/device'

import { NORMAL_CONDITIONS } from './conditions'
import type { StandInContext } from './standInContext'

export function createStandInLinks({ conditions }: StandInContext, open: (url: string) => unknown) {
  let listener: ((url: string) => void) | undefined
  const launchUrls: string[] = []

  const links: Links = {
    async open(url) {
      await open(url)
    },

    /** As if the user had gone to Settings and allowed everything. */
    openSettings() {
      conditions.setState(({ isWifiOff, isCodeOld }) => ({
        ...NORMAL_CONDITIONS,
        isWifiOff,
        isCodeOld,
      }))
      return Promise.resolve()
    },

    onReceive(next) {
      listener = next
      for (const url of launchUrls.splice(0)) next(url)
      return () => (listener = undefined)
    },
  }

  /** Delivers a deep link. If the app isn't running, it gets the link at launch. */
  function deliver(url: string): void {
    if (listener) listener(url)
    else launchUrls.push(url)
  }

  return { ...links, deliver }
}
