import { createContext, use } from 'react'

import type { App } from '../../services/createApp'

export const AppServices = createContext<App | undefined>(undefined)

export function useApp(): App {
  const app = use(AppServices)
  if (!app) throw new Error('useApp was called before the app had started')

  return app
}
