import { openPairedPreview, PHONE_ON_ITS_SIDE } from './preview'

async function openChatOf(prompts) {
  const preview = await openPairedPreview()
  for (const prompt of prompts) {
    await preview.send(prompt)
    await preview.read(prompt.split('\n')[0])
    await preview.control('Stop').waitFor({ state: 'hidden' })
  }
  return preview
}

/** Opens the only match, and gives how far down the screen it comes to rest. */
async function searchFor({ page, tap }, word) {
  await tap('Sessions')
  await page.getByPlaceholder(/^Search/).fill(word)
  await tap(new RegExp(word))

  const match = page.getByTestId('found').locator('..').getByText(word, { exact: true })
  await match.waitFor()
  await page.waitForTimeout(1000)
  return (await match.boundingBox()).y
}

const countTo = (last) => Array.from({ length: last }, (_, index) => index + 1)

test('a search opens a long chat on the matching paragraph, with history above it', async () => {
  const preview = await openChatOf(countTo(16).map((n) => (n === 15 ? 'markdown' : `limit ${n}.`)))
  const { page } = preview

  const y = await searchFor(preview, 'nest')

  expect(y).toBeGreaterThan(160)
  expect(y).toBeLessThan(500)

  await page.mouse.move(200, 400)
  while (!(await page.getByText('limit 2.', { exact: true }).isVisible())) {
    await page.mouse.wheel(0, -200)
  }
})

test('a search among messages that are screens tall opens on the matching line', async () => {
  const writeCode = (turn) => countTo(100).map((line) => `tide${turn}x${line}`)
  const preview = await openChatOf(
    countTo(5).map((turn) => [`limit ${turn}.`, '```', ...writeCode(turn), '```'].join('\n')),
  )

  const y = await searchFor(preview, 'tide3x80')

  expect(y).toBeGreaterThan(160)
  expect(y).toBeLessThan(500)
})

test('turning the phone keeps the match that is being read in view', async () => {
  const words = 'The tide turns twice a day. '.repeat(12)
  const preview = await openChatOf(countTo(8).map((turn) => `limit ${turn}.\nbuoy${turn} ${words}`))
  const { page } = preview
  await searchFor(preview, 'buoy4')

  await page.setViewportSize(PHONE_ON_ITS_SIDE)

  await page.waitForTimeout(1500)
  const { y } = await page.getByText('buoy4', { exact: true }).last().boundingBox()
  expect(y).toBeGreaterThan(60)
  expect(y).toBeLessThan(280)
})
