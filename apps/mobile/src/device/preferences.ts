/** For small settings only. */
export interface Preferences {
  read: (name: string) => string | undefined
  write: (name: string, value: string) => void
}
