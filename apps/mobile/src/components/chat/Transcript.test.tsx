import { screen } from '@testing-library/react-native'

import { happen, renderChatAfterPrompt } from '../../../../../test/support/renderApp'
import { approvalChunk, END_CHUNK, textChunk } from '../../../../../test/support/replies'
import { fonts } from '../../theme'

async function renderReply(...bodies) {
  const chat = await renderChatAfterPrompt('Sort the tides')
  await happen(() => bodies.forEach((body) => chat.agent.send(body)))
  return chat
}

describe('prose', () => {
  test('Copy takes a code block without its fence', async () => {
    const { phone, tap } = await renderReply(textChunk('```swift\nlet a = 1\nlet b = 2\n```\n'))

    await tap('Copy code')

    expect(phone.effects.clipboard).toBe('let a = 1\nlet b = 2')
  })

  test('a long press shares the whole reply', async () => {
    const { phone, user, tap } = await renderReply(textChunk('First.\n\nSecond.'), END_CHUNK)

    await user.longPress(await screen.findByText('Second.'))
    await tap('Share')

    expect(phone.effects.shared).toEqual(['First.\n\nSecond.'])
  })

  // Only here is the Markdown lexer compiled as it is for the phone.
  test('bold is bold after inline code', async () => {
    await renderReply(textChunk('`tides` is **sorted**.'), END_CHUNK)

    expect(await screen.findByText('sorted')).toHaveStyle({ fontFamily: fonts.strong })
  })

  test('a link opens', async () => {
    const { phone, tap } = await renderReply(textChunk('See [the docs](https://example.com).'))

    await tap('the docs', 'link')

    expect(phone.effects.openedUrls).toEqual(['https://example.com'])
  })
})

describe('a session that is not on screen', () => {
  async function renderWithNews(body) {
    const chat = await renderReply()
    await chat.tap('New chat')
    await happen(() => chat.agent.send(body))
    return chat
  }

  test.each([
    ['Finished', END_CHUNK],
    ['Needs your answer', approvalChunk()],
  ])('gets the banner "%s"', async (headline, body) => {
    await renderWithNews(body)

    expect(screen.getByRole('button', { name: `${headline}: Sort the tides` })).toBeOnTheScreen()
  })

  test('gets a haptic', async () => {
    const { phone } = await renderWithNews(approvalChunk())

    expect(phone.effects.haptics.at(-1)).toBe('attention')
  })

  test('gets a badge on the Chat tab', async () => {
    await renderWithNews(END_CHUNK)

    expect(screen.getByRole('tab', { name: 'Chat, 1 unread' })).toBeOnTheScreen()
  })

  test('is read once its banner is tapped', async () => {
    const { tap } = await renderWithNews(END_CHUNK)

    await tap('Finished: Sort the tides')

    expect(screen.queryByLabelText(/unread/)).not.toBeOnTheScreen()
  })

  test('is announced on coming back to the app', async () => {
    const { agent, phone } = await renderWithNews(textChunk('Nearly'))
    await happen(() => phone.conditions.setState({ isInBackground: true }))
    await happen(agent.finish)

    await happen(() => phone.conditions.setState({ isInBackground: false }))

    expect(screen.getByRole('button', { name: 'Finished: Sort the tides' })).toBeOnTheScreen()
  })
})
