import Laptop from 'lucide-react-native/icons/laptop'
import Monitor from 'lucide-react-native/icons/monitor'

import type { Glyph } from '../ui/Icon'

/** A Mac is named after its model unless its owner says otherwise. */
export function macGlyph(name: string): Glyph {
  return /macbook|laptop/i.test(name) ? Laptop : Monitor
}
