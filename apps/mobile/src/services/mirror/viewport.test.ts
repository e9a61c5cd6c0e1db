import { WHOLE_REGION } from '@farperch/protocol'

import { createPointerStore } from '../../stores/pointerStore'
import { createViewportStore } from '../../stores/viewportStore'
import { chooseRegion, createViewport } from './viewport'

function createUprightViewport(fit) {
  const pointerStore = createPointerStore()
  const viewport = createViewport({ viewportStore: createViewportStore(), pointerStore })
  pointerStore.subscribe(viewport.followCursor)
  viewport.setSourceSize({ width: 2000, height: 1000 })
  viewport.setStage({ width: 400, height: 600 }, fit)

  return { ...viewport, moveCursor: (x) => pointerStore.setState({ cursor: { x, y: 0.5 } }) }
}

test.each([
  ['whole', { x: 0, y: 200, width: 400, height: 200 }],
  ['fill', { x: -400, y: 0, width: 1200, height: 600 }],
])('a wide picture is centred to %s an upright stage', (fit, place) => {
  expect(createUprightViewport(fit).locatePicture()).toEqual(place)
})

test('the zoom button goes from a filled stage to the whole width', () => {
  const { toggleZoom, locatePicture } = createUprightViewport('fill')

  toggleZoom()

  expect(locatePicture().width).toBe(400)
})

test.each([
  ['stays while the cursor is near the middle', 0.55, -400],
  ['follows a cursor that nears its edge', 0.7, -520],
  ['stops at the picture’s edge', 1, -800],
])('a zoomed view %s', (_name, cursorX, pictureX) => {
  const { moveCursor, locatePicture } = createUprightViewport('fill')

  moveCursor(cursorX)

  expect(locatePicture().x).toBeCloseTo(pictureX)
})

test('a pinch keeps what is between the fingers in place', () => {
  const { zoomBy, toPlace } = createUprightViewport('whole')

  zoomBy(4, { x: 100, y: 300 })

  expect(toPlace({ x: 100, y: 300 })).toEqual({ x: 0.25, y: 0.5 })
})

describe('the region to ask for', () => {
  const VIEW = { x: 0.4, y: 0.4, width: 0.2, height: 0.2 }
  const zoomed = chooseRegion(VIEW, WHOLE_REGION)

  test('is the view and a margin once zoomed in', () => {
    expect(zoomed).toMatchObject({ x: expect.closeTo(0.38), width: expect.closeTo(0.24) })
  })

  test('stays through a small pan', () => {
    expect(chooseRegion({ ...VIEW, x: 0.41 }, zoomed)).toBe(zoomed)
  })

  test('is everything again once zoomed out', () => {
    expect(chooseRegion(WHOLE_REGION, zoomed)).toEqual(WHOLE_REGION)
  })
})
