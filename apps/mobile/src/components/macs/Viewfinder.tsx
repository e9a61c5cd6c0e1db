import CameraOff from 'lucide-react-native/icons/camera-off'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import type { CameraProblem } from '../../device/qrCamera'
import { useApp } from '../../hooks/common/useApp'
import { colors, radius } from '../../theme'
import { Notice } from '../ui/Notice'
import { OpenSettingsButton } from '../ui/OpenSettingsButton'
import { ScanFrame } from './ScanFrame'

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
        <View style={[StyleSheet.absoluteFill, styles.lens]}>
          <QrCamera onScan={onScan} onProblem={setProblem} />
        </View>
      </ScanFrame>
    </>
  )
}

const styles = StyleSheet.create({
  lens: { borderRadius: radius.card, backgroundColor: colors.codeSurface, overflow: 'hidden' },
})
