import { StyleSheet, View } from 'react-native'

import { row, space } from '../../theme'
import type { Attachment } from '../../types/chat'
import { Thumbnail } from './Thumbnail'
import { UploadProgress } from './UploadProgress'

const SIZE_ALONE = 148
const SIZE_AMONG_OTHERS = 66

interface Props {
  turnId: string
  images: Attachment[]
  onLongPress: () => void
}

/** The images of a prompt that has been sent. */
export function PromptImages({ turnId, images, onLongPress }: Props) {
  if (images.length === 0) return null

  const size = images.length === 1 ? SIZE_ALONE : SIZE_AMONG_OTHERS
  return (
    <View style={styles.images}>
      <View style={styles.thumbnails}>
        {images.map((image, index) => (
          <Thumbnail
            key={image.id}
            image={image}
            label={`Sent image ${index + 1}`}
            size={size}
            onLongPress={onLongPress}
          />
        ))}
      </View>
      <UploadProgress turnId={turnId} />
    </View>
  )
}

const styles = StyleSheet.create({
  images: { alignItems: 'flex-end', gap: space.sm, paddingBottom: space.sm },
  thumbnails: { ...row, gap: space.sm },
})
