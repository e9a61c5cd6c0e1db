import * as blockViews from '@farperch/mobile/src/components/chat/BlockView'
import { fireEvent, screen } from '@testing-library/react-native'

import { WORD_MS } from '../../dev/phone/standInDictation'
import { TIDES } from '../fakeBridge/projectScript'
import { happen, passTime, renderChatAfterPrompt, renderPairedApp } from '../support/renderApp'

const field = () => screen.getByLabelText('Message')
const sendButton = () => screen.getByLabelText('Send')

/** Replaces the draft's text. */
async function write(text) {
  await fireEvent.changeText(field(), text)
  await happen()
}

async function attachImage({ tap }) {
  await tap('Attach image')
  await tap('Photo library')
}

/** Leaves the options sheet open. */
async function startAgent({ tap }) {
  await tap('Chat options: Tides')
  await tap('Model, mode and more')
}

async function renderChatWithImages(count) {
  const app = await renderPairedApp()
  for (let added = 0; added < count; added += 1) await attachImage(app)
  return app
}

test('the fifth image is refused with a limit message', async () => {
  const app = await renderChatWithImages(4)

  await attachImage(app)

  expect(screen.getByText('A message can have at most 4 images.')).toBeOnTheScreen()
  expect(screen.getAllByLabelText(/^Attached image/)).toHaveLength(4)
})

test('a sent image opens full screen', async () => {
  const { tap } = await renderChatWithImages(1)
  await tap('Send')

  await tap('Sent image 1')

  expect(screen.getByLabelText('Image, full screen')).toBeOnTheScreen()
})

test('an agent that takes no images says so before sending', async () => {
  const app = await renderPairedApp()
  app.bridge.composer.abilities.acceptsImages = false
  await attachImage(app)

  await startAgent(app)

  expect(screen.getByText('Can’t send: Claude Code doesn’t take images')).toBeOnTheScreen()
  expect(sendButton()).toBeDisabled()
})

test('a denied camera offers Settings', async () => {
  const { phone, tap } = await renderPairedApp()
  phone.conditions.setState({ isCameraDenied: true })
  await tap('Attach image')

  await tap('Take a photo')

  expect(screen.getByLabelText('Open Settings')).toBeOnTheScreen()
})

test('a paste past the limit is kept, and Send says why it is off', async () => {
  await renderPairedApp()

  await write('x'.repeat(20_500))

  expect(screen.getByText('Can’t send: 500 characters too long')).toBeOnTheScreen()
  expect(sendButton()).toBeDisabled()
})

test('a keystroke redraws no message', async () => {
  const drawBlock = jest.spyOn(blockViews, 'BlockView')
  const { agent } = await renderChatAfterPrompt()
  await happen(() => agent.say('It prints the next tide.'))
  const drawCount = drawBlock.mock.calls.length

  await write('w')
  await write('wh')

  expect(drawCount).toBeGreaterThan(0)
  expect(drawBlock).toHaveBeenCalledTimes(drawCount)
})

test('dictation adds words to the draft as they come', async () => {
  const { tap } = await renderPairedApp()
  await write('Hello.')

  await tap('Dictate')
  await passTime(2 * WORD_MS - 100)

  expect(field()).toHaveDisplayValue('Hello. Explain how')
})

test('a denied microphone offers Settings', async () => {
  const { phone, tap } = await renderPairedApp()
  phone.conditions.setState({ isMicrophoneDenied: true })

  await tap('Dictate')

  expect(screen.getByLabelText('Open Settings')).toBeOnTheScreen()
})

test('a first prompt goes into the draft', async () => {
  const { tap } = await renderPairedApp()

  await tap('Give me a tour of this project')

  expect(field()).toHaveDisplayValue('Give me a tour of this project')
})

test('/ completes one of the agent’s commands', async () => {
  const { tap } = await renderPairedApp()
  await write('/rev')
  await tap('Show commands')

  await tap('/review')

  expect(field().props.value).toBe('/review ')
})

test('a file picked after @ goes with the prompt', async () => {
  const { bridge, tap } = await renderPairedApp()
  await write('explain @main')
  await tap('main.swift')

  await tap('Send')

  expect(bridge.received('agent.send')).toMatchObject([
    { text: 'explain @Sources/main.swift', filePaths: [`${TIDES.path}/Sources/main.swift`] },
  ])
})

test('the cursor lands after a file picked in mid-sentence', async () => {
  const { tap } = await renderPairedApp()
  await write('@main is slow')
  const selection = { start: 5, end: 5 }
  await happen(() => fireEvent(field(), 'selectionChange', { nativeEvent: { selection } }))

  await tap('main.swift')

  expect(field().props.selection.end).toBe('@Sources/main.swift '.length)
})

test('a draft that ends in an @word still shows its images', async () => {
  await renderChatWithImages(1)

  await write('Add @MainActor')

  expect(screen.getByLabelText('Attached image 1')).toBeOnTheScreen()
})

test('neither / nor the options sheet starts the agent in a project that the app picked', async () => {
  const { bridge, tap } = await renderPairedApp()

  await write('/rev')
  await tap('Chat options: Tides')

  expect(bridge.received('agent.open')).toEqual([])
})

test('the composer names the mode picked in the sheet', async () => {
  const app = await renderPairedApp()
  await startAgent(app)
  await app.tap('Mode: Ask first')

  await app.tap('Plan', 'radio')

  expect(screen.getByLabelText('Chat options: Tides, Plan')).toBeOnTheScreen()
})

test('one tap lets a read-only agent edit', async () => {
  const { bridge, tap } = await renderChatAfterPrompt()
  bridge.composer.abilities.editMode = { id: 'auto', label: 'Auto' }
  await write('Now fix it')

  await tap('Allow edits')

  expect(bridge.received('agent.configure')).toMatchObject([{ modeId: 'auto' }])
})

test('the context meter opens to the cost and the limits, reported at different times', async () => {
  const { agent, tap } = await renderChatAfterPrompt()
  await happen(() => {
    agent.send({ kind: 'usage', cost: { amount: 1.5, currency: 'USD' } })
    agent.send({ kind: 'usage', limits: [{ label: 'Weekly limit', usedPercent: 61 }] })
    agent.send({ kind: 'usage', context: { used: 50_000, size: 200_000 } })
  })

  await tap('Context: 25% used')

  expect(screen.getByText('$1.50')).toBeOnTheScreen()
  expect(screen.getByText('61% used')).toBeOnTheScreen()
})

test('Send stays Send while the agent works, with Stop beside it', async () => {
  await renderChatAfterPrompt()

  await write('and then the tests')

  expect(sendButton()).toBeEnabled()
  expect(screen.getByLabelText('Stop')).toBeOnTheScreen()
})

describe('the agent chips', () => {
  const queryChip = () => screen.queryByRole('radio', { name: 'Codex' })

  /** The list is 500 points tall, so its end is at 1,500. */
  async function scrollThrough(...offsets) {
    const sizes = {
      layoutMeasurement: { width: 390, height: 500 },
      contentSize: { width: 390, height: 2000 },
    }
    for (const y of offsets) {
      const nativeEvent = { ...sizes, contentOffset: { x: 0, y } }
      await fireEvent.scroll(screen.getByTestId('transcript'), { nativeEvent })
    }
    await happen()
  }

  test('slide off as the user reads on, and stay off when the list bounces at its end', async () => {
    await renderChatAfterPrompt()

    await scrollThrough(1560, 1500)

    expect(queryChip()).toBeNull()
  })

  test('come back when the user scrolls up', async () => {
    await renderChatAfterPrompt()

    await scrollThrough(1500, 1400)

    expect(queryChip()).toBeOnTheScreen()
  })
})
