import { hasCode } from '@farperch/protocol'
import { QueryClient, type QueryKey } from '@tanstack/react-query'

import type { Device } from '../../device/device'
import type { OnClose } from '../common/cleanups'
import type { Connection } from './connection'

/** File contents and search results are large, so unused queries leave the cache quickly. */
const CACHE_TIME_MS = 60_000

interface Dependencies {
  connection: Connection
  lifecycle: Device['lifecycle']
  onClose: OnClose
}

export type Queries = ReturnType<typeof createQueries>

/** A query with this key is fetched again whenever the project's files may have changed. */
export const projectKey = (projectPath: string, ...rest: unknown[]) => [
  'project',
  projectPath,
  ...rest,
]

/** One Mac's query cache, and the only code that invalidates it. */
export function createQueries({ connection, lifecycle, onClose }: Dependencies) {
  const client = new QueryClient({
    defaultOptions: {
      // The connection does its own retrying, and knows better than the library if it is online.
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
        gcTime: CACHE_TIME_MS,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  })

  /** Resolves once the active queries have refetched. It never rejects. */
  async function invalidate(queryKey?: QueryKey): Promise<void> {
    // Without the cancel, a first fetch that began before the change would count as fresh.
    await client.cancelQueries({ queryKey })
    await client.invalidateQueries({ queryKey })
  }

  connection.onConnect(() => void invalidate())
  const stopWatchingLifecycle = lifecycle.onChange((isInForeground) => {
    if (isInForeground && connection.isConnected()) void invalidate()
  })
  onClose(stopWatchingLifecycle)
  onClose(() => client.clear())

  return { client, invalidateProject: (projectPath: string) => invalidate(projectKey(projectPath)) }
}

/** Cached data stays visible while offline, but not after any other error, such as `not_found`. */
export function shownData<Data>({
  data,
  error,
}: {
  data?: Data
  error: unknown
}): Data | undefined {
  return !error || hasCode(error, 'offline') ? data : undefined
}
