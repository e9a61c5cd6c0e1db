import type { StaticScreenProps } from '@react-navigation/native'

import { Screen } from '../components/ui/Screen'
import { ScreenHeader } from '../components/ui/ScreenHeader'
import { ZoomableImage } from '../components/ui/ZoomableImage'
import { useApp } from '../hooks/common/useApp'
import { formatBytes } from '../services/common/format'
import type { Attachment } from '../types/chat'

export function ImageScreen({ route }: StaticScreenProps<{ image: Attachment }>) {
  const { path, width, height, bytes } = route.params.image
  const { files } = useApp().device

  return (
    <Screen isFullWidth reachesBottom>
      <ScreenHeader title="Image" subtitle={`${width} × ${height} · ${formatBytes(bytes)}`} />
      <ZoomableImage uri={files.uriOf(path)} aspectRatio={width / height} />
    </Screen>
  )
}
