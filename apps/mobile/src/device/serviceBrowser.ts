/** One advertised service, unchecked: anything on the network can send one. */
export interface ServiceRecord {
  /** The instance name, which is unique on a network. */
  name: string
  addresses: string[]
  port: number
  txt: Record<string, string>
}

export interface BrowseListener {
  /** Called again when the record changes. */
  onFound: (record: ServiceRecord) => void
  onLost: (name: string) => void
  /** The user has not allowed the app on the local network. */
  onDenied: () => void
  /** The search broke for some other reason, and is worth starting again. */
  onFailed: () => void
}

export interface ServiceBrowser {
  /** Looks for bridges. Gives back the function that stops looking. */
  browse: (listener: BrowseListener) => () => void
}
