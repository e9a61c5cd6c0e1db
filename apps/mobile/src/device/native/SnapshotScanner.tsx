import jsQR from 'jsqr'
import { useEffect, useEffectEvent, useRef } from 'react'
import { StyleSheet } from 'react-native'
import { Camera, type CameraRef } from 'react-native-vision-camera'

import type { ScannerProps } from './SystemScanner'

const PAUSE_BETWEEN_LOOKS_MS = 250
/** Enough for the bridge's code, and few enough pixels to decode in JavaScript. */
const LOOK_PIXELS = 480

async function lookForCode(camera: CameraRef): Promise<string | undefined> {
  const snapshot = await camera.takeSnapshot()
  const side = Math.min(snapshot.width, snapshot.height)
  const left = Math.floor((snapshot.width - side) / 2)
  const top = Math.floor((snapshot.height - side) / 2)

  const middle = await snapshot.cropAsync(left, top, left + side, top + side)
  const small = await middle.resizeAsync(LOOK_PIXELS, LOOK_PIXELS)
  const { buffer, width, height } = await small.toRawPixelDataAsync()
  for (const image of [snapshot, middle, small]) image.dispose()

  const code = jsQR(new Uint8ClampedArray(buffer), width, height, {
    inversionAttempts: 'dontInvert',
  })
  return code?.data
}

/** Android's own scanner reports usage to Google, so we decode snapshots of the preview. */
export function SnapshotScanner({ camera, onScan, onError }: ScannerProps) {
  const view = useRef<CameraRef>(null)
  const report = useEffectEvent(onScan)

  useEffect(() => {
    async function lookUntilUnmounted(): Promise<void> {
      while (view.current) {
        // A snapshot fails until the preview has its first frame.
        const text = await lookForCode(view.current).catch(() => undefined)
        if (text) report(text)
        await new Promise<void>((resolve) => setTimeout(resolve, PAUSE_BETWEEN_LOOKS_MS))
      }
    }
    void lookUntilUnmounted()
  }, [])

  return (
    <Camera ref={view} style={StyleSheet.absoluteFill} device={camera} isActive onError={onError} />
  )
}
