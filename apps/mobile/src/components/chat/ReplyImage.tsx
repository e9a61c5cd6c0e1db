import { type FileImage, toFarperchError } from '@farperch/protocol'
import { useNavigation } from '@react-navigation/native'
import ImageOff from 'lucide-react-native/icons/image-off'
import { memo, use } from 'react'
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native'

import { useReplyImage } from '../../hooks/chat/useReplyImage'
import { useNamedFile } from '../../hooks/code/useNamedFile'
import type { MarkdownBlock } from '../../services/code/markdown/blocks'
import { fileOfRun } from '../../services/code/markdown/inline'
import { fileNameOf, isImagePath } from '../../services/common/paths'
import { codeSurface, row, space, tones } from '../../theme'
import { MarkdownLinks } from '../code/markdown/Runs'
import { Icon } from '../ui/Icon'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'

const MAX_HEIGHT = 260
const BYTES_PER_BASE64_CHARACTER = 3 / 4

/** A tap opens it full screen, where it zooms. */
function Picture({ image: { base64, width, height }, label }: { image: FileImage; label: string }) {
  const navigation = useNavigation()
  const uri = `data:image/jpeg;base64,${base64}`
  const bytes = Math.round(base64.length * BYTES_PER_BASE64_CHARACTER)
  const aspectRatio = width / height

  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate('Image', { uri, width, height, bytes })}
      style={[codeSurface, { maxWidth: Math.min(height, MAX_HEIGHT) * aspectRatio }]}
    >
      <Image
        source={{ uri }}
        resizeMethod="resize"
        accessibilityIgnoresInvertColors
        style={[styles.image, { aspectRatio }]}
      />
    </Touchable>
  )
}

/** An image that the agent or one of its tools returned. */
export function ReplyImage({ imageId, path }: { imageId: string; path?: string }) {
  const { data, error } = useReplyImage(imageId, path)
  const label = path ? `Image ${fileNameOf(path)}` : 'Image from the agent'
  if (data) return <Picture image={data} label={label} />
  if (!error) {
    return (
      <ActivityIndicator
        aria-label="Loading an image"
        color={tones.accent}
        style={styles.loading}
      />
    )
  }

  return (
    <View style={styles.failure}>
      <Icon glyph={ImageOff} size={16} tone="faint" />
      <Text variant="small" tone="faint" style={styles.reason}>
        {label}: {toFarperchError(error).message}
      </Text>
    </View>
  )
}

interface NamedImageProps {
  blockKey: string
  projectPath: string
  name: string
}

/** A reply may name an image that does not exist, so nothing shows until the Mac has sent it. */
const NamedImage = memo(function NamedImage({ blockKey, projectPath, name }: NamedImageProps) {
  const path = useNamedFile(projectPath, name)
  // Each mention has its own copy, so an old reply keeps its picture when the file is written again.
  const { data } = useReplyImage(`${blockKey} ${name}`, path)
  if (!data) return null

  return (
    <View style={styles.named}>
      <Picture image={data} label={`Image ${fileNameOf(name)}`} />
    </View>
  )
})

/** The images on the Mac that a block of a reply links to, or names in code. */
export function NamedImages({ blockKey, markdown }: { blockKey: string; markdown: MarkdownBlock }) {
  const projectPath = use(MarkdownLinks)?.projectPath
  // A table of assets would otherwise bring dozens.
  if (!projectPath || markdown.type !== 'paragraph') return null

  const names = new Set(
    markdown.content.map((run) => fileOfRun(run)?.path ?? '').filter(isImagePath),
  )
  return [...names].map((name) => (
    <NamedImage key={name} blockKey={blockKey} projectPath={projectPath} name={name} />
  ))
}

const styles = StyleSheet.create({
  image: { width: '100%', maxHeight: MAX_HEIGHT },
  loading: { ...codeSurface, height: MAX_HEIGHT },
  failure: { ...row, gap: space.sm },
  reason: { flex: 1 },
  named: { paddingTop: 10 },
})
