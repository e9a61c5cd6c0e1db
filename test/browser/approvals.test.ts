import { REACTION_MS } from '@farperch/mobile/src/theme'

import { findControlFaults } from './controlFaults'
import { openPairedPreview, PHONE_ON_ITS_SIDE, SMALL_PHONE } from './preview'

/** A small iPhone's keyboard, less the tab bar that it covers. */
const KEYBOARD_HEIGHT = 253 - 50

test('on a phone on its side, an approval shows its first change and its buttons', async () => {
  const { send, control, text } = await openPairedPreview(PHONE_ON_ITS_SIDE)
  await send('refactor')

  const allow = await control('Allow once').boundingBox()
  const change = await text('tides = decoded.sorted()').boundingBox()
  const field = await control('Message', 'textbox').boundingBox()

  expect(allow.y).toBeGreaterThan(0)
  expect(allow.y + allow.height).toBeLessThan(field.y)
  expect(change.y + change.height).toBeLessThan(allow.y)
})

test('an approval with no room to be read can be allowed only once it is opened', async () => {
  const { page, send, tap, read, control } = await openPairedPreview(SMALL_PHONE)
  await send('run')
  await read('Run a command')
  await control('Message', 'textbox').fill('one\ntwo\nthree\nfour')

  await page.setViewportSize({ ...SMALL_PHONE, height: SMALL_PHONE.height - KEYBOARD_HEIGHT })
  await control('Allow once').waitFor({ state: 'detached' })
  await tap('Open the request: Run a command')
  await control('Allow once').waitFor()

  expect(await read(/^git status/)).toBe('git status --short --branch')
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
  await read('piece of work.')

  await tap(/^Thought, read/)
  await tap('Read TideTable.swift')
  await tap('Open Sources/TideTable.swift')

  expect(await read(/^Tap a line/)).toMatch(/^Tap a line to select/)
})

test('an approved plan moves the chat from Plan to the mode that the agent chose', async () => {
  const { send, tap, read, control } = await openPairedPreview()
  await tap(/^Chat options/)
  await tap('Model, mode and more')
  await tap(/^Mode:/)
  await tap('Plan', 'radio')
  await control('Mode: Plan').waitFor()
  await tap('Close')
  await send('Tidy up')

  await tap('Approve')
  await read('Edit 1 file')
  await tap('Message', 'textbox')

  expect(await control(/^Chat options/).textContent()).toMatch(/Ask first$/)
})

test('a double tap on Allow once answers only the first of two requests', async () => {
  const { page, send, read, tap } = await openPairedPreview()
  await send('access')
  await read('1 of 2')
  const allow = page.getByRole('button', { name: 'Allow once' })
  await page.waitForTimeout(REACTION_MS)

  // With the clock stopped, the taps are a double tap however slow the machine is.
  await page.clock.setFixedTime(Date.now())
  await allow.tap()
  await read('Delete tides.csv')
  await allow.tap()
  await page.clock.setFixedTime(Date.now() + REACTION_MS)
  await tap('Deny')

  expect(await read(/^Denied:/)).toBe('Denied: Delete tides.csv')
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
