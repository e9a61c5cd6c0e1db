import { dragScript, pinchScript, tapScript } from '../../dev/preview/touchScripts'
import { until } from '../support/until'
import { openPairedPreview, PHONE, TABLET } from './preview'
import { changeOnMac, openScreenTab } from './screenTab'

test('one finger moves the cursor', async () => {
  const { touch } = await openScreenTab()

  const cursor = await changeOnMac(
    (mac) => mac.cursor,
    () => touch(dragScript(1, 120, 0)),
  )

  expect(cursor.x).toBeGreaterThan(320)
})

test('a tap clicks, which moves the editor’s caret', async () => {
  const { touch } = await openScreenTab()

  const caret = await changeOnMac(
    (mac) => mac.caret,
    () => touch(tapScript(1)),
  )

  expect(caret).toBeGreaterThan(0)
})

test('a double tap selects a line', async () => {
  const { doubleTap } = await openScreenTab()

  const selectedLength = await changeOnMac((mac) => mac.selectedLength, doubleTap)

  expect(selectedLength).toBeGreaterThan(0)
})

test('a two-finger tap opens the menu at the cursor', async () => {
  const { touch } = await openScreenTab()

  const menuAt = await changeOnMac(
    (mac) => mac.menuAt,
    () => touch(tapScript(2)),
  )

  expect(menuAt).toEqual({ x: 320, y: 400 })
})

test('a held finger drags the window', async () => {
  const { touch, untilHeld } = await openScreenTab()

  const left = await changeOnMac(
    (mac) => mac.window.x,
    () => touch(dragScript(1, 120, 0), untilHeld),
  )

  expect(left).toBeGreaterThan(48)
})

test('two fingers scroll the window', async () => {
  const { touch } = await openScreenTab()

  const scrolled = await changeOnMac(
    (mac) => mac.scrolled,
    () => touch(dragScript(2, 0, -60)),
  )

  expect(scrolled).toBeGreaterThan(0)
})

test('the picture follows a scroll', async () => {
  const { touch, readFrame } = await openScreenTab()
  const before = await readFrame()

  await touch(dragScript(2, 0, -60))

  await expect(until(async () => (await readFrame()) !== before)).resolves.toBe(true)
})

test('a pinch zooms the picture', async () => {
  const { touch, boxOf } = await openScreenTab()

  await touch(pinchScript(60, 240))

  expect((await boxOf('screen-picture')).width).toBeGreaterThan(3 * PHONE.width)
})

test('three fingers to the left go to the next desktop', async () => {
  const { touch } = await openScreenTab()

  const space = await changeOnMac(
    (mac) => mac.space,
    () => touch(dragScript(3, -120, 0)),
  )

  expect(space).toBe('terminal')
})

test('the keyboard types, deletes and returns on the Mac', async () => {
  const { page, tap } = await openScreenTab()
  await tap('Next desktop')
  await tap('Keyboard')

  const enteredLines = await changeOnMac(
    (mac) => mac.terminalLines.slice(0, -1),
    async () => {
      await page.keyboard.type('echo “潮”!')
      await page.keyboard.press('Backspace')
      await page.keyboard.press('Enter')
    },
  )

  expect(enteredLines).toEqual(['echo "潮"'])
})

test('upright, the picture fills the room', async () => {
  const { boxOf } = await openScreenTab()

  expect((await boxOf('screen-picture')).height).toBeCloseTo(
    (await boxOf('screen-stage')).height,
    0,
  )
})

test('in the simulator’s window, a tap presses the button under the finger', async () => {
  const { pickWindow, touch } = await openScreenTab()
  await pickWindow('iPhone 17')

  const isAsking = await changeOnMac(
    (mac) => mac.isAskingForLocation,
    () => touch([[{ x: 60, y: 60 }]]),
  )

  expect(isAsking).toBe(false)
})

test('in the simulator’s window, a drag moves the list', async () => {
  const { pickWindow, touch } = await openScreenTab()
  await pickWindow('iPhone 17')

  const scrolled = await changeOnMac(
    (mac) => mac.tidesScrolled,
    () => touch(dragScript(1, 0, -120)),
  )

  expect(scrolled).toBeGreaterThan(0)
})

test('two taps go from a finished Run to a draft with the app’s picture', async () => {
  const { tap, control } = await openPairedPreview()
  await tap('Projects', 'tab')
  await tap(/^Logbook/)
  await control('Scheme: Logbook').waitFor()
  await tap('Run')
  await control('Open the app').waitFor({ timeout: 60_000 })

  await tap('Open the app')
  await tap('Show the agent')

  await expect(control(/^Remove image/).waitFor()).resolves.toBeUndefined()
}, 120_000)

test('on a tablet the picture takes the whole width', async () => {
  const { boxOf } = await openScreenTab(TABLET)

  expect((await boxOf('screen-picture')).width).toBeCloseTo(TABLET.width, 0)
})
