import { fireEvent, screen } from '@testing-library/react-native'

import { happen, renderChatAfterPrompt } from '../../../../../test/support/renderApp'
import { approvalChunk, END_CHUNK, textChunk, toolChunk } from '../../../../../test/support/replies'
import { fonts } from '../../theme'

const DIFF = {
  path: '/Tides/Tide.swift',
  added: 1,
  removed: 0,
  hunks: [{ lines: [{ kind: 'added', text: 'let high = 4' }] }],
}

const QUESTION = {
  kind: 'question',
  requestId: 'request',
  text: 'Which configuration?',
  options: [
    { id: 'debug', label: 'Debug' },
    { id: 'release', label: 'Release' },
  ],
  allowsSeveral: false,
  allowsNote: false,
}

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

describe('activity', () => {
  test('a command opens to show its output', async () => {
    const { tap } = await renderReply(toolChunk({ command: 'swift test' }), {
      kind: 'output',
      toolId: 'tool',
      text: '3 passed',
    })

    await tap('Ran swift test')

    expect(screen.getByText('3 passed')).toBeOnTheScreen()
  })

  test('a small edit shows its diff unasked', async () => {
    await renderReply(toolChunk({ action: 'edit', diffs: [DIFF] }))

    expect(await screen.findByText('let high = 4')).toBeOnTheScreen()
  })

  test('a file in a card opens in the viewer', async () => {
    const { bridge, tap } = await renderReply(toolChunk({ action: 'edit', diffs: [DIFF] }))

    await tap(/^Open .*Tide\.swift/)

    expect(bridge.received('fs.read')).toEqual([{ path: DIFF.path }])
  })
})

describe('an approval', () => {
  test('still shows its whole command after a relaunch with no link', async () => {
    const { phone, relaunch } = await renderReply(approvalChunk())
    phone.conditions.setState({ isWifiOff: true })

    await relaunch()

    expect(await screen.findByText('swift test --filter TideTableTests')).toBeOnTheScreen()
  })

  test.each([
    ['Allow once', 'Allowed'],
    ['Deny', 'Denied'],
  ])('answered with %s after a dropped link says %s', async (button, verdict) => {
    const { bridge, tap } = await renderReply(approvalChunk())
    await happen(bridge.drop)

    await tap(button)

    expect(screen.getByText(verdict)).toBeOnTheScreen()
  })

  test('that was withdrawn says so', async () => {
    await renderReply(approvalChunk(), { kind: 'resolved', requestId: 'request' })

    expect(await screen.findByText('Withdrawn')).toBeOnTheScreen()
  })

  test('is answered once by a double tap', async () => {
    const { bridge } = await renderReply(approvalChunk())
    const allow = await screen.findByRole('button', { name: 'Allow once' })

    await happen(() => [fireEvent.press(allow), fireEvent.press(allow)])

    expect(bridge.received('agent.answer')).toHaveLength(1)
  })

  test('with two options of one kind uses the agent’s own words', async () => {
    const options = ['Yes, and accept edits', 'Yes, and bypass all'].map((label) => ({
      id: label,
      label,
      kind: 'allow_always',
    }))

    await renderReply(approvalChunk({ options }))

    expect(await screen.findByRole('button', { name: 'Yes, and bypass all' })).toBeOnTheScreen()
  })
})

test('a question sends the option that was picked last', async () => {
  const { bridge, tap } = await renderReply(QUESTION)
  await tap('Debug', 'radio')
  await tap('Release', 'radio')

  await tap('Answer')

  expect(bridge.received('agent.choose')).toMatchObject([{ optionIds: ['release'] }])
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
