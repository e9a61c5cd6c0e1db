import { screen, within } from '@testing-library/react-native'
import { Platform, StyleSheet } from 'react-native'
import sharp from 'sharp'

import { TIDES } from '../../../../../test/fakeBridge/projectScript'
import { afterTest } from '../../../../../test/support/afterTest'
import { happen, renderChatAfterPrompt } from '../../../../../test/support/renderApp'
import { approvalChunk, END_CHUNK, textChunk } from '../../../../../test/support/replies'
import { watchRowRedraws } from '../../../../../test/support/rowRedraws'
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

  test('code that arrives in pieces shows each line once, in order', async () => {
    const code = Array.from({ length: 40 }, (_, index) => `tide${index}`).join('\n')
    const { agent } = await renderReply(textChunk('```\n'))

    for (const piece of code.match(/[^]{1,70}/g)) await happen(() => agent.send(textChunk(piece)))

    expect(screen.getAllByTestId('message').at(-1)).toHaveTextContent(`Code${code}`)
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

  test.each([
    ['ios', 'italic'],
    ['android', undefined],
  ])('on %s, italics have the font style %s', async (os, fontStyle) => {
    afterTest(jest.replaceProperty(Platform, 'OS', os).restore)

    await renderReply(textChunk('It is *late*.'), END_CHUNK)

    expect(StyleSheet.flatten(screen.getByText('late').props.style).fontStyle).toBe(fontStyle)
  })

  test.each([
    ['ios', (text) => screen.getByDisplayValue(text).props.readOnly],
    ['android', (text) => screen.getByText(text).props.selectable],
  ])('on %s, a reply’s text can be selected', async (os, isSelectable) => {
    afterTest(jest.replaceProperty(Platform, 'OS', os).restore)
    const { user, tap } = await renderReply(textChunk('**First.**\n\n- Second.'), END_CHUNK)

    await user.longPress(await screen.findByText('Second.'))
    await tap('Select text')

    expect(isSelectable('First. • Second.')).toBe(true)
  })

  test.each([
    `[main.swift:3](${TIDES.path}/Sources/main.swift:3)`,
    '[main.swift:3](Sources/main.swift#L3)',
    '`main.swift:3`',
  ])('path %# opens its file at its line', async (markdown) => {
    const { tap } = await renderReply(textChunk(`See ${markdown}.`), END_CHUNK)

    await tap('main.swift:3', 'link')

    expect(screen.getByRole('button', { name: 'Ask about line 3' })).toBeOnTheScreen()
  })

  test('only code that names a file of the project is a link', async () => {
    await renderReply(textChunk('`README.md`, `Gone.swift` and `tides.count`'), END_CHUNK)

    expect(await screen.findByRole('link')).toHaveTextContent('README.md')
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

    expect(screen.getByRole('tab', { name: 'Chat, 1 unread or waiting' })).toBeOnTheScreen()
  })

  test('is read once its banner is tapped', async () => {
    const { tap } = await renderWithNews(END_CHUNK)

    await tap('Finished: Sort the tides')

    expect(screen.queryByLabelText(/unread/)).not.toBeOnTheScreen()
  })

  test('keeps its badge while its request waits, even once it is read', async () => {
    const { tap } = await renderWithNews(approvalChunk())

    await tap('1 needs you')

    expect(await screen.findByRole('button', { name: 'Allow once' })).toBeOnTheScreen()
    expect(screen.getByRole('tab', { name: 'Chat, 1 unread or waiting' })).toBeOnTheScreen()
  })

  test('does not keep the phone awake, but a working session on screen does', async () => {
    const { phone, tap } = await renderReply(textChunk('Working'))
    expect(phone.effects.keepAwakeCount).toBe(1)

    await tap('New chat')

    expect(phone.effects.keepAwakeCount).toBe(0)
  })

  test('does not keep the phone awake, nor does background work on screen', async () => {
    const { phone } = await renderReply({ kind: 'lateWork', status: 'working' }, END_CHUNK)

    expect(await screen.findByText('Still working in the background')).toBeOnTheScreen()
    expect(phone.effects.keepAwakeCount).toBe(0)
  })

  test('is announced on coming back to the app', async () => {
    const { agent, phone } = await renderWithNews(textChunk('Nearly'))
    await happen(() => phone.conditions.setState({ isInBackground: true }))
    await happen(agent.finish)

    await happen(() => phone.conditions.setState({ isInBackground: false }))

    expect(screen.getByRole('button', { name: 'Finished: Sort the tides' })).toBeOnTheScreen()
  })
})

describe('a prompt', () => {
  const PROMPT =
    'Why *.swift and `nil`?\n```\nmake\n```\n\nFrom Sources/Tide.swift:8:\n```\nlet a\n```'

  test('shows its code as code, its quote as a chip, and the rest as typed', async () => {
    await renderChatAfterPrompt(PROMPT)
    const bubble = within(screen.getByTestId('prompt'))

    expect(bubble.getByText('Why *.swift and nil?')).toBeOnTheScreen()
    expect(bubble.getByText('make')).toHaveStyle({ fontFamily: fonts.code })
    expect(bubble.getByRole('button', { name: 'Quote from Tide.swift:8' })).toBeOnTheScreen()
  })

  test('goes back to the draft with "Edit and send again"', async () => {
    const { user, tap } = await renderChatAfterPrompt(PROMPT)

    await user.longPress(screen.getByTestId('message'))
    await tap('Edit and send again')

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(
      'Why *.swift and `nil`?\n```\nmake\n```',
    )
    expect(screen.getByRole('button', { name: 'Remove Tide.swift:8' })).toBeOnTheScreen()
  })

  test('that is only a quote can be edited too', async () => {
    const { user, tap } = await renderChatAfterPrompt('From Tide.swift:8:\n```\nlet a\n```')

    await user.longPress(screen.getByRole('button', { name: 'Quote from Tide.swift:8' }))
    await tap('Edit and send again')

    expect(screen.getByRole('button', { name: 'Remove Tide.swift:8' })).toBeOnTheScreen()
  })
})

describe('an image', () => {
  const path = `${TIDES.path}/chart.png`

  test.each([
    ['that a tool returned', { kind: 'image', imageId: 'one', path }],
    ['in Markdown', textChunk('![The tides](chart.png)')],
    ['that is named in code', textChunk('See `chart.png`.')],
  ])('%s shows inline, and opens full screen', async (_name, chunk) => {
    const { agent, tap } = await renderReply()
    await sharp({ create: { width: 30, height: 20, channels: 3, background: 'blue' } }).toFile(path)
    await happen(() => [agent.send(chunk), agent.send(END_CHUNK)])

    await tap('Image chart.png')

    expect(screen.getByText(/^30 × 20/)).toBeOnTheScreen()
  })

  test('that the Mac no longer has says so', async () => {
    await renderReply({ kind: 'image', imageId: 'gone' })

    expect(await screen.findByText(/no longer keeps it/)).toBeOnTheScreen()
  })
})

describe('the list', () => {
  test('re-renders only the row that a chunk changes', async () => {
    const countRedrawnRows = watchRowRedraws()
    const { agent } = await renderReply(textChunk('First.\n\n- One\n- Two'))

    expect(await countRedrawnRows(() => happen(() => agent.send(textChunk(' more'))))).toBe(1)
  })

  test('re-renders no row on a keystroke', async () => {
    const countRedrawnRows = watchRowRedraws()
    const { user } = await renderReply(textChunk('First.\n\nSecond.'), END_CHUNK)

    expect(await countRedrawnRows(() => user.paste(screen.getByLabelText('Message'), 'a'))).toBe(0)
  })
})
