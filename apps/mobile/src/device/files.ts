/** The app's own folder. Paths are relative to it, because it moves at each update. */
export interface Files {
  /** Returns a URI for an `Image`. */
  uriOf: (path: string) => string
  readAsBase64: (path: string, offset: number, length: number) => Promise<string>
  /** Creates the parent folder if needed. Returns the file's size in bytes. */
  writeBase64: (path: string, base64: string) => Promise<number>
  /** Creates the destination's folder if needed. */
  copy: (from: string, to: string) => Promise<void>
  /** Deletes a file, or a folder recursively. A missing path is not an error. */
  remove: (path: string) => Promise<void>
}
