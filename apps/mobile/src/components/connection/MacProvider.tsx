import { QueryClientProvider } from '@tanstack/react-query'
import type { ReactNode } from 'react'

import { MacServices } from '../../hooks/common/useMac'
import type { OpenMac } from '../../services/openMac'

/** Provides the open Mac's services and query client. `mac` is undefined until a Mac is paired. */
export function MacProvider({ mac, children }: { mac?: OpenMac; children: ReactNode }) {
  if (!mac) return children

  return (
    <MacServices value={mac}>
      <QueryClientProvider client={mac.queries.client}>{children}</QueryClientProvider>
    </MacServices>
  )
}
