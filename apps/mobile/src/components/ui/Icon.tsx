import type { LucideIcon } from 'lucide-react-native'
import { memo } from 'react'
import { View } from 'react-native'

import { type Tone, tones } from '../../theme'

export type Glyph = LucideIcon

interface Props {
  glyph: Glyph
  size?: number
  tone?: Tone
}

/** Memoized, because an SVG costs far more to render than the row or button around it. */
export const Icon = memo(function Icon({ glyph: Shape, size = 20, tone = 'secondary' }: Props) {
  return (
    <View aria-hidden>
      <Shape size={size} color={tones[tone]} strokeWidth={1.8} />
    </View>
  )
})
