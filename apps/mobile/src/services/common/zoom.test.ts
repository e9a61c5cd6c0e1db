import { FITTED, panBy, zoomAround } from './zoom'

const SQUARE_IN_TALL_FRAME = { width: 400, height: 800, aspectRatio: 1 }

test('zooming at the left edge keeps that edge in place', () => {
  const zoom = zoomAround(FITTED, 2, { x: 0, y: 400 }, SQUARE_IN_TALL_FRAME)

  expect(zoom).toEqual({ x: 200, y: 0, scale: 2 })
})

test('a drag stops where the picture’s edge meets the frame’s', () => {
  const zoom = panBy({ ...FITTED, scale: 3 }, { x: 9000, y: 9000 }, SQUARE_IN_TALL_FRAME)

  expect(zoom).toEqual({ x: 400, y: 200, scale: 3 })
})

test('a pinch never makes the picture smaller than fitted', () => {
  const zoom = zoomAround({ x: 90, y: 90, scale: 3 }, 0.1, { x: 200, y: 400 }, SQUARE_IN_TALL_FRAME)

  expect(zoom).toEqual(FITTED)
})
