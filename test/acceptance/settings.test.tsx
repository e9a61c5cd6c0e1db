import { version } from '@farperch/mobile/package.json'
import { screen } from '@testing-library/react-native'

import { countRows } from '../support/chatHistory'
import { happen, passTime, renderChatAfterPrompt, renderPairedApp } from '../support/renderApp'

async function renderSettings(render = renderPairedApp) {
  const app = await render()
  await app.tap('Settings', 'tab')
  return app
}

async function pickCodex({ tap }) {
  await tap('Default agent, Claude Code')
  await tap('Codex', 'radio')
  await tap('Chat', 'tab')
}

describe('the default agent', () => {
  test('takes over an empty chat', async () => {
    await pickCodex(await renderSettings())

    expect(screen.getByRole('radio', { name: 'Codex' })).toBeChecked()
  })

  test('starts each new chat', async () => {
    const app = await renderSettings(renderChatAfterPrompt)
    await pickCodex(app)

    await app.tap('New chat')

    expect(screen.getByRole('radio', { name: 'Codex' })).toBeChecked()
  })
})

describe('a reply that finishes', () => {
  test('is felt with Haptics on', async () => {
    const { agent, phone } = await renderSettings(renderChatAfterPrompt)

    await happen(agent.finish)

    expect(phone.effects.haptics).toContain('success')
  })

  test('is not felt with Haptics off', async () => {
    const { agent, phone, tap } = await renderSettings(renderChatAfterPrompt)
    await tap('Haptics', 'switch')

    await happen(agent.finish)

    expect(phone.effects.haptics).not.toContain('success')
  })
})

describe('a link that drops', () => {
  test('stays down with Auto-reconnect off', async () => {
    const { bridge, tap } = await renderSettings()
    await tap('Auto-reconnect', 'switch')

    await happen(bridge.drop)
    await passTime(60_000)

    expect(screen.getByText('offline')).toBeOnTheScreen()
  })

  test('comes back when Auto-reconnect is turned on again', async () => {
    const { bridge, tap } = await renderSettings()
    await tap('Auto-reconnect', 'switch')
    await happen(bridge.drop)

    await tap('Auto-reconnect', 'switch')

    expect(await screen.findByText('connected · LAN')).toBeOnTheScreen()
  })
})

test('a screen quality that was picked is still set after a relaunch', async () => {
  const { tap, relaunch } = await renderSettings()
  await tap('Screen quality, Medium')
  await tap('High', 'radio')

  await relaunch()
  await tap('Settings', 'tab')

  expect(screen.getByRole('button', { name: 'Screen quality, High' })).toBeOnTheScreen()
})

test.each([
  ['Clear history', 0],
  ['Cancel', 2],
])('Clear chat history, then %s, leaves %i messages', async (answer, count) => {
  const { phone, tap } = await renderSettings(renderChatAfterPrompt)
  await tap('Clear chat history')

  await tap(answer)

  expect(countRows({ phone }, 'messages')).toBe(count)
})

test.each([
  ['Paired Macs, 1', /^Add a Mac/],
  ['About and privacy', `Version ${version}`],
])('%s leads to its screen', async (row, words) => {
  const { tap } = await renderSettings()

  await tap(row)

  expect(screen.getByText(words)).toBeOnTheScreen()
})
