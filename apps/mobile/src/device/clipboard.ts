export interface Clipboard {
  read: () => Promise<string>
  write: (text: string) => void
}
