import { useEffect, useEffectEvent, useRef } from 'react'
import { StyleSheet } from 'react-native'
import { fromByteArray } from 'react-native-quick-base64'
import { Camera, type CameraRef } from 'react-native-vision-camera'

import QrDecoder from './NativeQrDecoder'
import type { ScannerProps } from './SystemScanner'

const SCAN_INTERVAL_MS = 250
/** This size gives about six pixels to each QR module when the code fills half the view. */
const SCAN_SIDE_PIXELS = 720

async function scanOnce(camera: CameraRef): Promise<string | undefined> {
  const snapshot = await camera.takeSnapshot()
  const side = Math.min(snapshot.width, snapshot.height)
  const left = Math.floor((snapshot.width - side) / 2)
  const top = Math.floor((snapshot.height - side) / 2)

  const middle = await snapshot.cropAsync(left, top, left + side, top + side)
  const small = await middle.resizeAsync(SCAN_SIDE_PIXELS, SCAN_SIDE_PIXELS)
  const { buffer } = await small.toRawPixelDataAsync()
  for (const image of [snapshot, middle, small]) image.dispose()

  return (
    (await QrDecoder?.decode(fromByteArray(new Uint8Array(buffer)), SCAN_SIDE_PIXELS)) ?? undefined
  )
}

/** Android's own scanner reports usage to Google, so we decode snapshots of the preview. */
export function SnapshotScanner({ camera, onScan, onError }: ScannerProps) {
  const view = useRef<CameraRef>(null)
  const report = useEffectEvent(onScan)

  useEffect(() => {
    async function scanUntilUnmounted(): Promise<void> {
      while (view.current) {
        // A snapshot fails until the preview has its first frame.
        const text = await scanOnce(view.current).catch(() => undefined)
        if (text) report(text)
        await new Promise<void>((resolve) => setTimeout(resolve, SCAN_INTERVAL_MS))
      }
    }
    void scanUntilUnmounted()
  }, [])

  return (
    <Camera ref={view} style={StyleSheet.absoluteFill} device={camera} isActive onError={onError} />
  )
}
