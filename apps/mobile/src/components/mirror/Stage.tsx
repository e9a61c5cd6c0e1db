import { useIsFocused } from '@react-navigation/native'
import { useLayoutEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { useMac } from '../../hooks/common/useMac'
import type { Size } from '../../services/mirror/geometry'
import type { Fit } from '../../stores/viewportStore'
import { colors } from '../../theme'
import { Loading } from '../ui/Loading'
import { TouchSurface } from './TouchSurface'
import { Viewport } from './Viewport'

/** A stage at least this wide and tall can show a whole display at a readable size. */
const MIN_SIDE_FOR_WHOLE_DISPLAY = 600

/** The mirrored screen. The whole stage accepts touches, even outside the picture. */
export function Stage({ fit }: { fit: Fit }) {
  const { store, viewport } = useMac().mirror
  const status = useStore(store, ({ feed }) => feed.status)
  const hasPicture = useStore(store, ({ pictures }) => pictures.length > 0)
  const isWindow = useStore(store, ({ source }) => source.kind === 'window')
  const [size, setSize] = useState<Size>()
  // A covered screen stays mounted, and would otherwise decode each frame a second time.
  const isFocused = useIsFocused()

  useLayoutEffect(() => {
    if (!isFocused || !size?.width || !size.height) return

    viewport.setStage(
      size,
      Math.min(size.width, size.height) >= MIN_SIDE_FOR_WHOLE_DISPLAY ? 'whole' : fit,
    )
  }, [viewport, isFocused, size, fit])

  return (
    <View
      testID="screen-stage"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={styles.stage}
    >
      {isFocused && hasPicture && <Viewport />}
      {isFocused && status === 'live' && <TouchSurface />}
      {status === 'starting' && (
        <View style={styles.waiting}>
          <Loading label={isWindow ? 'Finding the window' : 'Waking the screen'} />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  waiting: { position: 'absolute', inset: 0, backgroundColor: colors.codeSurface },
})
