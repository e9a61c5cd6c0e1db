import { afterTest } from '../../test/support/afterTest'
import { makeTempFolder } from '../../test/support/tempFolder'
import { startDemoMacs } from './demoMacs'

/** A demo that starts meanwhile would take one of the usual ports while these Macs restart. */
const FIRST_PORT = 7631

test('starting over twice at once works both times', async () => {
  const macs = await startDemoMacs(makeTempFolder(), FIRST_PORT)
  afterTest(macs.close)

  const outcomes = await Promise.allSettled([macs.startOver(), macs.startOver()])

  expect(outcomes).toEqual([{ status: 'fulfilled' }, { status: 'fulfilled' }])
})

test('a second demo in one folder is told of the first', async () => {
  const folder = makeTempFolder()
  afterTest((await startDemoMacs(folder, FIRST_PORT)).close)

  await expect(startDemoMacs(folder, FIRST_PORT)).rejects.toThrow('is already running here')
})
