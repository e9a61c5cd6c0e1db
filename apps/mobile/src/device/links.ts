export interface Links {
  open: (url: string) => Promise<void>
  /** The system's settings page for this app. */
  openSettings: () => Promise<void>
}
