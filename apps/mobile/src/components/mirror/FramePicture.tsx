import { memo, useState } from 'react'
import { Image, StyleSheet } from 'react-native'
import { useStore } from 'zustand'

import { useMac } from '../../hooks/common/useMac'
import type { NumberedFrame } from '../../stores/mirrorStore'

interface LayerProps {
  frame: NumberedFrame
  onDrawn: (frameNumber: number) => void
}

const Layer = memo(function Layer({ frame, onDrawn }: LayerProps) {
  return (
    <Image
      testID="screen-frame"
      source={{ uri: `data:image/jpeg;base64,${frame.jpeg}` }}
      fadeDuration={0}
      resizeMode="stretch"
      onLoadEnd={() => onDrawn(frame.number)}
      style={StyleSheet.absoluteFill}
    />
  )
})

/**
 * Each frame is decoded on top of the one before, so the picture is never blank. Of the frames
 * that arrive meanwhile, only the newest is drawn.
 */
export function FramePicture() {
  const newest = useStore(useMac().mirror.store, ({ frame }) => frame)
  const [layers, setLayers] = useState<NumberedFrame[]>([])
  const [drawnNumber, setDrawnNumber] = useState<number>()

  const top = layers.at(-1)
  const isDecoding = top !== undefined && top.number !== drawnNumber
  if (newest && newest !== top && !isDecoding) setLayers([...layers.slice(-1), newest])

  return layers.map((frame) => <Layer key={frame.number} frame={frame} onDrawn={setDrawnNumber} />)
}
