import type { Widget } from '../widget'

export const widget: Widget = {}
