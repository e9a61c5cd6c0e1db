/** The app's own folder. Paths are relative to it, because it moves at each update. */
export interface Files {
  /** What an `Image` can show. */
  uriOf: (path: string) => string
  readAsBase64: (path: string, offset: number, length: number) => Promise<string>
  /** Makes the file's folder if it must. Gives the file's size in bytes. */
  writeBase64: (path: string, base64: string) => Promise<number>
  /** Makes the new folder if it must. */
  copy: (from: string, to: string) => Promise<void>
  /** Deletes a file, or a folder and all that is in it. One that is not there is no error. */
  remove: (path: string) => Promise<void>
}
