import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import type { Attachment } from '../../db/turnShapes'
import { useMac } from '../../hooks/useMac'
import { colors, row, space, tones } from '../../theme'
import { Text } from '../ui/Text'
import { Thumbnail } from './Thumbnail'

const SIZE_ALONE = 148
const SIZE_AMONG_OTHERS = 66
const BAR_WIDTH = 96

function UploadProgress({ turnId }: { turnId: string }) {
  const share = useStore(useMac().uploadStore, (state) => state[turnId])
  if (share === undefined) return null

  const percent = Math.round(share * 100)
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Uploading"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.line}
    >
      <Text variant="small" tone="faint">
        Uploading · {percent}%
      </Text>
      <View style={styles.track}>
        <View style={[styles.bar, { width: share * BAR_WIDTH }]} />
      </View>
    </View>
  )
}

/** The images of a prompt that has been sent. */
export function PromptImages({ turnId, images }: { turnId: string; images: Attachment[] }) {
  if (images.length === 0) return null

  const size = images.length === 1 ? SIZE_ALONE : SIZE_AMONG_OTHERS
  return (
    <View>
      <View style={styles.line}>
        {images.map((image, index) => (
          <Thumbnail key={image.id} image={image} label={`Sent image ${index + 1}`} size={size} />
        ))}
      </View>
      <UploadProgress turnId={turnId} />
    </View>
  )
}

const styles = StyleSheet.create({
  line: { ...row, justifyContent: 'flex-end', gap: space.sm, paddingBottom: space.sm },
  track: { width: BAR_WIDTH, backgroundColor: colors.glassRaised },
  bar: { height: space.xs, backgroundColor: tones.accent },
})
