import { widgetLinks } from '../widgetLinks'
import type { previewDevice } from './previewDevice'

export function receiveWidgetLinks(device: typeof previewDevice): void {
  widgetLinks.addEventListener('message', ({ data }) => device.links.deliver(String(data)))
}
