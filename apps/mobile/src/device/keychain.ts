export interface Keychain {
  read: (name: string) => Promise<string | undefined>
  write: (name: string, secret: string) => Promise<void>
  remove: (name: string) => Promise<void>
}
