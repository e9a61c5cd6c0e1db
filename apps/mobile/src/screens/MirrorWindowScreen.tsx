import type { ScreenSource } from '@farperch/protocol'
import { type StaticScreenProps, useNavigation } from '@react-navigation/native'
import { useStore } from 'zustand'

import { ZoomButton } from '../components/mirror/MirrorButtons'
import { MirrorView } from '../components/mirror/MirrorView'
import { SourcePicker } from '../components/mirror/SourcePicker'
import { Screen } from '../components/ui/Screen'
import { ScreenHeader } from '../components/ui/ScreenHeader'
import { useMac } from '../hooks/common/useMac'
import { useFrameRate } from '../hooks/mirror/useMirrorStatus'
import { isWide } from '../services/mirror/viewport'

type Props = StaticScreenProps<{ source: ScreenSource; projectPath?: string }>

function WindowHeader({ source, projectPath }: Props['route']['params']) {
  const navigation = useNavigation()
  const frameRate = useFrameRate()
  const needsZoom = useStore(useMac().mirror.viewport.store, isWide) && source.kind === 'window'
  const { app, title = '' } = source.kind === 'window' ? source : { app: 'Display' }
  const owner = title && title !== app ? app : 'Mac'

  return (
    <ScreenHeader title={title || app} subtitle={frameRate ? `${owner} · ${frameRate}` : owner}>
      {needsZoom && <ZoomButton kind="secondary" />}
      <SourcePicker
        source={source}
        onPick={(picked) => navigation.navigate('MirrorWindow', { source: picked, projectPath })}
      />
    </ScreenHeader>
  )
}

export function MirrorWindowScreen({ route }: Props) {
  const { source, projectPath } = route.params
  const header = <WindowHeader source={source} projectPath={projectPath} />

  return (
    <Screen isFullWidth>
      <MirrorView source={source} projectPath={projectPath} header={header} />
    </Screen>
  )
}
