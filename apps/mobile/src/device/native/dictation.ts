import type { Dictation } from '../dictation'

export const dictation: Dictation = {}
