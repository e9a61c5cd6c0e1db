import type { ReactNode } from 'react'

import { SessionAlert } from '../components/chat/SessionAlert'
import { Toast } from '../components/ui/Toast'
import { DeepLinkHandler } from '../components/widget/DeepLinkHandler'
import { useHasMac } from '../hooks/common/useMac'

/** What lies over every screen. */
export function Overlays({ children }: { children: ReactNode }) {
  const hasMac = useHasMac()

  return (
    <>
      {children}
      {hasMac && <SessionAlert />}
      <Toast />
      <DeepLinkHandler />
    </>
  )
}
