import { type TurboModule, TurboModuleRegistry } from 'react-native'

import type { Widget } from '../widget'

/** ios/Farperch/WidgetModule.swift. Android has no widget, and no such module. */
interface WidgetModule extends TurboModule {
  show: (snapshotJson: string) => void
  clear: () => void
}

const findModule = () => TurboModuleRegistry.get<WidgetModule>('WidgetModule')

export const widget: Widget = {
  show: (snapshot) => findModule()?.show(JSON.stringify(snapshot)),
  clear: () => findModule()?.clear(),
}
