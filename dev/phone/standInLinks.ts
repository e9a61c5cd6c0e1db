import type { Links } from '@farperch/mobile/src/device/links'

import { FAIR_CONDITIONS } from './conditions'
import type { Surroundings } from './surroundings'

export function createStandInLinks(
  { conditions }: Surroundings,
  open: (url: string) => unknown,
): Links {
  return {
    async open(url) {
      await open(url)
    },

    /** As if the user had gone to Settings and allowed everything. */
    openSettings() {
      conditions.setState(({ isWifiOff, isCodeOld }) => ({
        ...FAIR_CONDITIONS,
        isWifiOff,
        isCodeOld,
      }))
      return Promise.resolve()
    },
  }
}
