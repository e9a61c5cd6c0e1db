import { findControlFaults } from './controlFaults'
import { openPairedPreview, SMALL_PHONE } from './preview'

/** A small iPhone's keyboard, less the tab bar that it covers. */
const KEYBOARD_HEIGHT = 253 - 50

test.each([
  [
    'on a small phone with its keyboard up',
    { ...SMALL_PHONE, height: SMALL_PHONE.height - KEYBOARD_HEIGHT },
  ],
  ['on a phone on its side', { width: 844, height: 390 }],
])('a long approval keeps its buttons in view %s', async (_name, { width, height }) => {
  const { page, send, read, control } = await openPairedPreview(SMALL_PHONE)
  await send('big')
  await read('Edit 3 files')

  await page.setViewportSize({ width, height })

  const allow = await control('Allow once').boundingBox()
  const field = await control('Message', 'textbox').boundingBox()
  expect(allow.y).toBeGreaterThan(0)
  expect(allow.y + allow.height).toBeLessThanOrEqual(Math.min(field.y, height))
})

test('the last line of a 5,000-line file can be read before it is allowed', async () => {
  const { page, send, tap, read, text } = await openPairedPreview()
  await send('big')
  await tap('Open the whole diff')
  await text(/^1,North Quay/).hover()

  // The list learns its height as its rows are drawn.
  while (!(await text(/^5000,/).isVisible())) await page.mouse.wheel(0, 200_000)

  expect(await read(/^5000,/)).toBe('5000,North Quay,4.2')
})

test('a file that a step names opens in the viewer', async () => {
  const { send, tap, read } = await openPairedPreview()
  await send('explain TideTable.swift')
  await read('I can show.')

  await tap(/^Thought, read/)
  await tap('Read TideTable.swift')
  await tap('Open Sources/TideTable.swift')

  expect(await read(/^Tap a line/)).toMatch(/^Tap a line to select/)
})

test('a double tap on Allow once answers only the first of two requests', async () => {
  const { page, send, read, tap, control, text } = await openPairedPreview()
  await send('access')
  await read('1 of 2')
  const { x, y, width, height } = await control('Allow once').boundingBox()

  await tap('Allow once')
  await page.waitForTimeout(100)
  await page.touchscreen.tap(x + width / 2, y + height / 2)
  await control(/^Ran curl/).waitFor()

  expect(await text('Needs your approval').isVisible()).toBe(true)
})

test('the controls of steps and their screens have a role, a label and a 44 pt target', async () => {
  const { page, send, tap, read } = await openPairedPreview(SMALL_PHONE)
  const faults = []

  await send('steps')
  await tap('Read it full screen')
  faults.push(...(await findControlFaults(page)))
  await tap('Allow once')
  await read('Tap the step')
  await tap('Failed: swift test')
  faults.push(...(await findControlFaults(page)))
  await tap(/^Open the output/)
  faults.push(...(await findControlFaults(page)))

  expect(faults).toEqual([])
})
