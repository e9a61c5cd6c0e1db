import { FarperchError } from '@farperch/protocol'
import { screen, userEvent, within } from '@testing-library/react-native'

import { happen, passTime, renderChatAfterPrompt } from '../../../../../test/support/renderApp'
import { approvalChunk, textChunk, toolChunk } from '../../../../../test/support/replies'

const QUESTION = {
  kind: 'question',
  requestId: 'request',
  text: 'Which configuration?',
  options: [
    { id: 'debug', label: 'Debug' },
    { id: 'release', label: 'Release' },
  ],
  allowsSeveral: false,
  allowsNote: true,
}

const numbered = (count) => Array.from({ length: count }, (_, index) => `tide${index + 1}`)
const outputChunk = (text) => ({ kind: 'output', toolId: 'tool', text })

function diffOf(path, lineCount) {
  const lines = numbered(lineCount).map((text) => ({ kind: 'added', text }))
  return { path, added: lineCount, removed: 0, hunks: [{ newStart: 1, lines }] }
}

async function renderReply(...bodies) {
  const chat = await renderChatAfterPrompt('Sort the tides')
  await happen(() => bodies.forEach((body) => chat.agent.send(body)))
  return chat
}

describe('steps', () => {
  test('collapse into one row, which expands to each step and then to its output', async () => {
    const read = toolChunk({ toolId: 'read', action: 'read', files: [{ path: '/Tide.swift' }] })
    const { tap } = await renderReply(
      read,
      toolChunk({ command: 'swift test' }),
      outputChunk('3 passed'),
    )

    await tap('Read 1 file, ran 1 command')
    await tap('Ran swift test')

    expect(screen.getByText('3 passed')).toBeOnTheScreen()
  })

  test('an edit opens to its diff', async () => {
    const { tap } = await renderReply(
      toolChunk({ action: 'edit', diffs: [diffOf('/Tide.swift', 1)] }),
    )

    await tap('Edited Tide.swift')

    expect(screen.getByText('tide1')).toBeOnTheScreen()
  })
})

describe('long output, full screen,', () => {
  const output = numbered(100).join('\n')

  async function openOutput() {
    const chat = await renderReply(toolChunk({ command: 'swift test' }), outputChunk(output))
    await chat.tap('Ran swift test')
    await chat.tap('Open the output, 100 lines')
    return chat
  }

  test('can be searched', async () => {
    const { tap, user } = await openOutput()

    await tap('Find', 'switch')
    await user.paste(screen.getByLabelText('Find in output'), 'tide2')

    expect(await screen.findByText('1 of 11')).toBeOnTheScreen()
  })

  test('can be copied', async () => {
    const { tap, phone } = await openOutput()

    await tap('Copy output')

    expect(phone.effects.clipboard).toBe(output)
  })
})

describe('an approval', () => {
  const second = approvalChunk({ requestId: 'second', command: 'rm -rf Sources' })
  const touchAtOnce = (name) => userEvent.press(screen.getByRole('button', { name }))

  test('stays pinned, with its summary, while the agent keeps replying', async () => {
    const diffs = [diffOf('/One.swift', 2), diffOf('/Two.swift', 3)]
    await renderReply(approvalChunk({ command: undefined, diffs }), textChunk('Meanwhile'))

    const pinned = within(screen.getByTestId('pinned-request'))

    expect(pinned.getByText('Edit 2 files')).toBeOnTheScreen()
    expect(pinned.getByLabelText('5 added, 0 removed')).toBeOnTheScreen()
  })

  test('is not pinned in another chat', async () => {
    const { tap } = await renderReply(approvalChunk())

    await tap('New chat')

    expect(screen.queryByTestId('pinned-request')).not.toBeOnTheScreen()
  })

  test('shows what it grants', async () => {
    await renderReply(approvalChunk({ grants: [{ label: 'Connects to', value: 'example.com' }] }))

    expect(screen.getByText('example.com')).toBeOnTheScreen()
  })

  test('shows all of a title that is too long for its heading', async () => {
    const title = 'mcp__issues__delete_every_closed_issue'
    await renderReply(approvalChunk({ action: 'other', command: undefined, title }))

    expect(screen.getByText(title)).not.toHaveProp('numberOfLines')
  })

  test('with a long diff can be allowed full screen', async () => {
    const { tap, bridge } = await renderReply(approvalChunk({ diffs: [diffOf('/One.swift', 42)] }))

    await tap('Open the whole diff')
    await screen.findByRole('button', { name: 'Back' })
    await tap('Allow once')

    expect(bridge.received('agent.answer')).toMatchObject([{ optionId: 'yes' }])
  })

  test('is allowed by a double tap, but the next one is not', async () => {
    const { bridge, tap } = await renderReply(approvalChunk(), second)

    await tap('Allow once')
    await touchAtOnce('Allow once')

    expect(bridge.received('agent.answer')).toMatchObject([{ requestId: 'request' }])
  })

  test('ignores a tap meant for the approval that it replaced', async () => {
    const { bridge, agent } = await renderReply(approvalChunk())
    await passTime(1000)
    await happen(() =>
      [{ kind: 'resolved', requestId: 'request' }, second].map((body) => agent.send(body)),
    )

    await touchAtOnce('Allow once')

    expect(bridge.received('agent.answer')).toEqual([])
  })

  test('ignores a tap meant for a queued message that has just left', async () => {
    const { bridge, tap, user } = await renderReply(approvalChunk())
    bridge.handlers['agent.send'] = () => Promise.reject(new FarperchError('busy', 'Not now.'))
    await user.paste(screen.getByLabelText('Message'), 'Then the tests')
    await tap('Send')
    await tap('Remove queued message')

    await touchAtOnce('Allow once')

    expect(bridge.received('agent.answer')).toEqual([])
  })

  test('is denied with a reason in one step', async () => {
    const { bridge, tap, user } = await renderReply(approvalChunk())

    await tap('Deny with a reason')
    await user.paste(screen.getByLabelText('What should the agent do instead?'), 'Run them all')
    await tap('Deny and send')

    expect(JSON.stringify(bridge.received('agent.answer'))).toMatch(/"optionId":"no".*Run them all/)
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('')
  })

  test('that is withdrawn while a reason is typed leaves the reason in the draft', async () => {
    const { agent, tap, user } = await renderReply(approvalChunk())
    await tap('Deny with a reason')
    await user.paste(screen.getByLabelText('What should the agent do instead?'), 'Run them all')

    await happen(() => agent.send({ kind: 'resolved', requestId: 'request' }))

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Run them all')
  })

  test('still shows its whole command after a relaunch with no connection', async () => {
    const { phone, relaunch } = await renderReply(approvalChunk())
    phone.conditions.setState({ isWifiOff: true })

    await relaunch()

    expect(await screen.findByText('swift test --filter TideTableTests')).toBeOnTheScreen()
  })

  test.each([
    ['Allow once', /^Allowed: swift test/],
    ['Deny', /^Denied: swift test/],
  ])('answered with %s after a dropped connection says so', async (button, name) => {
    const { bridge, tap } = await renderReply(approvalChunk())
    await happen(bridge.drop)

    await tap(button)

    expect(screen.getByRole('button', { name })).toBeOnTheScreen()
  })

  test('that was withdrawn says so', async () => {
    await renderReply(approvalChunk(), { kind: 'resolved', requestId: 'request' })

    expect(await screen.findByRole('button', { name: /^Withdrawn: swift test/ })).toBeOnTheScreen()
  })

  test('shows the agent’s own labels for its "Always" options', async () => {
    const options = ['Yes, and accept edits', 'Yes, and bypass all'].map((label) => ({
      id: label,
      label,
      kind: 'allow_always',
    }))
    const { tap, bridge } = await renderReply(approvalChunk({ options }))

    await tap('Always')
    await tap('Yes, and bypass all')

    expect(bridge.received('agent.answer')).toMatchObject([{ optionId: 'Yes, and bypass all' }])
  })
})

describe('a question', () => {
  test('sends the option that was picked last', async () => {
    const { bridge, tap } = await renderReply(QUESTION)
    await tap('Debug', 'radio')
    await tap('Release', 'radio')

    await tap('Answer')

    expect(bridge.received('agent.choose')).toMatchObject([{ optionIds: ['release'] }])
  })

  test('can be answered with typed text', async () => {
    const { bridge, tap, user } = await renderReply(QUESTION)

    await tap('Write')
    await user.paste(screen.getByLabelText('In your own words'), 'Both')
    await tap('Send answer')

    expect(bridge.received('agent.choose')).toMatchObject([{ note: 'Both' }])
  })
})
