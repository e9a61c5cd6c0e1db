import type { StaticScreenProps } from '@react-navigation/native'

import { ZoomableImage } from '../components/composer/ZoomableImage'
import { Screen } from '../components/ui/Screen'
import { ScreenHeader } from '../components/ui/ScreenHeader'
import type { Attachment } from '../db/turnShapes'
import { useApp } from '../hooks/useApp'
import { formatBytes } from '../services/text/format'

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
