import { StyleSheet } from 'react-native'
import {
  Camera,
  type CameraDevice,
  isScannedCode,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera'

// A new array would make the library rebuild its output on every render.
const QR_ONLY: ScannedObjectType[] = ['qr']

export interface ScannerProps {
  camera: CameraDevice
  onScan: (text: string) => void
  onError: () => void
}

/** iOS finds QR codes by itself. */
export function SystemScanner({ camera, onScan, onError }: ScannerProps) {
  const output = useObjectOutput({
    types: QR_ONLY,
    onObjectsScanned(objects) {
      const text = objects.find(isScannedCode)?.value
      if (text) onScan(text)
    },
  })

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={camera}
      outputs={[output]}
      isActive
      onError={onError}
    />
  )
}
