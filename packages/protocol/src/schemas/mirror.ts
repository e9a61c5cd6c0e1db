import * as v from 'valibot'

export const SCREEN_QUALITIES = ['low', 'medium', 'high'] as const
export type ScreenQuality = (typeof SCREEN_QUALITIES)[number]

export const screenQualitySchema = v.picklist(SCREEN_QUALITIES)

export const mirrorCalls = {}

export const mirrorEvents = {}
