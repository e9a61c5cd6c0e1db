import { openPairedPreview } from './preview'

async function openDeskChat() {
  const preview = await openPairedPreview()
  await preview.tap('Sessions')
  await preview.tap('Continue from your Mac')
  await preview.tap(/^Why is the widget blank/)
  await preview.read('In an app group')
  return preview
}

test('a chat begun at the desk goes on from the phone', async () => {
  const { send, read } = await openDeskChat()

  await send('explain main.swift')

  expect(await read('piece of work.')).toBe(' for a tour of a whole piece of work.')
})

test('a search result opens its chat at that message', async () => {
  const { tap, control, read } = await openDeskChat()
  await tap('New chat')
  await tap('Sessions')

  await control('Search all chats', 'searchbox').fill('APP GRÖUP')
  await tap(/In an app group/)

  expect(await read(/^In an app group/)).toContain('can both read it')
})
