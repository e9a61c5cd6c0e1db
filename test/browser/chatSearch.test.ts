import { openPairedPreview } from './preview'

test('a search opens a long chat on the matching paragraph, with history above it', async () => {
  const { page, send, tap, control, read } = await openPairedPreview()
  for (let turn = 1; turn <= 16; turn += 1) {
    await send(turn === 15 ? 'markdown' : `limit ${turn}.`)
    await read(turn === 15 ? 'scrolls sideways' : `limit ${turn}.`)
    await control('Stop').waitFor({ state: 'hidden' })
  }
  await tap('Sessions')
  await page.getByPlaceholder(/^Search/).fill('they nest')

  await tap(/And they nest/)

  const found = page.getByTestId('found').locator('..')
  await page.waitForTimeout(500)
  expect(await found.textContent()).toBe('2.And they nest')
  expect((await found.boundingBox()).y).toBeGreaterThan(100)
  expect((await found.boundingBox()).y).toBeLessThan(500)

  await page.mouse.move(200, 400)
  while (!(await page.getByText('limit 2.', { exact: true }).isVisible())) {
    await page.mouse.wheel(0, -200)
  }
})
