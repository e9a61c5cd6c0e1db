import { containsRect, MAIN_DISPLAY, WHOLE_REGION } from '@farperch/protocol'

import { fc } from '../../../../test/support/properties'
import { placeView } from './sources'

const MAIN = { id: 1, isMain: true, bounds: { x: 0, y: 0, width: 1000, height: 800 } }
const LEFT = { id: 2, isMain: false, bounds: { x: -1000, y: 0, width: 1000, height: 800 } }
const windowAt = (x, app, title) => ({
  id: x,
  app,
  title,
  bounds: { x, y: 0, width: 100, height: 100 },
})

const place = (windows, names) =>
  placeView({ displays: [MAIN, LEFT], windows }, { kind: 'window', ...names }, WHOLE_REGION)

test.each([
  ['Simulator', 'iPhone 17'],
  ['Simulator', 'iPhone 17 – iOS 26.1'],
  ['DeviceHub', 'iPhone 17'],
])('a simulator is found as %s’s "%s", behind one with a longer name', (app, title) => {
  const windows = [windowAt(1, app, 'iPhone 17 Pro'), windowAt(2, app, title)]

  expect(place(windows, { app: 'Simulator', title: 'iPhone 17' }).bounds.x).toBe(2)
})

test('a window keeps being shown when its title changes and a dialog opens over it', () => {
  const windows = [windowAt(1, 'Tides', 'Save'), windowAt(2, 'Tides', 'Edited')]

  expect(place(windows, { id: 2, app: 'Tides', title: 'Untitled' }).bounds.x).toBe(2)
})

test('an app that was launched again is found by its name, however its accent is stored', () => {
  expect(place([windowAt(7, 'Mare\u0301e', '')], { id: 2, app: 'Marée' }).bounds.x).toBe(7)
})

test('an app is found by its file’s name, though its display name has spaces', () => {
  expect(place([windowAt(7, 'Tide Table', '')], { app: 'TideTable' }).bounds.x).toBe(7)
})

test('a window across two displays is cut to the one that has more of it', () => {
  expect(place([windowAt(-70, 'Tides', '')], { app: 'Tides' })).toMatchObject({
    display: LEFT,
    area: { x: -70, width: 70 },
  })
})

test('a window that has gone is named in the failure', () => {
  expect(() => place([], { app: 'Simulator', title: 'iPhone 17' })).toThrow('“iPhone 17” isn’t on')
})

test('any region becomes an area that is inside the display and not empty', () => {
  const share = fc.double({ min: 0, max: 1, noNaN: true })

  fc.assert(
    fc.property(fc.record({ x: share, y: share, width: share, height: share }), (region) => {
      const { area } = placeView({ displays: [MAIN], windows: [] }, MAIN_DISPLAY, region)

      expect(containsRect(MAIN.bounds, area) && area.width * area.height > 0).toBe(true)
    }),
  )
})
