import { useNavigation } from '@react-navigation/native'
import { Image, StyleSheet } from 'react-native'

import { useApp } from '../../hooks/common/useApp'
import { codeSurface } from '../../theme'
import type { Attachment } from '../../types/chat'
import { Touchable } from '../ui/Touchable'

interface Props {
  image: Attachment
  label: string
  size: number
  onLongPress?: () => void
}

/** A tap opens the image full screen. */
export function Thumbnail({ image, label, size, onLongPress }: Props) {
  const navigation = useNavigation()
  const uri = useApp().device.files.uriOf(image.path)

  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate('Image', { ...image, uri })}
      onLongPress={onLongPress}
      style={[codeSurface, { width: size, height: size }]}
    >
      <Image
        source={{ uri }}
        resizeMethod="resize"
        accessibilityIgnoresInvertColors
        style={StyleSheet.absoluteFill}
      />
    </Touchable>
  )
}
