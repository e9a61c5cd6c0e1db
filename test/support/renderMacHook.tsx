import { MacProvider } from '@farperch/mobile/src/components/connection/MacProvider'
import type { OpenMac } from '@farperch/mobile/src/services/openMac'
import { renderHook } from '@testing-library/react-native'
import type { ReactNode } from 'react'

import { happen } from './renderApp'

/** Renders a hook against an open Mac, and waits for its first results. */
export async function renderMacHook<Value>(mac: OpenMac, useValue: () => Value) {
  const { result } = renderHook(useValue, {
    wrapper: ({ children }: { children: ReactNode }) => (
      <MacProvider mac={mac}>{children}</MacProvider>
    ),
  })
  await happen()
  return result
}
