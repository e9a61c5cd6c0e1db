import { MAIN_DISPLAY, type ScreenSource } from '@farperch/protocol'
import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'

import { MacHeader } from '../components/macs/MacHeader'
import { FrameRate } from '../components/mirror/FrameRate'
import { MirrorView } from '../components/mirror/MirrorView'
import { SourcePicker } from '../components/mirror/SourcePicker'
import { Screen } from '../components/ui/Screen'

export function MirrorScreen() {
  const navigation = useNavigation()
  const [display, setDisplay] = useState(MAIN_DISPLAY)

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

  return (
    <Screen isFullWidth omitsBottomInset>
      <MirrorView source={display} header={<MacHeader trailing={headerButtons} />} />
    </Screen>
  )
}
