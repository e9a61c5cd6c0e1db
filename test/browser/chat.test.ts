import { openPairedPreview, openPreview, SMALL_PHONE } from './preview'

async function scrollUp({ devtools }) {
  const touch = (type, ...touchPoints) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints })

  await touch('touchStart', { x: 200, y: 200 })
  for (const y of [300, 400, 500, 600]) await touch('touchMove', { x: 200, y })
  // A lifted finger would fling the list, and the next tap would only stop the fling.
  await touch('touchCancel')
}

test('the preview pairs in two taps', async () => {
  const { tap, read } = await openPreview()

  await tap('Scan QR')
  await tap('Codes match')

  expect(await read(/^connected/)).toBe('connected · LAN')
})

test('"explain main.swift" streams a highlighted reply', async () => {
  const { send, text } = await openPairedPreview()

  await send('explain main.swift')

  const keyword = text(/^import$/)
  expect(await keyword.evaluate((span) => getComputedStyle(span).color)).toBe('rgb(255, 117, 101)')
})

test('a reload in mid-reply heals the reply', async () => {
  const { page, send, read } = await openPairedPreview()
  await send('explain main.swift')
  await read('It starts like this')

  await page.reload()

  expect(await read('piece of work.')).toBe(' for a tour of a whole piece of work.')
})

test('a reader who scrolls up from a streaming reply can jump back to its end', async () => {
  const preview = await openPairedPreview()
  await preview.send('long')
  await preview.read('Part 12.')
  await scrollUp(preview)

  await preview.tap('Jump to the end')

  expect(await preview.read('Part 30.')).toBe('Part 30.')
})

test('a tall card opens downwards from where it was tapped', async () => {
  const { send, read, control } = await openPairedPreview(SMALL_PHONE)
  await send('flood')
  await read('marks the cut')
  const card = control('Print 10 MB')
  const before = await card.boundingBox()

  await card.tap()
  await control('Jump to the end').waitFor()

  expect((await card.boundingBox()).y).toBeCloseTo(before.y, -1)
})
