import { afterTest } from '../../test/support/afterTest'
import { makeTempFolder } from '../../test/support/tempFolder'
import { startDemoMacs } from './demoMacs'

test('starting over twice at once works both times', async () => {
  const macs = await startDemoMacs(makeTempFolder())
  afterTest(macs.close)

  const outcomes = await Promise.allSettled([macs.startOver(), macs.startOver()])

  expect(outcomes).toEqual([{ status: 'fulfilled' }, { status: 'fulfilled' }])
})

test('a second demo in one folder is told of the first', async () => {
  const folder = makeTempFolder()
  afterTest((await startDemoMacs(folder)).close)

  await expect(startDemoMacs(folder)).rejects.toThrow('is already running here')
})
