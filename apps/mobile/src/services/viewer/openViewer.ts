import { createViewerStore } from '../../stores/viewerStore'
import type { MacContext } from '../contexts'
import { createViewerService, readWrapsLines } from './viewerService'

export function openViewer({ connection, device: { preferences } }: MacContext) {
  const viewerStore = createViewerStore(readWrapsLines(preferences))
  const viewer = createViewerService({ connection, preferences, viewerStore })

  return { viewerStore, viewer }
}
