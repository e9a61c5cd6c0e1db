import * as v from 'valibot'

import { emptySchema } from './common'

export const SCREEN_QUALITIES = ['low', 'medium', 'high'] as const
export type ScreenQuality = (typeof SCREEN_QUALITIES)[number]

export const SCREEN_PERMISSIONS = ['screenRecording', 'accessibility'] as const
export type ScreenPermission = (typeof SCREEN_PERMISSIONS)[number]

/** The macOS permissions that the screen needs, as System Settings names them. */
export const SCREEN_PERMISSION_NAMES: Record<ScreenPermission, string> = {
  screenRecording: 'Screen Recording',
  accessibility: 'Accessibility',
}

export const GRANT_PERMISSIONS_SENTENCE =
  'Grant Screen Recording / Accessibility to the bridge on your Mac'

export const MODIFIERS = ['command', 'option', 'control', 'shift'] as const
export type Modifier = (typeof MODIFIERS)[number]

export const ARROW_KEYS = ['left', 'up', 'down', 'right'] as const
export const FUNCTION_KEYS = ([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12] as const).map(
  (number) => `f${number}` as const,
)
const EDITING_KEYS = ['escape', 'tab', 'return', 'delete', 'space'] as const
const PAGING_KEYS = ['home', 'end', 'pageUp', 'pageDown'] as const
const NAMED_KEYS = [...EDITING_KEYS, ...ARROW_KEYS, ...PAGING_KEYS, ...FUNCTION_KEYS]
export type NamedKey = (typeof NAMED_KEYS)[number]

/** A key without a name is identified by the character that it types without Shift. */
export const CHARACTER_KEY = /^[a-z0-9`\-=[\]\\;',./]$/

export const MAX_INPUT_EVENTS = 64
export const MAX_INPUT_TEXT_LENGTH = 200
const MAX_SCROLL_SCREENS = 100

// eslint-disable-next-line no-control-regex -- these are the characters to refuse
const NO_CONTROL_CHARACTERS = /^[^\x00-\x1f\x7f]+$/

export const screenQualitySchema = v.picklist(SCREEN_QUALITIES)

const between = (least: number, most: number) =>
  v.pipe(v.number(), v.minValue(least), v.maxValue(most))

const wholeNumberSchema = v.pipe(v.number(), v.integer(), v.minValue(0))
const lengthSchema = v.pipe(wholeNumberSchema, v.minValue(1))
const sizeEntries = { width: lengthSchema, height: lengthSchema }

/** Fractions of the source's width and height, so that they work at any resolution. */
const screenPointSchema = v.object({ x: between(0, 1), y: between(0, 1) })
const regionSchema = v.object({
  ...screenPointSchema.entries,
  width: between(0, 1),
  height: between(0, 1),
})
const scrollDistanceSchema = between(-MAX_SCROLL_SCREENS, MAX_SCROLL_SCREENS)

const keySchema = v.union(
  [v.picklist(NAMED_KEYS), v.pipe(v.string(), v.regex(CHARACTER_KEY, 'Unknown key'))],
  'Unknown key',
)

const modifiersSchema = v.array(v.picklist(MODIFIERS))

/** Where a finger touched, and in which frame. */
const touchSchema = v.object({ ...screenPointSchema.entries, frameId: wholeNumberSchema })

const buttonInputSchema = v.object({
  // `secondClick` makes a double click of the `click` before it.
  kind: v.picklist(['click', 'secondClick', 'rightClick', 'press']),
  modifiers: v.optional(modifiersSchema),
  touch: v.optional(touchSchema),
})

const macInputSchema = v.variant('kind', [
  v.object({ kind: v.literal('move'), ...screenPointSchema.entries }),
  // How far the content moves, in screens. A positive `dy` moves it down.
  v.object({ kind: v.literal('scroll'), dx: scrollDistanceSchema, dy: scrollDistanceSchema }),
  buttonInputSchema,
  v.object({ kind: v.literal('release') }),
  // The modifiers go down and up with the key, so none can be left held.
  v.object({ kind: v.literal('key'), key: keySchema, modifiers: modifiersSchema }),
  v.object({
    kind: v.literal('text'),
    text: v.pipe(
      v.string(),
      v.maxLength(MAX_INPUT_TEXT_LENGTH),
      v.regex(NO_CONTROL_CHARACTERS, 'Text cannot be empty or hold control characters'),
    ),
  }),
])

const screenSourceSchema = v.variant('kind', [
  // Without an `id`, this is the main display.
  v.object({ kind: v.literal('display'), id: v.optional(wholeNumberSchema) }),
  // `app` and `title` find a window whose `id` is unknown, or changed when its app relaunched.
  v.object({
    kind: v.literal('window'),
    app: v.string(),
    title: v.optional(v.string()),
    id: v.optional(wholeNumberSchema),
  }),
])

/** Defaults to the whole of the main display. */
const screenViewSchema = v.object({
  source: v.optional(screenSourceSchema),
  region: v.optional(regionSchema),
})

const screenImageSchema = v.object({
  /** Base64, left to the image decoder to validate: a regex on every frame would slow the phone. */
  jpeg: v.string(),
  ...sizeEntries,
})

/** `x` and `y` are in the pixels of the whole frame that the patch covers. */
const screenPatchSchema = v.object({
  ...screenImageSchema.entries,
  x: wholeNumberSchema,
  y: wholeNumberSchema,
})

const wholeFrameSchema = v.object({
  id: wholeNumberSchema,
  ...screenImageSchema.entries,
  region: regionSchema,
  /** In the Mac's points. */
  sourceSize: v.object(sizeEntries),
})

const screenFrameSchema = v.union([
  v.object({ id: wholeNumberSchema, patches: v.array(screenPatchSchema) }),
  wholeFrameSchema,
])

const screenSourcesSchema = v.object({
  displays: v.array(v.object({ id: wholeNumberSchema, name: v.string(), isMain: v.boolean() })),
  /** Front to back. */
  windows: v.array(v.object({ id: wholeNumberSchema, app: v.string(), title: v.string() })),
})

export const mirrorCalls = {
  // Calling this again while watching changes the quality and the view.
  'screen.start': {
    params: v.object({ quality: screenQualitySchema, ...screenViewSchema.entries }),
    result: v.object({ missingPermissions: v.array(v.picklist(SCREEN_PERMISSIONS)) }),
  },
  // Requests one frame event. It returns after that event, or when watching stops.
  'screen.frame': {
    params: v.object({ after: v.optional(wholeNumberSchema) }),
    result: emptySchema,
  },
  'screen.sources': { params: emptySchema, result: screenSourcesSchema },
  'screen.snapshot': { params: screenViewSchema, result: screenImageSchema },
  'screen.stop': { params: emptySchema, result: emptySchema },
  'input.event': {
    params: v.object({ events: v.pipe(v.array(macInputSchema), v.maxLength(MAX_INPUT_EVENTS)) }),
    result: emptySchema,
  },
}

export const mirrorEvents = {
  'screen.frame': screenFrameSchema,
  // Frames do not include the cursor, so its position is sent separately.
  'screen.cursor': screenPointSchema,
}

export type ScreenPoint = v.InferOutput<typeof screenPointSchema>
export type MacInput = v.InferOutput<typeof macInputSchema>
export type ScreenFrame = v.InferOutput<typeof screenFrameSchema>
export type WholeFrame = v.InferOutput<typeof wholeFrameSchema>
export type ScreenImage = v.InferOutput<typeof screenImageSchema>
export type ScreenPatch = v.InferOutput<typeof screenPatchSchema>
export type ScreenSource = v.InferOutput<typeof screenSourceSchema>
export type ScreenSources = v.InferOutput<typeof screenSourcesSchema>
export type ScreenView = v.InferOutput<typeof screenViewSchema>
export type ScreenTouch = v.InferOutput<typeof touchSchema>
export type ButtonInput = v.InferOutput<typeof buttonInputSchema>

export const MAIN_DISPLAY: ScreenSource = { kind: 'display' }
