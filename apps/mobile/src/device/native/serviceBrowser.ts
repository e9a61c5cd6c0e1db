import type { ServiceBrowser } from '../serviceBrowser'

export const serviceBrowser: ServiceBrowser = {}
