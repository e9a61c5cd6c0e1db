import type { ReactNode } from 'react'

import { LinkOpener } from '../components/app/LinkOpener'
import { ToastBanner } from '../components/app/ToastBanner'
import { SessionAlert } from '../components/transcript/SessionAlert'
import { useHasMac } from '../hooks/useMac'

/** What lies over every screen. */
export function Overlays({ children }: { children: ReactNode }) {
  const hasMac = useHasMac()

  return (
    <>
      {children}
      {hasMac && <SessionAlert />}
      <ToastBanner />
      <LinkOpener />
    </>
  )
}
