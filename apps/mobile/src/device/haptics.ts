export type Haptic = 'tap' | 'attention' | 'success' | 'failure'

export type PlayHaptic = (haptic: Haptic) => void
