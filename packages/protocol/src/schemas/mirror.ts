import * as v from 'valibot'

import { emptySchema } from './common'

export const SCREEN_QUALITIES = ['low', 'medium', 'high'] as const
export type ScreenQuality = (typeof SCREEN_QUALITIES)[number]

export const SCREEN_PERMISSIONS = ['screenRecording', 'accessibility'] as const
export type ScreenPermission = (typeof SCREEN_PERMISSIONS)[number]

/** As System Settings names them. */
export const SCREEN_PERMISSION_NAMES: Record<ScreenPermission, string> = {
  screenRecording: 'Screen Recording',
  accessibility: 'Accessibility',
}

export const GRANT_PERMISSIONS_SENTENCE =
  'Grant Screen Recording / Accessibility to the bridge on your Mac'

export const MODIFIERS = ['command', 'option', 'control', 'shift'] as const
export type Modifier = (typeof MODIFIERS)[number]

export const ARROW_KEYS = ['left', 'up', 'down', 'right'] as const
const NAMED_KEYS = ['escape', 'tab', 'return', 'delete', 'space', ...ARROW_KEYS] as const
export type NamedKey = (typeof NAMED_KEYS)[number]

/** Every other key is named by what it types without Shift. */
export const CHARACTER_KEY = /^[a-z0-9`\-=[\]\\;',./]$/

export const MAX_INPUT_EVENTS = 64
export const MAX_INPUT_TEXT_LENGTH = 200
const MAX_SCROLL_SCREENS = 100

// eslint-disable-next-line no-control-regex -- these are the characters to refuse
const NO_CONTROL_CHARACTERS = /^[^\x00-\x1f\x7f]+$/

export const screenQualitySchema = v.picklist(SCREEN_QUALITIES)

const between = (least: number, most: number) =>
  v.pipe(v.number(), v.minValue(least), v.maxValue(most))

/** Fractions of the screen's width and height, so that they hold at any resolution. */
const screenPointSchema = v.object({ x: between(0, 1), y: between(0, 1) })
const scrollDistanceSchema = between(-MAX_SCROLL_SCREENS, MAX_SCROLL_SCREENS)

const keySchema = v.union(
  [v.picklist(NAMED_KEYS), v.pipe(v.string(), v.regex(CHARACTER_KEY, 'Unknown key'))],
  'Unknown key',
)

const macInputSchema = v.variant('kind', [
  v.object({ kind: v.literal('move'), ...screenPointSchema.entries }),
  // How far the content moves, in screens. A positive `dy` moves it down.
  v.object({ kind: v.literal('scroll'), dx: scrollDistanceSchema, dy: scrollDistanceSchema }),
  // `secondClick` makes a double click of the `click` before it.
  v.object({ kind: v.picklist(['click', 'secondClick', 'rightClick', 'press', 'release']) }),
  // The modifiers go down and up with the key, so none can be left held.
  v.object({ kind: v.literal('key'), key: keySchema, modifiers: v.array(v.picklist(MODIFIERS)) }),
  v.object({
    kind: v.literal('text'),
    text: v.pipe(
      v.string(),
      v.maxLength(MAX_INPUT_TEXT_LENGTH),
      v.regex(NO_CONTROL_CHARACTERS, 'Text cannot be empty or hold control characters'),
    ),
  }),
])

const pixelCountSchema = v.pipe(v.number(), v.integer(), v.minValue(1))

const screenFrameSchema = v.object({
  /** Base64. Left to the image decoder to check, as a pattern over every frame would slow the phone. */
  jpeg: v.string(),
  width: pixelCountSchema,
  height: pixelCountSchema,
})

export const mirrorCalls = {
  // Again while watching, it changes the quality.
  'screen.start': {
    params: v.object({ quality: screenQualitySchema }),
    result: v.object({ missingPermissions: v.array(v.picklist(SCREEN_PERMISSIONS)) }),
  },
  // Asks for one frame event. It is answered after that event, or when the watching stops.
  'screen.frame': { params: emptySchema, result: emptySchema },
  'screen.stop': { params: emptySchema, result: emptySchema },
  'input.event': {
    params: v.object({ events: v.pipe(v.array(macInputSchema), v.maxLength(MAX_INPUT_EVENTS)) }),
    result: emptySchema,
  },
}

export const mirrorEvents = {
  'screen.frame': screenFrameSchema,
  // The cursor is not in the picture.
  'screen.cursor': screenPointSchema,
}

export type ScreenPoint = v.InferOutput<typeof screenPointSchema>
export type MacInput = v.InferOutput<typeof macInputSchema>
export type ScreenFrame = v.InferOutput<typeof screenFrameSchema>
