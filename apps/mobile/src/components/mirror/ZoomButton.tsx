import ZoomIn from 'lucide-react-native/icons/zoom-in'
import ZoomOut from 'lucide-react-native/icons/zoom-out'
import { useStore } from 'zustand'

import { useMac } from '../../hooks/common/useMac'
import { isZoomed } from '../../services/mirror/viewport'
import type { ButtonKind } from '../ui/Button'
import { IconButton } from '../ui/IconButton'

/** A pinch, for one thumb. */
export function ZoomButton({ kind = 'quiet' }: { kind?: ButtonKind }) {
  const { viewport } = useMac().mirror
  const zoomsOut = useStore(viewport.store, isZoomed)

  return (
    <IconButton
      label={zoomsOut ? 'Zoom out' : 'Zoom in'}
      icon={zoomsOut ? ZoomOut : ZoomIn}
      kind={kind}
      onPress={viewport.toggleZoom}
    />
  )
}
