import { openPairedPreview, PHONE, PHONE_ON_ITS_SIDE, TABLET } from './preview'

test('turning the phone puts Sessions beside the chat, and keeps the draft', async () => {
  const { page, control } = await openPairedPreview(PHONE)
  await control('Message', 'textbox').fill('Half a thought')

  await page.setViewportSize(PHONE_ON_ITS_SIDE)

  await control('Sessions', 'heading').waitFor()
  expect(await control('Message', 'textbox').inputValue()).toBe('Half a thought')
})

test('on a tablet, the tree beside a file opens the next one in its place', async () => {
  const { tap, read, control } = await openPairedPreview(TABLET)
  await tap('Projects', 'tab')
  for (const name of [/^Tides/, /^Sources/, /^Tide.swift/, /^Station.swift/]) await tap(name)

  expect(await read(/struct Station/)).toContain('struct Station')

  await tap('Back')
  expect(await control('Chat in Tides').isVisible()).toBe(true)
})
