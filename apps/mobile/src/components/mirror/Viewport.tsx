import type { Rect } from '@farperch/protocol'
import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated'
import Svg, { Path } from 'react-native-svg'
import { useStore } from 'zustand'

import { useMac } from '../../hooks/common/useMac'
import { colors, tones } from '../../theme'
import { FramePicture } from './FramePicture'

/** How far the arrow's tip is from the corner of its box, which leaves room for the outline. */
const CURSOR_TIP = 2

function Cursor({ sourceRect }: { sourceRect: SharedValue<Rect> }) {
  const { store } = useMac().mirror.pointer
  const isDragging = useStore(store, (pointer) => pointer.isDragging)
  const cursor = useSharedValue(store.getState().cursor)
  useEffect(() => store.subscribe((pointer) => cursor.set(pointer.cursor)), [cursor, store])

  const position = useAnimatedStyle(() => {
    const { x, y, width, height } = sourceRect.get()
    return {
      transform: [
        { translateX: x + cursor.get().x * width },
        { translateY: y + cursor.get().y * height },
      ],
    }
  })

  return (
    <Animated.View testID="screen-cursor" style={[styles.cursor, position]}>
      <Svg width={16} height={22}>
        <Path
          d={`M${CURSOR_TIP} ${CURSOR_TIP}v15l3.6-3.4 2.5 5.9 2.6-1.1-2.5-5.8h5z`}
          fill={isDragging ? colors.accentFill : colors.background}
          stroke={tones.onFill}
          strokeWidth={1.4}
          strokeLinejoin="round"
        />
      </Svg>
    </Animated.View>
  )
}

/** The pictures and the cursor. Panning and zooming run on Reanimated, with no React render. */
export function Viewport() {
  const { store, viewport, pointer } = useMac().mirror
  const pictures = useStore(store, (mirror) => mirror.pictures)
  const isWindow = useStore(store, ({ source }) => source.kind === 'window')
  const showsCursor = useStore(pointer.store, ({ mode }) => mode === 'trackpad')
  const sourceRect = useSharedValue(viewport.locatePicture())

  useEffect(() => {
    const follow = () => sourceRect.set(viewport.locatePicture())
    follow()
    return viewport.store.subscribe(follow)
  }, [sourceRect, viewport])

  return (
    <View style={styles.viewport}>
      {pictures.map((picture) => (
        <FramePicture
          key={picture.key}
          picture={picture}
          hasRoundCorners={isWindow}
          sourceRect={sourceRect}
        />
      ))}
      {showsCursor && <Cursor sourceRect={sourceRect} />}
    </View>
  )
}

const styles = StyleSheet.create({
  viewport: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  cursor: { position: 'absolute', top: -CURSOR_TIP, left: -CURSOR_TIP },
})
