import { createStore, type StoreApi } from 'zustand/vanilla'

import type { Project } from './projectStore'

export type Destination =
  { screen: 'Chat' } | { screen: 'Project'; path: string } | { screen: 'BuildLog'; runId: string }

interface DeepLinkState {
  /** A deep link's destination. It is cleared once the app has navigated there. */
  destination?: Destination
  /** A build that a deep link from outside the widget asked for. The user must confirm it. */
  projectToConfirm?: Project
}

export type DeepLinkStore = StoreApi<DeepLinkState>

export const createDeepLinkStore = (): DeepLinkStore => createStore<DeepLinkState>(() => ({}))
