import type { Rect, ScreenImage } from '@farperch/protocol'
import { memo } from 'react'
import { Image, PixelRatio, StyleSheet } from 'react-native'
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated'

import { useMac } from '../../hooks/common/useMac'
import type { Picture } from '../../stores/mirrorStore'

/**
 * Maps one JPEG pixel to one device pixel, so that layout rounding cannot shift a patch. It also
 * keeps the picture sharp on iOS, which decodes an image no larger than its view.
 */
const toPoints = (pixels: number) => pixels / PixelRatio.get()

/** In Mac points. A window's capture is clipped to this, to hide what is behind its corners. */
const WINDOW_RADIUS = 12

interface LayerProps extends ScreenImage {
  layerKey: string
  x?: number
  y?: number
}

const Layer = memo(function Layer({ layerKey, jpeg, x = 0, y = 0, width, height }: LayerProps) {
  const { pictures } = useMac().mirror
  const box = {
    left: toPoints(x),
    top: toPoints(y),
    width: toPoints(width),
    height: toPoints(height),
  }

  return (
    <Image
      testID="screen-frame"
      source={{ uri: `data:image/jpeg;base64,${jpeg}` }}
      fadeDuration={0}
      resizeMode="stretch"
      onLoad={() => pictures.markDrawn(layerKey)}
      onError={pictures.giveUpFrame}
      style={[styles.layer, box]}
    />
  )
})

interface Props {
  picture: Picture
  hasRoundCorners: boolean
  /** The rectangle of the whole display or window, in stage coordinates. */
  sourceRect: SharedValue<Rect>
}

/** A frame and its patches, scaled as one view so that no seams show between them. */
export function FramePicture({ picture, hasRoundCorners, sourceRect }: Props) {
  const { key, jpeg, width, height, region, sourceSize, patches } = picture
  const size = { width: toPoints(width), height: toPoints(height) }
  const macPointSize = size.width / (region.width * sourceSize.width)
  const borderRadius = hasRoundCorners ? WINDOW_RADIUS * macPointSize : 0

  const position = useAnimatedStyle(() => {
    const source = sourceRect.get()
    return {
      transform: [
        { translateX: source.x + region.x * source.width },
        { translateY: source.y + region.y * source.height },
        { scaleX: (region.width * source.width) / size.width },
        { scaleY: (region.height * source.height) / size.height },
      ],
    }
  })

  return (
    <Animated.View
      testID="screen-picture"
      style={[styles.picture, size, { borderRadius }, position]}
    >
      <Layer layerKey={key} jpeg={jpeg} width={width} height={height} />
      {patches.map(({ key: patchKey, ...patch }) => (
        <Layer key={patchKey} layerKey={patchKey} {...patch} />
      ))}
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  picture: {
    position: 'absolute',
    top: 0,
    left: 0,
    transformOrigin: 'top left',
    overflow: 'hidden',
  },
  layer: { position: 'absolute' },
})
