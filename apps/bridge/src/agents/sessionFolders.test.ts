import { readdirSync } from 'node:fs'
import { join } from 'node:path'

import { afterTest } from '../../../../test/support/afterTest'
import { makeTempFolder } from '../../../../test/support/tempFolder'
import { until } from '../../../../test/support/until'
import { openSessionFolders } from './sessionFolders'

const DAY_MS = 24 * 60 * 60 * 1000

test('images are deleted after 30 days, though the bridge never restarts', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] })
  afterTest(jest.useRealTimers)
  const dataFolder = makeTempFolder({ 'sessions/one/photo.jpg': '' })
  afterTest((await openSessionFolders(dataFolder)).close)

  jest.advanceTimersByTime(31 * DAY_MS)

  await expect(until(() => readdirSync(join(dataFolder, 'sessions')).length === 0)).resolves.toBe(
    true,
  )
})
