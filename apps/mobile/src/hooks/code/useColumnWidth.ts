import { textVariants } from '../../theme'
import { useTextScale } from '../common/useTextScale'

/** The width of every Geist Mono glyph. */
const GLYPH_WIDTH_EM = 0.6

/** The width of one character of code, at the system's text size. */
export function useColumnWidth(): number {
  return textVariants.code.fontSize * GLYPH_WIDTH_EM * useTextScale()
}
