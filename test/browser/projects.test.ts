import { until } from '../support/until'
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

  await tap(/^Line 20:/)

  expect(await read(/^Ask about/)).toBe('Ask about line 20')
})

test('the tree opens where it was left', async () => {
  const { page, tap, control } = await openTides()
  const readTop = async () => (await control(/^Widget/).boundingBox()).y
  await tap(/^Sources/)
  await control(/^main.swift/).hover()
  await page.mouse.wheel(0, 2000)
  await until(async () => (await readTop()) < SMALL_PHONE.height / 1.5)
  const topWhenLeft = await readTop()
  await tap('Back')

  await tap(/^Tides/)

  expect(Math.abs((await readTop()) - topWhenLeft)).toBeLessThan(44)
})
