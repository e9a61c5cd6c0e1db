import Laptop from 'lucide-react-native/icons/laptop'
import Monitor from 'lucide-react-native/icons/monitor'

import type { Glyph } from '../ui/Icon'

/** Guesses the icon from the name, because a Mac's default name includes its model. */
export function macGlyph(name: string): Glyph {
  return /macbook|laptop/i.test(name) ? Laptop : Monitor
}
