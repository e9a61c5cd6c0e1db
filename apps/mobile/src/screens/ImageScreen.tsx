import type { StaticScreenProps } from '@react-navigation/native'

import { Screen } from '../components/ui/Screen'
import { ScreenHeader } from '../components/ui/ScreenHeader'
import { ZoomableImage } from '../components/ui/ZoomableImage'
import { formatBytes } from '../services/common/format'

type Props = StaticScreenProps<{ uri: string; width: number; height: number; bytes: number }>

export function ImageScreen({ route }: Props) {
  const { uri, width, height, bytes } = route.params

  return (
    <Screen isFullWidth omitsBottomInset>
      <ScreenHeader title="Image" subtitle={`${width} × ${height} · ${formatBytes(bytes)}`} />
      <ZoomableImage uri={uri} aspectRatio={width / height} />
    </Screen>
  )
}
