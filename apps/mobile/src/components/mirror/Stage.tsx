import { useIsFocused } from '@react-navigation/native'
import { type ReactNode, useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { useMac } from '../../hooks/common/useMac'
import type { Size } from '../../services/mirror/geometry'
import { type Fit, fitPicture } from '../../services/mirror/viewport'
import { colors } from '../../theme'
import { Loading } from '../ui/Loading'
import { TouchSurface } from './TouchSurface'
import { Viewport } from './Viewport'

const USUAL_ASPECT_RATIO = 16 / 10

interface Props {
  fit: Fit
  /** How much of the bottom lies under buttons. A zoomed picture can move clear of it. */
  coveredHeight?: number
  /** Fills the room below the picture, until a zoom covers it. */
  children?: ReactNode
}

/** The mirrored screen. The whole stage is a trackpad, on the picture and off it. */
export function Stage({ fit, coveredHeight = 0, children }: Props) {
  const { mirror } = useMac()
  const status = useStore(mirror.store, ({ feed }) => feed.status)
  const aspectRatio = useStore(mirror.store, ({ frame }) => frame && frame.width / frame.height)
  const [stage, setStage] = useState<Size>({ width: 0, height: 0 })
  const clearStage = useMemo(
    () => ({ width: stage.width, height: stage.height - coveredHeight }),
    [stage, coveredHeight],
  )

  // The tab stays mounted under full screen, where it must not decode each frame a second time.
  const showsPicture = useIsFocused() && aspectRatio !== undefined
  const pictureSize = fitPicture(stage, aspectRatio ?? USUAL_ASPECT_RATIO, fit)
  const pictureRoom = {
    height: fit === 'whole' ? stage.height : Math.min(pictureSize.height, stage.height),
  }

  return (
    <View
      testID="screen-stage"
      onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}
      style={styles.stage}
    >
      <View style={[styles.below, { top: pictureRoom.height }]}>{children}</View>
      {showsPicture && <Viewport stage={clearStage} aspectRatio={aspectRatio} fit={fit} />}
      {showsPicture && status === 'live' && <TouchSurface pictureSize={pictureSize} />}
      {(status === 'starting' || aspectRatio === undefined) && (
        <View style={[styles.waiting, pictureRoom]}>
          <Loading label="Waking the screen" />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  below: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  waiting: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.codeSurface },
})
