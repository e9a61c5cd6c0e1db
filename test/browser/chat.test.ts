import { openPairedPreview, openPreview } from './preview'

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

  expect(await read('I can show.')).toBe(' to see what else I can show.')
})
