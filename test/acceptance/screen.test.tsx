import { FarperchError } from '@farperch/protocol'
import { fireEvent, screen } from '@testing-library/react-native'
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import { dragScript } from '../../dev/preview/touchScripts'
import { happen, passTime, renderApp } from '../support/renderApp'
import { startPairedApp } from '../support/testApp'

const GRANT = 'Grant Screen Recording / Accessibility to the bridge on your Mac'

const frames = () => screen.getAllByTestId('screen-frame')
const shownFrames = () => frames().map(({ props }) => props.source.uri.split(',')[1])
const finishDecoding = () => happen(() => fireEvent(frames().at(-1), 'load'))

async function renderScreenTab(prepare?) {
  const paired = await startPairedApp()
  prepare?.(paired)
  await paired.app.close()

  const rendered = await renderApp(paired.phone)
  await rendered.tap('Screen', 'tab')
  return { ...paired, ...rendered, mirror: paired.bridge.mirror }
}

async function renderLiveScreen() {
  const rendered = await renderScreenTab()
  const layout = { width: 384, height: 240 }
  fireEvent(screen.getByTestId('screen-stage'), 'layout', { nativeEvent: { layout } })
  await finishDecoding()
  return rendered
}

/** Gesture Handler's test tools fire no touches, so these go to the gesture's own callbacks. */
function dragTwoFingersUp() {
  const { onTouchesDown, onTouchesMove, onTouchesUp } = getByGestureTestId('screen-touches').config
  const [landing, ...moves] = dragScript(2, 0, -96).map((fingers) => ({
    allTouches: fingers.map(({ x, y }, id) => ({ id, x, y })),
  }))

  onTouchesDown(landing)
  moves.forEach(onTouchesMove)
  onTouchesUp({ numberOfTouches: 0 })
}

describe('a two-finger drag', () => {
  test('scrolls the Mac’s window the way the fingers go', async () => {
    const { mirror } = await renderLiveScreen()

    await happen(dragTwoFingersUp)

    expect(mirror.input[0]).toEqual({ kind: 'scroll', dx: 0, dy: expect.closeTo(-96 / 240) })
  })

  test('updates the frame', async () => {
    await renderLiveScreen()

    await happen(dragTwoFingersUp)

    expect(shownFrames()).toEqual(['desktop', 'scrolled'])
  })
})

test('a window from the picker fills a screen of its own, and takes touches', async () => {
  const { tap } = await renderLiveScreen()
  await tap('Windows and quality')

  await tap('iPhone 17', 'radio')
  await finishDecoding()

  expect(screen.getByRole('heading', { name: 'iPhone 17' })).toBeOnTheScreen()
  expect(screen.getByLabelText('Touchscreen')).toBeOnTheScreen()
})

test('one control switches from the trackpad to touch', async () => {
  const { tap } = await renderLiveScreen()

  await tap('Input: Trackpad')

  expect(screen.getByLabelText('Touchscreen')).toBeOnTheScreen()
})

test('"Show the agent" opens the chat with the picture in its draft', async () => {
  const { tap } = await renderLiveScreen()

  await tap('Show the agent')

  expect(screen.getByRole('button', { name: /^Remove image/ })).toBeOnTheScreen()
})

test('picking the saved quality again in Settings brings the screen back to it', async () => {
  const { tap, bridge } = await renderLiveScreen()
  await tap('Full screen')
  await tap('Quality: Medium')
  await tap('Leave full screen')
  await tap('Settings', 'tab')
  await tap('Screen quality, Medium')

  await tap('Medium', 'radio')
  await tap('Screen', 'tab')

  expect(bridge.received('screen.start').at(-1)).toMatchObject({ quality: 'medium' })
})

describe('text typed just after the connection drops', () => {
  async function typeIntoStall() {
    const { tap, user, bridge } = await renderLiveScreen()
    await tap('Keyboard')
    bridge.stall()
    await user.type(screen.getByLabelText('Type on the Mac'), 'ls')
    return { tap }
  }

  test('is marked as unconfirmed within a second', async () => {
    await typeIntoStall()

    await passTime(1000)

    expect(screen.getByText('The Mac hasn’t confirmed this yet…')).toBeOnTheScreen()
  })

  test('stops the indicator from calling the screen still', async () => {
    const { tap } = await typeIntoStall()
    await tap('Hide keyboard')

    await passTime(2000)

    expect(screen.getByLabelText('Frame rate: Waiting')).toBeOnTheScreen()
  })

  test('is kept on screen once the connection is given up', async () => {
    await typeIntoStall()

    await passTime(10_000)

    expect(screen.getByText('This may not have reached the Mac')).toBeOnTheScreen()
    expect(screen.getByText('ls')).toBeOnTheScreen()
  })
})

test('the fn key brings the function keys', async () => {
  const { tap, mirror } = await renderLiveScreen()
  await tap('Keyboard')
  await tap('Function keys', 'switch')

  await tap('F6')

  expect(mirror.input).toEqual([{ kind: 'key', key: 'f6', modifiers: [] }])
})

test('choosing a quality tells the Mac', async () => {
  const { tap, bridge } = await renderLiveScreen()

  await tap('Windows and quality')
  await tap('Low', 'radio')

  expect(bridge.received('screen.start').at(-1)).toMatchObject({ quality: 'low' })
})

test.each([
  [1000, '1 FPS'],
  [2000, 'Still'],
])('%i ms after the only frame, the indicator says "%s"', async (ms, words) => {
  await renderLiveScreen()

  await passTime(ms)

  expect(screen.getByText(words)).toBeOnTheScreen()
})

test('frames stop when another tab is chosen', async () => {
  const { tap, bridge } = await renderLiveScreen()

  await tap('Chat', 'tab')

  expect(bridge.received('screen.stop')).toHaveLength(1)
})

test('full screen takes over with no restart', async () => {
  const { tap, bridge } = await renderLiveScreen()

  await tap('Full screen')
  await tap('Leave full screen')

  expect(bridge.received('screen.start')).toHaveLength(1)
})

test('a sticky ⌘ makes a shortcut of the next letter', async () => {
  const { tap, user, mirror } = await renderLiveScreen()
  await tap('Keyboard')
  await tap('Command', 'switch')

  await user.type(screen.getByLabelText('Type on the Mac'), 's')

  await happen()
  expect(mirror.input).toEqual([{ kind: 'key', key: 's', modifiers: ['command'] }])
})

test('Backspace deletes on the Mac when nothing has been typed', async () => {
  const { tap, user, mirror } = await renderLiveScreen()
  await tap('Keyboard')

  await user.type(screen.getByLabelText('Type on the Mac'), '{Backspace}')

  await happen()
  expect(mirror.input).toEqual([{ kind: 'key', key: 'delete', modifiers: [] }])
})

test('without Screen Recording, it says what to grant', async () => {
  await renderScreenTab(({ bridge }) => bridge.mirror.missingPermissions.push('screenRecording'))

  expect(screen.getByText(GRANT)).toBeOnTheScreen()
})

test('without Accessibility, input is disabled and it says why', async () => {
  await renderScreenTab(({ bridge }) => bridge.mirror.missingPermissions.push('accessibility'))

  await finishDecoding()

  expect(screen.getByText(GRANT)).toBeOnTheScreen()
  expect(screen.queryByLabelText('Trackpad')).toBeNull()
  expect(screen.getByRole('button', { name: 'Keyboard' })).toBeDisabled()
})

test('Retry brings the picture after a failed capture', async () => {
  const { tap } = await renderScreenTab(({ bridge }) => {
    bridge.handlers['screen.frame'] = jest
      .fn(bridge.mirror.handlers['screen.frame'])
      .mockRejectedValueOnce(new FarperchError('unavailable', 'No display is on.'))
  })

  await tap('Retry')

  expect(shownFrames()).toEqual(['desktop'])
})

test('offline, the reason takes the picture’s place', async () => {
  const { phone } = await renderLiveScreen()

  phone.conditions.setState({ isWifiOff: true })
  await passTime(20_000)

  expect(screen.getByRole('heading', { name: 'Studio Mac is offline' })).toBeOnTheScreen()
})
