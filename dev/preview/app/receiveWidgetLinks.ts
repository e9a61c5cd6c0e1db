import type { previewDevice } from './previewDevice'

export function receiveWidgetLinks(_device: typeof previewDevice): void {
  return
}
