import type { FileImage } from '@farperch/protocol'
import { Image, StyleSheet, View } from 'react-native'

import { relativeTo } from '../../../services/common/paths'
import { mentionFile } from '../../../services/projects/viewer/askAbout'
import type { FileLocation } from '../../../services/projects/viewer/fileLocation'
import { centered, colors, space } from '../../../theme'
import { AskBar } from './AskBar'
import { CodePane } from './CodePane'
import { FileHeader } from './FileHeader'

interface Props {
  location: FileLocation
  size: number
  image: FileImage
}

export function ImageFile({ location, size, image: { format, width, height, base64 } }: Props) {
  const name = relativeTo(location.projectPath, location.path)

  return (
    <>
      <FileHeader location={location} size={size} />
      <CodePane>
        <View style={styles.imageFrame}>
          <Image
            alt={name}
            source={{ uri: `data:image/${format};base64,${base64}` }}
            resizeMode="contain"
            style={[styles.image, { maxWidth: width, maxHeight: height }]}
          />
        </View>
      </CodePane>
      <AskBar
        projectPath={location.projectPath}
        subject="this image"
        hint={`${format.toUpperCase()} · ${width} × ${height}`}
        getMention={() => mentionFile(name)}
      />
    </>
  )
}

const styles = StyleSheet.create({
  // Lighter than the pane, so that a black icon with a transparent background is visible.
  imageFrame: { ...centered, flex: 1, padding: space.lg, backgroundColor: colors.borderTop },
  image: { width: '100%', height: '100%' },
})
