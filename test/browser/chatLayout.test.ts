import { REACTION_MS } from '@farperch/mobile/src/theme'

import { openPairedPreview, PHONE, PHONE_ON_ITS_SIDE } from './preview'

const SMALL_PHONE_ON_ITS_SIDE = { width: 568, height: 320, top: 0, bottom: 0 }
const DOUBLE_TAP_GAP_MS = 150

async function doubleTap({ page, control }, name) {
  const { x, y, width, height } = await control(name).boundingBox()
  const tapThere = () => page.touchscreen.tap(x + width / 2, y + height / 2)

  await page.waitForTimeout(REACTION_MS)
  await tapThere()
  await page.waitForTimeout(DOUBLE_TAP_GAP_MS)
  await tapThere()
}

test.each([
  ['an upright phone', 70, PHONE],
  ['a phone on its side', 55, PHONE_ON_ITS_SIDE],
  ['a small phone on its side', 50, SMALL_PHONE_ON_ITS_SIDE],
])('on %s, an idle conversation has %d percent of the height', async (_name, percent, size) => {
  const { page, send, control } = await openPairedPreview(size)
  await send('markdown')
  await control(/^Chat options/).waitFor({ state: 'hidden' })

  const { height } = await page.getByTestId('transcript').boundingBox()

  expect((100 * height) / size.height).toBeGreaterThanOrEqual(percent)
})

test('a double tap on Send does not stop the turn', async () => {
  const preview = await openPairedPreview()
  await preview.control('Message', 'textbox').fill('long')

  await doubleTap(preview, 'Send')

  await preview.read('Part 3.')
  expect(await preview.control('Stop').isVisible()).toBe(true)
})

test('a double tap on Stop does not send the draft', async () => {
  const preview = await openPairedPreview()
  const field = preview.control('Message', 'textbox')
  await preview.send('long')
  await preview.read('Part 1.')
  await field.fill('half a thought')

  await doubleTap(preview, 'Stop')

  await preview.read('Stopped')
  expect(await field.inputValue()).toBe('half a thought')
})

test('a sheet that a double tap opens stays open', async () => {
  const preview = await openPairedPreview()

  await doubleTap(preview, 'On a new branch')
  await preview.control('Branch name', 'textbox').fill('sort tides')
  await preview.tap('Create branch')

  expect(await preview.read('This is a worktree')).toContain('worktree')
})
