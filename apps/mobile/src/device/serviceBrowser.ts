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
  /** Browsing failed for another reason, and can be restarted. */
  onFailed: () => void
}

export interface ServiceBrowser {
  /** Browses for bridges. Returns a function that stops browsing. */
  browse: (listener: BrowseListener) => () => void
}
