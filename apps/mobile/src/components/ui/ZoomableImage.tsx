import { useState } from 'react'
import { Image, StyleSheet, View } from 'react-native'
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'

import { FITTED, panBy, zoomAround } from '../../services/common/zoom'
import { MOTION_MS } from '../../theme'

const DOUBLE_TAP_SCALE = 2.5

/** Pinch or double-tap to zoom, and drag to pan. */
export function ZoomableImage({ uri, aspectRatio }: { uri: string; aspectRatio: number }) {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 })
  const frame = { width, height, aspectRatio }
  const zoom = useSharedValue(FITTED)

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      zoom.set(zoomAround(zoom.get(), scaleChange, { x: focalX, y: focalY }, frame))
    },
  })
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      zoom.set(panBy(zoom.get(), { x: changeX, y: changeY }, frame))
    },
  })
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 20,
    onActivate: ({ x, y }) => {
      const closer = zoomAround(FITTED, DOUBLE_TAP_SCALE, { x, y }, frame)
      zoom.set(withTiming(zoom.get().scale > 1 ? FITTED : closer, { duration: MOTION_MS }))
    },
  })
  const gestures = useSimultaneousGestures(pinch, pan, doubleTap)

  const position = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get()
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] }
  })

  return (
    <GestureDetector gesture={gestures}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        style={styles.frame}
      >
        <Animated.View style={[StyleSheet.absoluteFill, position]}>
          <Image
            accessible
            aria-label="Image, full screen"
            source={{ uri }}
            resizeMode="contain"
            resizeMethod="none"
            accessibilityIgnoresInvertColors
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
})
