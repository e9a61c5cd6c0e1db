import { trigger } from 'react-native-haptic-feedback'

import type { PlayHaptic } from '../haptics'

const PATTERNS = {
  tap: 'impactLight',
  attention: 'notificationWarning',
  success: 'notificationSuccess',
  failure: 'notificationError',
} as const

export const playHaptic: PlayHaptic = (haptic) => trigger(PATTERNS[haptic])
