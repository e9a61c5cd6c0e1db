import CameraOff from 'lucide-react-native/icons/camera-off'
import { type ReactNode, useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import type { CameraProblem } from '../../device/device'
import { useApp } from '../../hooks/common/useApp'
import { useIsShortWindow } from '../../hooks/common/useIsShortWindow'
import { centered, colors, radius, space, type Tone } from '../../theme'
import { Brackets } from '../ui/Brackets'
import { Notice } from '../ui/Notice'
import { OpenSettingsButton } from '../ui/OpenSettingsButton'

const MAX_SIDE = 400
/** In landscape the frame is beside the text, so it can take most of the height. */
const LANDSCAPE_HEIGHT_FRACTION = 0.7

interface Props {
  tone: Tone
  /** The frame's maximum size in portrait, as a fraction of the window's height. */
  heightFraction?: number
  isHidden?: boolean
  children: ReactNode
}

export function ScanFrame({ tone, heightFraction = 0.38, isHidden, children }: Props) {
  const { width, height } = useWindowDimensions()
  const maxHeight = height * (useIsShortWindow() ? LANDSCAPE_HEIGHT_FRACTION : heightFraction)
  const side = Math.min(width - 2 * space.xxl, maxHeight, MAX_SIDE)

  return (
    <View style={[styles.container, isHidden && styles.hidden]}>
      <View style={[centered, { width: side, height: side }]}>
        {children}
        <Brackets tone={tone} />
      </View>
    </View>
  )
}

export function Viewfinder({ onScan }: { onScan: (text: string) => void }) {
  const { QrCamera } = useApp().device
  const [problem, setProblem] = useState<CameraProblem>()

  return (
    <>
      {problem === 'denied' && (
        <Notice
          icon={CameraOff}
          tone="warning"
          title="Camera access is off"
          message="Allow it in Settings to scan the code, or paste the pairing string."
        >
          <OpenSettingsButton />
        </Notice>
      )}
      {problem === 'unavailable' && (
        <Notice
          icon={CameraOff}
          tone="warning"
          title="No camera to scan with"
          message="Paste the pairing string instead."
        />
      )}
      {/* The camera stays mounted, so that it notices when access is granted. */}
      <ScanFrame tone="accent" isHidden={problem !== undefined}>
        <View style={[StyleSheet.absoluteFill, styles.camera]}>
          <QrCamera onScan={onScan} onProblem={setProblem} />
        </View>
      </ScanFrame>
    </>
  )
}

const styles = StyleSheet.create({
  container: { ...centered, flexGrow: 1, paddingVertical: space.md },
  hidden: { display: 'none' },
  camera: { borderRadius: radius.card, backgroundColor: colors.codeSurface, overflow: 'hidden' },
})
