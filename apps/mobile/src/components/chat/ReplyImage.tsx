import { type FileImage, toFarperchError } from '@farperch/protocol'
import { useNavigation } from '@react-navigation/native'
import { type QueryKey, useQuery } from '@tanstack/react-query'
import ImageOff from 'lucide-react-native/icons/image-off'
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native'

import { useMac } from '../../hooks/common/useMac'
import { fileNameOf } from '../../services/common/paths'
import { projectKey } from '../../services/connection/queries'
import { codeSurface, row, space, tones } from '../../theme'
import { Icon } from '../ui/Icon'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'

const MAX_HEIGHT = 260
const BYTES_PER_BASE64_CHARACTER = 3 / 4

function useImage(queryKey: QueryKey, queryFn: () => Promise<FileImage>) {
  // The image never changes on the Mac, so only a failed query is refetched.
  return useQuery({ queryKey, queryFn, staleTime: ({ state }) => (state.data ? 'static' : 0) })
}

/** A tap opens the image full screen. */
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
  const { transcript } = useMac().chat
  const { data, error } = useImage(['replyImage', imageId], () =>
    transcript.fetchImage(imageId, path),
  )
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
export function NamedImage({ blockKey, projectPath, name }: NamedImageProps) {
  const { chat, files } = useMac()
  // Each mention has its own id, so an old reply keeps its image if the file changes or is deleted.
  const imageId = `${blockKey} ${name}`
  const { data } = useImage(projectKey(projectPath, 'namedImage', imageId), async () =>
    chat.transcript.fetchImage(imageId, (await files.locate(projectPath, name)) ?? undefined),
  )
  if (!data) return null

  return (
    <View style={styles.named}>
      <Picture image={data} label={`Image ${fileNameOf(name)}`} />
    </View>
  )
}

const styles = StyleSheet.create({
  image: { width: '100%', maxHeight: MAX_HEIGHT },
  loading: { ...codeSurface, height: MAX_HEIGHT },
  failure: { ...row, gap: space.sm },
  reason: { flex: 1 },
  named: { paddingTop: 10 },
})
