import { hasCode } from '@farperch/protocol'
import { QueryClient, type QueryKey } from '@tanstack/react-query'

import type { Device } from '../../device/device'
import type { OnClose } from '../common/cleanups'
import type { Connection } from './connection'

/** File texts and search results are large, so an answer that no screen shows is soon dropped. */
const UNUSED_ANSWER_LIFE_MS = 60_000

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

/** One Mac's query cache, and the only code that decides when its answers are stale. */
export function createQueries({ connection, lifecycle, onClose }: Dependencies) {
  const client = new QueryClient({
    defaultOptions: {
      // The connection does its own retrying, and knows better than the library if it is online.
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
        gcTime: UNUSED_ANSWER_LIFE_MS,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  })

  /** Resolves once the queries on screen have their new answers. It never rejects. */
  async function invalidate(queryKey?: QueryKey): Promise<void> {
    // Invalidating alone would let a first fetch, begun before the change, stand as fresh.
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

/** A query's last answer outlasts a lost connection, but not a refusal such as "not found". */
export function shownData<Data>({
  data,
  error,
}: {
  data?: Data
  error: unknown
}): Data | undefined {
  return !error || hasCode(error, 'offline') ? data : undefined
}
