import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated'

import { useMac } from '../../hooks/common/useMac'
import type { Size } from '../../services/mirror/geometry'
import { type Fit, placePicture } from '../../services/mirror/viewport'
import { colors } from '../../theme'
import { Cursor, CURSOR_TIP } from './Cursor'
import { FramePicture } from './FramePicture'

/** iOS decodes an image no larger than its view. Laid out wide and scaled down, it zooms sharply. */
const CANVAS_WIDTH = 1200

interface Props {
  stage: Size
  aspectRatio: number
  fit: Fit
}

/** The picture and the cursor. Moving and zooming render nothing anew. */
export function Viewport({ stage, aspectRatio, fit }: Props) {
  const { pointerStore } = useMac().mirror
  const place = useSharedValue(placePicture({ stage, aspectRatio, fit }, pointerStore.getState()))

  useEffect(() => {
    const follow = () =>
      place.set(placePicture({ stage, aspectRatio, fit }, pointerStore.getState()))
    follow()
    return pointerStore.subscribe(follow)
  }, [place, pointerStore, stage, aspectRatio, fit])

  const canvasPlace = useAnimatedStyle(() => {
    const { x, y, width } = place.get()
    return { transform: [{ translateX: x }, { translateY: y }, { scale: width / CANVAS_WIDTH }] }
  })
  const cursorPlace = useAnimatedStyle(() => {
    const { x, y } = place.get().cursor
    return { transform: [{ translateX: x }, { translateY: y }] }
  })

  return (
    <View style={styles.viewport}>
      <Animated.View testID="screen-picture" style={[styles.canvas, { aspectRatio }, canvasPlace]}>
        <FramePicture />
      </Animated.View>
      <Animated.View testID="screen-cursor" style={[styles.cursor, cursorPlace]}>
        <Cursor />
      </Animated.View>
    </View>
  )
}

const styles = StyleSheet.create({
  viewport: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  canvas: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: CANVAS_WIDTH,
    transformOrigin: 'top left',
    backgroundColor: colors.codeSurface,
  },
  cursor: { position: 'absolute', top: -CURSOR_TIP, left: -CURSOR_TIP },
})
