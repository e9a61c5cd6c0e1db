import { MAIN_DISPLAY, type ScreenSource } from '@farperch/protocol'
import { useNavigation } from '@react-navigation/native'
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark'
import { useState } from 'react'

import { MacHeader } from '../components/macs/MacHeader'
import { ButtonTray } from '../components/mirror/ButtonTray'
import { DesktopButtons } from '../components/mirror/DesktopButtons'
import { FrameRate } from '../components/mirror/FrameRate'
import { GestureSheet } from '../components/mirror/GestureSheet'
import { MirrorView } from '../components/mirror/MirrorView'
import { SourcePicker } from '../components/mirror/SourcePicker'
import { ZoomButton } from '../components/mirror/ZoomButton'
import { IconButton } from '../components/ui/IconButton'
import { Screen } from '../components/ui/Screen'
import { row } from '../theme'

export function MirrorScreen() {
  const navigation = useNavigation()
  const [display, setDisplay] = useState(MAIN_DISPLAY)
  const [showsGestures, setShowsGestures] = useState(false)

  function show(source: ScreenSource): void {
    if (source.kind === 'display') setDisplay(source)
    else navigation.navigate('MirrorWindow', { source })
  }

  const headerButtons = (
    <>
      <FrameRate />
      <SourcePicker source={display} onPick={show} />
    </>
  )
  const tray = (
    <ButtonTray style={row}>
      <DesktopButtons />
      <ZoomButton />
      <IconButton
        label="Gestures"
        icon={CircleQuestionMark}
        kind="quiet"
        onPress={() => setShowsGestures(true)}
      />
    </ButtonTray>
  )

  return (
    <Screen isFullWidth reachesBottom>
      <MirrorView source={display} header={<MacHeader trailing={headerButtons} />} tray={tray} />
      {showsGestures && <GestureSheet onClose={() => setShowsGestures(false)} />}
    </Screen>
  )
}
