import Svg, { Path } from 'react-native-svg'
import { useStore } from 'zustand'

import { useMac } from '../../hooks/common/useMac'
import { colors, tones } from '../../theme'

/** How far the arrow's tip is from the corner of its box, which leaves room for the outline. */
export const CURSOR_TIP = 2

export function Cursor() {
  const isDragging = useStore(useMac().mirror.pointerStore, (pointer) => pointer.isDragging)

  return (
    <Svg width={16} height={22}>
      <Path
        d={`M${CURSOR_TIP} ${CURSOR_TIP}v15l3.6-3.4 2.5 5.9 2.6-1.1-2.5-5.8h5z`}
        fill={isDragging ? colors.accentFill : colors.background}
        stroke={tones.onFill}
        strokeWidth={1.4}
        strokeLinejoin="round"
      />
    </Svg>
  )
}
