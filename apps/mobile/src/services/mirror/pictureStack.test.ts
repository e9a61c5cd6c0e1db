import { WHOLE_REGION } from '@farperch/protocol'

import { createMirrorStore } from '../../stores/mirrorStore'
import { createPictureStack } from './pictureStack'

const HALF = { ...WHOLE_REGION, width: 0.5 }
const whole = (jpeg, region = WHOLE_REGION) => ({ jpeg, region })
const patch = (jpeg, x = 0) => ({ jpeg, x, y: 0, width: 16, height: 16 })

function stackFrames(...frames) {
  const store = createMirrorStore('medium')
  const stack = createPictureStack(store)
  frames.forEach((frame, index) => stack.add({ id: index + 1, ...frame }))

  const layers = store.getState().pictures.flatMap((picture) => [picture, ...picture.patches])
  return { ...stack, store, layers, shown: layers.map(({ jpeg }) => jpeg) }
}

test('a whole frame stays under the next, and goes with the one after', () => {
  expect(stackFrames(whole('a'), whole('b'), whole('c')).shown).toEqual(['b', 'c'])
})

test('a patch stays under the one that hides it, and goes with the frame after', () => {
  const frames = ['a', 'b', 'c'].map((jpeg) => ({ patches: [patch(jpeg)] }))

  expect(stackFrames(whole('base'), ...frames).shown).toEqual(['base', 'b', 'c'])
})

test('the last picture of everything stays under zoomed ones', () => {
  const zoomed = ['a', 'b', 'c'].map((jpeg) => whole(jpeg, HALF))

  expect(stackFrames(whole('all'), ...zoomed).shown).toEqual(['all', 'b', 'c'])
})

test('a frame is drawn only once all its patches are', () => {
  const { layers, markDrawn, store } = stackFrames(whole('base'), {
    patches: [patch('a'), patch('b', 32)],
  })

  const drawnIds = layers.slice(1).map(({ key }) => {
    markDrawn(key)
    return store.getState().drawnFrameId
  })

  expect(drawnIds).toEqual([0, 2])
})
