import type { TextStyle } from 'react-native'

export const colors = {
  background: '#13110e',
  sheet: '#1f1b17',
  glass: 'rgba(40,35,29,0.58)',
  glassRaised: 'rgba(246,239,225,0.14)',
  codeSurface: 'rgba(8,7,6,0.72)',
  border: 'rgba(246,239,225,0.13)',
  borderTop: 'rgba(246,239,225,0.22)',
  accentFill: '#3d68e0',
  accentWash: 'rgba(61,104,224,0.3)',
  destructiveFill: '#cf3d2e',
  markBlue: '#4f7bf2',
  markRed: '#ee5747',
} as const

/** The colours that text, icons and dots may have. */
export const tones = {
  primary: '#f6efe1',
  secondary: '#cfc4b2',
  faint: '#a39885',
  accent: '#8fadff',
  good: '#56cf8a',
  warning: '#f0c24b',
  failed: '#ff7565',
  onFill: '#ffffff',
} as const

export type Tone = keyof typeof tones

/** Returns a tone at 14% opacity, as a background for text or an icon of that tone. */
export function wash(tone: Tone): string {
  return `${tones[tone]}24`
}

/** `inset` is the padding inside a card, row or field. */
export const space = { xs: 4, sm: 8, md: 12, inset: 14, lg: 16, xl: 24, xxl: 32 } as const

export const radius = { chip: 10, control: 12, card: 16, composer: 20, sheet: 28 } as const

export const TOUCH_TARGET = 44
const READABLE_WIDTH = 720
export const MOTION_MS = 180
/** The least time that a person needs to see a new control and tap it. */
export const REACTION_MS = 400

export const fonts = {
  title: 'SourceSerif4-Bold',
  body: 'Geist-Regular',
  italic: 'Geist-Italic',
  strong: 'Geist-SemiBold',
  code: 'GeistMono-Regular',
} as const

export const textVariants = {
  display: { fontFamily: fonts.title, fontSize: 38, lineHeight: 43 },
  title: { fontFamily: fonts.title, fontSize: 30, lineHeight: 35 },
  heading: { fontFamily: fonts.title, fontSize: 19, lineHeight: 24 },
  body: { fontFamily: fonts.body, fontSize: 15, lineHeight: 22 },
  strong: { fontFamily: fonts.strong, fontSize: 15, lineHeight: 22 },
  small: { fontFamily: fonts.body, fontSize: 13, lineHeight: 18 },
  smallStrong: { fontFamily: fonts.strong, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: fonts.strong,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  code: { fontFamily: fonts.code, fontSize: 12.5, lineHeight: 19 },
} satisfies Record<string, TextStyle>

export type TextVariant = keyof typeof textVariants

/** Limits on the system font scale. Bars have lower limits, to leave room for the content. */
export const maxTextScales = { content: 2, bar: 1.5, tight: 1.3 } as const

export const outline = { borderWidth: 1, borderColor: colors.border } as const

export const glassSurface = {
  ...outline,
  backgroundColor: colors.glass,
  borderTopColor: colors.borderTop,
} as const

export const codeSurface = {
  ...outline,
  backgroundColor: colors.codeSurface,
  borderRadius: radius.control,
  overflow: 'hidden',
} as const

export const row = { flexDirection: 'row', alignItems: 'center' } as const

export const rowPadding = { paddingHorizontal: space.inset, paddingVertical: space.md } as const
export const centered = { alignItems: 'center', justifyContent: 'center' } as const

export const readableColumn = {
  width: '100%',
  maxWidth: READABLE_WIDTH,
  alignSelf: 'center',
} as const
