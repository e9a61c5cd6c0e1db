import { Icon } from '@farperch/mobile/src/components/ui/Icon'
import type { QrCameraProps } from '@farperch/mobile/src/device/device'
import { centered } from '@farperch/mobile/src/theme'
import QrCode from 'lucide-react-native/icons/qr-code'
import { useEffect, useEffectEvent } from 'react'
import { Pressable, StyleSheet } from 'react-native'
import { useStore } from 'zustand'

import { askDemo, listDemoMacs } from '../askDemo'
import { conditions } from '../sharedConditions'

/** The delay before scanning, which leaves time to paste a pairing string instead. */
const AIMING_MS = 1500

/** Picks the Mac that the screen names, or else one that is not yet paired. */
async function chooseMacIndex(): Promise<number> {
  const macs = await listDemoMacs()
  const headings = [...document.querySelectorAll<HTMLElement>('[role=heading]')]
    .filter((heading) => heading.offsetParent !== null)
    .map((heading) => heading.innerText)
  const named = macs.findIndex(({ name }) => headings.some((heading) => heading.includes(name)))
  if (named >= 0) return named

  const isNewPhone = !Object.keys(localStorage).some((name) => name.startsWith('keychain/'))
  const unpaired = macs.findIndex(({ hasPhone }) => !hasPhone)
  return isNewPhone || unpaired < 0 ? 0 : unpaired
}

async function readCode(): Promise<string> {
  const code = await askDemo<string>(`${await chooseMacIndex()}/show-code`)
  return conditions.getState().isCodeOld
    ? code.replace(/"expires":\d+/, `"expires":${Date.now() - 1}`)
    : code
}

/** Scans a demo Mac's code after a delay, or on a tap. */
export function PreviewCamera({ onScan, onProblem }: QrCameraProps) {
  const { isCameraDenied, isCodeOld } = useStore(conditions)
  const scan = () => void readCode().then(onScan)
  const scanUnlessCovered = useEffectEvent(() => {
    if (!document.querySelector('[role=dialog]')) scan()
  })

  useEffect(() => {
    onProblem(isCameraDenied ? 'denied' : undefined)
    if (isCameraDenied) return undefined

    const timer = setTimeout(() => scanUnlessCovered(), AIMING_MS)
    return () => clearTimeout(timer)
  }, [isCameraDenied, isCodeOld, onProblem])

  return (
    <Pressable
      role="button"
      aria-label="Scan the demo Mac"
      onPress={scan}
      style={[StyleSheet.absoluteFill, centered]}
    >
      <Icon glyph={QrCode} size={140} tone="faint" />
    </Pressable>
  )
}
