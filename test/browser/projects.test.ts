import { openPairedPreview, SMALL_PHONE } from './preview'

async function openTides() {
  const preview = await openPairedPreview(SMALL_PHONE)
  await preview.tap('Projects', 'tab')
  await preview.tap(/^Tides/)
  return preview
}

test('a text match opens its file at that line', async () => {
  const { tap, control, read } = await openTides()
  await control('Find a file or text', 'searchbox').fill('FORECAST.NEXT')

  await tap(/^Line 19:/)

  expect(await read(/^Ask about/)).toBe('Ask about line 19')
})
