import { openPairedPreview, PHONE, PHONE_ON_ITS_SIDE, TABLET } from './preview'

/** The list measures its rows over a few frames. */
const SETTLING_MS = 1000
const LINE_HEIGHT = 24

/** Types a search, turns the phone upright and back, and gives the field's text. */
async function searchAndTurn({ page, control }, field, query) {
  await control(field, 'searchbox').fill(query)
  await page.setViewportSize(PHONE)
  await control(field, 'searchbox').waitFor({ state: 'hidden' })
  await page.setViewportSize(PHONE_ON_ITS_SIDE)
  return control(field, 'searchbox').inputValue()
}

test('turning the phone puts Sessions beside the chat, and keeps the draft', async () => {
  const { page, control } = await openPairedPreview(PHONE)
  await control('Message', 'textbox').fill('Half a thought')

  await page.setViewportSize(PHONE_ON_ITS_SIDE)

  await control('Sessions', 'heading').waitFor()
  expect(await control('Message', 'textbox').inputValue()).toBe('Half a thought')
})

test('turning the phone keeps the place in the chat', async () => {
  const { page, send, read, tap, text } = await openPairedPreview(PHONE)
  await send('long')
  await read('Part 14.')
  await tap('Stop')
  await read(/^Stopped/)
  const transcript = page.getByTestId('transcript')
  const measurePlace = async () =>
    Math.round((await text('Part 5.').boundingBox()).y - (await transcript.boundingBox()).y)
  await text('Part 5.').evaluate((line) => line.scrollIntoView())
  await page.waitForTimeout(SETTLING_MS)
  const before = await measurePlace()

  await page.setViewportSize(PHONE_ON_ITS_SIDE)
  await read(/^Sessions$/)
  await page.waitForTimeout(SETTLING_MS)

  expect(Math.abs((await measurePlace()) - before)).toBeLessThan(LINE_HEIGHT)
})

test('a title that is being typed outlasts the sidebar that it began in', async () => {
  const { page, tap, control } = await openPairedPreview(PHONE_ON_ITS_SIDE)
  await control('Message', 'textbox').fill('Half a thought')
  await tap(/^Options for/)
  await tap('Rename')
  await control('Title', 'textbox').fill('Half a title')

  await page.setViewportSize(PHONE)

  await page.getByPlaceholder('Search all chats').waitFor({ state: 'detached' })
  expect(await control('Title', 'textbox').inputValue()).toBe('Half a title')
})

test('a search of the chats outlasts the sidebar that it began in', async () => {
  const preview = await openPairedPreview(PHONE_ON_ITS_SIDE)
  await preview.control('Message', 'textbox').fill('Half a thought')

  expect(await searchAndTurn(preview, 'Search all chats', 'thought')).toBe('thought')
})

test('a search of the files outlasts the sidebar that it began in', async () => {
  const preview = await openPairedPreview(PHONE_ON_ITS_SIDE)
  await preview.tap('Projects', 'tab')
  for (const name of [/^Tides/, /^Sources/, /^Station.swift/]) await preview.tap(name)
  await preview.read(/struct Station/)

  expect(await searchAndTurn(preview, 'Find a file or text', 'tide')).toBe('tide')
})

test('on a tablet, the tree beside a file opens the next one in its place', async () => {
  const { tap, read, control } = await openPairedPreview(TABLET)
  await tap('Projects', 'tab')
  for (const name of [/^Tides/, /^Sources/, /^Tide.swift/, /^Station.swift/]) await tap(name)

  expect(await read(/struct Station/)).toContain('struct Station')

  await tap('Back')
  expect(await control('Chat in Tides').isVisible()).toBe(true)
})
