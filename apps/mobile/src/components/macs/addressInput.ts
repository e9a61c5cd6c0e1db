import type { InputProps } from '../ui/Input'

/** The keyboard for an address: dots at hand, and nothing corrected. */
export const ADDRESS_INPUT = {
  inputMode: 'url',
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
} satisfies InputProps
