import { useEffect } from 'react'
import { Platform } from 'react-native'
import { useCameraDevice, useCameraPermission } from 'react-native-vision-camera'

import type { QrCameraProps } from '../qrCamera'
import { SnapshotScanner } from './SnapshotScanner'
import { SystemScanner } from './SystemScanner'

export function QrCamera({ onScan, onProblem }: QrCameraProps) {
  const { hasPermission, canRequestPermission, requestPermission } = useCameraPermission()
  const camera = useCameraDevice('back')

  useEffect(() => {
    if (hasPermission) return onProblem(camera ? undefined : 'unavailable')
    if (!canRequestPermission) return onProblem('denied')

    // After a first refusal Android would still let us ask, so the answer itself is what counts.
    requestPermission().then((isGranted) => {
      if (!isGranted) onProblem('denied')
    }, console.error)
  }, [hasPermission, canRequestPermission, requestPermission, camera, onProblem])

  if (!hasPermission || !camera) return null

  const Scanner = Platform.OS === 'ios' ? SystemScanner : SnapshotScanner
  return <Scanner camera={camera} onScan={onScan} onError={() => onProblem('unavailable')} />
}
