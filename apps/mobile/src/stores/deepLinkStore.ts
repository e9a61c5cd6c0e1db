import { createStore, type StoreApi } from 'zustand/vanilla'

import type { Project } from './projectStore'

export type Destination =
  { screen: 'Chat' } | { screen: 'Project'; path: string } | { screen: 'BuildLog'; runId: string }

interface DeepLinkState {
  /** Where a link leads, until the screens have gone there. */
  destination?: Destination
  /** What a link that is not the widget's own would build. */
  projectToConfirm?: Project
}

export type DeepLinkStore = StoreApi<DeepLinkState>

export const createDeepLinkStore = (): DeepLinkStore => createStore<DeepLinkState>(() => ({}))
