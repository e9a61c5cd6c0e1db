/** The app's own folder. Paths are relative to it, because it moves at each update. */
export interface Files {
  /** Deletes a file, or a folder and all that is in it. One that is not there is no error. */
  remove: (path: string) => Promise<void>
}
