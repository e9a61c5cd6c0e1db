export interface Links {
  open: (url: string) => Promise<void>
  /** The system's settings page for this app. */
  openSettings: () => Promise<void>
  /** Hears the link that launched the app, and each later one. Gives back the function that stops. */
  onReceive: (listener: (url: string) => void) => () => void
}
