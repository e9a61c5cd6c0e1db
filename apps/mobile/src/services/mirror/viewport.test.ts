import { placePicture } from './viewport'

const UPRIGHT = { stage: { width: 400, height: 600 }, aspectRatio: 2, fit: 'width' }
const SIDEWAYS = { stage: { width: 900, height: 400 }, aspectRatio: 2, fit: 'whole' }
const AT_REST = { cursor: { x: 0.5, y: 0.5 }, zoom: 1 }

test('upright, the picture spans the top', () => {
  expect(placePicture(UPRIGHT, AT_REST)).toMatchObject({ x: 0, y: 0, width: 400, height: 200 })
})

test('in full screen, the whole picture is centred', () => {
  expect(placePicture(SIDEWAYS, AT_REST)).toMatchObject({ x: 50, y: 0, width: 800, height: 400 })
})

test('a zoomed view keeps the cursor in its middle', () => {
  const { cursor } = placePicture(UPRIGHT, { cursor: { x: 0.25, y: 0.6 }, zoom: 5 })

  expect(cursor).toEqual({ x: 200, y: 300 })
})

test('a zoomed view stops at the picture’s edge, and the cursor goes on', () => {
  const { cursor } = placePicture(UPRIGHT, { cursor: { x: 1, y: 1 }, zoom: 5 })

  expect(cursor).toEqual({ x: 400, y: 600 })
})
