import { Icon } from '@farperch/mobile/src/components/ui/Icon'
import type { QrCameraProps } from '@farperch/mobile/src/device/qrCamera'
import { centered } from '@farperch/mobile/src/theme'
import QrCode from 'lucide-react-native/icons/qr-code'
import { useEffect, useEffectEvent } from 'react'
import { Pressable, StyleSheet } from 'react-native'
import { useStore } from 'zustand'

import { askDemo } from '../askDemo'
import { conditions } from '../sharedConditions'

/** Long enough to choose the pairing string instead. */
const AIMING_MS = 1500

async function readCode(): Promise<string> {
  const code = await askDemo<string>('0/show-code')
  return conditions.getState().isCodeOld
    ? code.replace(/"expires":\d+/, `"expires":${Date.now() - 1}`)
    : code
}

/** Finds the demo Mac's code after a moment, or at a tap. */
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
