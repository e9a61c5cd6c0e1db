import { useEffect, useState } from 'react'
import { Platform } from 'react-native'
import { type CameraDevice, useCameraPermission, VisionCamera } from 'react-native-vision-camera'

import type { QrCameraProps } from '../device'
import { SnapshotScanner } from './SnapshotScanner'
import { SystemScanner } from './SystemScanner'

async function findBackCamera(): Promise<CameraDevice | undefined> {
  const cameras = await VisionCamera.createDeviceFactory()
  return cameras.getDefaultCamera('back')
}

function BackCamera({ onScan, onProblem }: QrCameraProps) {
  const [camera, setCamera] = useState<CameraDevice>()

  // The library's hook can't tell a camera that is still loading from none at all.
  useEffect(() => {
    findBackCamera().then(
      (found) => {
        setCamera(found)
        onProblem(found ? undefined : 'unavailable')
      },
      () => onProblem('unavailable'),
    )
  }, [onProblem])

  if (!camera) return null

  const Scanner = Platform.OS === 'ios' ? SystemScanner : SnapshotScanner
  return <Scanner camera={camera} onScan={onScan} onError={() => onProblem('unavailable')} />
}

export function QrCamera({ onScan, onProblem }: QrCameraProps) {
  const { hasPermission, canRequestPermission, requestPermission } = useCameraPermission()

  useEffect(() => {
    if (hasPermission) return
    if (!canRequestPermission) return onProblem('denied')

    // Android keeps `canRequestPermission` true after a first denial, so the result is checked too.
    requestPermission().then((isGranted) => {
      if (!isGranted) onProblem('denied')
    }, console.error)
  }, [hasPermission, canRequestPermission, requestPermission, onProblem])

  return hasPermission ? <BackCamera onScan={onScan} onProblem={onProblem} /> : null
}
