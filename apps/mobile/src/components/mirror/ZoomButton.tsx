import ZoomIn from 'lucide-react-native/icons/zoom-in'
import ZoomOut from 'lucide-react-native/icons/zoom-out'
import { useStore } from 'zustand'

import { useMac } from '../../hooks/common/useMac'
import { IconButton } from '../ui/IconButton'

const READING_ZOOM = 2.5

/** A pinch, for one thumb. */
export function ZoomButton() {
  const { pointerStore, trackpad } = useMac().mirror
  const isZoomed = useStore(pointerStore, ({ zoom }) => zoom > 1)

  return (
    <IconButton
      label={isZoomed ? 'Zoom out' : 'Zoom in'}
      icon={isZoomed ? ZoomOut : ZoomIn}
      kind="quiet"
      onPress={() => trackpad.zoomTo(isZoomed ? 1 : READING_ZOOM)}
    />
  )
}
