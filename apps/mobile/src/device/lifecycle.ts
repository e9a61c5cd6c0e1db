export interface Lifecycle {
  isInForeground: () => boolean
  /** Gives back the function that stops listening. */
  onChange: (listener: (isInForeground: boolean) => void) => () => void
}
