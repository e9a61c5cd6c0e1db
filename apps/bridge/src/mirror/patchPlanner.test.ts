import { containsRect, MAX_STACKED_PATCHES, stackPatches } from '@farperch/protocol'

import { fc } from '../../../../test/support/properties'
import { fitOnStack, planPatches, toFrameBlocks } from './patchPlanner'

const SIZE = { width: 1280, height: 800 }
const dot = (x, y) => ({ x, y, width: 8, height: 8 })
const plan = (changes, stack = []) =>
  fitOnStack(planPatches(changes.map((change) => toFrameBlocks(change, SIZE, SIZE))), stack)

test('changes far apart get a patch each', () => {
  expect(plan([dot(0, 0), dot(1000, 700)])).toHaveLength(2)
})

test('patches that would share an edge become one', () => {
  expect(plan([dot(0, 0), dot(16, 0)])).toEqual([{ x: 0, y: 0, width: 32, height: 16 }])
})

test('any changes are covered by four patches at most, and the stack stays bounded', () => {
  const change = fc.tuple(fc.nat(1272), fc.nat(792)).map(([x, y]) => dot(x, y))

  fc.assert(
    fc.property(fc.array(fc.array(change), { minLength: 8 }), (frames) => {
      let stack = []
      for (const changes of frames) {
        const patches = plan(changes, stack)
        stack = stackPatches(stack, patches)

        const isCovered = (each) => patches.some((patch) => containsRect(patch, each))
        if (!changes.every(isCovered) || patches.length > 4) return false
        if (stack.length > MAX_STACKED_PATCHES) return false
      }
      return true
    }),
    { numRuns: 30 },
  )
})
