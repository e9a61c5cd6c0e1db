import X from 'lucide-react-native/icons/x'
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native'

import { useAction } from '../../hooks/common/useAction'
import { useMac } from '../../hooks/common/useMac'
import { centered, codeSurface, colors, outline, space, tones } from '../../theme'
import type { Attachment } from '../../types/chat'
import { Icon } from '../ui/Icon'
import { Touchable } from '../ui/Touchable'
import { Thumbnail } from './Thumbnail'

const THUMBNAIL_SIZE = 64
const BADGE_SIZE = 22

interface Props {
  sessionId: string
  images: Attachment[]
  isAdding: boolean
}

export function DraftImages({ sessionId, images, isAdding }: Props) {
  const remove = useAction(useMac().composer.draftImages.remove)
  if (images.length === 0 && !isAdding) return null

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.strip}
      contentContainerStyle={styles.images}
    >
      {images.map((image, index) => (
        <View key={image.id} style={styles.item}>
          <Thumbnail image={image} label={`Attached image ${index + 1}`} size={THUMBNAIL_SIZE} />
          <Touchable
            aria-label={`Remove image ${index + 1}`}
            onPress={() => remove.run(sessionId, image)}
            style={styles.remove}
          >
            <View style={styles.badge}>
              <Icon glyph={X} size={14} tone="primary" />
            </View>
          </Touchable>
        </View>
      ))}
      {isAdding && (
        <View style={styles.item}>
          <ActivityIndicator
            aria-label="Adding images"
            color={tones.accent}
            style={styles.pending}
          />
        </View>
      )}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  images: { paddingLeft: space.inset, paddingBottom: space.xs },
  // The padding lets the Remove button overhang the corner, clear of the thumbnail's centre.
  item: { paddingTop: space.lg, paddingRight: space.lg },
  remove: { ...centered, position: 'absolute', top: 0, right: 0 },
  badge: {
    ...centered,
    ...outline,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: BADGE_SIZE / 2,
    borderColor: colors.borderTop,
    backgroundColor: colors.sheet,
  },
  pending: { ...codeSurface, width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
})
