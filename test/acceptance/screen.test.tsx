import { FarperchError } from '@farperch/protocol'
import { fireEvent, screen } from '@testing-library/react-native'
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import { dragScript } from '../../dev/preview/touchScripts'
import { happen, passTime, renderApp } from '../support/renderApp'
import { startPairedApp } from '../support/testApp'

const GRANT = 'Grant Screen Recording / Accessibility to the bridge on your Mac'

const frames = () => screen.getAllByTestId('screen-frame')
const shownFrames = () => frames().map(({ props }) => props.source.uri.split(',')[1])
const finishDecoding = () => fireEvent(frames().at(-1), 'loadEnd')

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
  const layout = { width: 390, height: 560 }
  fireEvent(screen.getByTestId('screen-stage'), 'layout', { nativeEvent: { layout } })
  finishDecoding()
  return rendered
}

/** Gesture Handler's test tools fire no touches, so these go to the gesture's own callbacks. */
function dragTwoFingersUp() {
  const { onTouchesDown, onTouchesMove, onTouchesUp } = getByGestureTestId('trackpad').config
  const [landing, ...moves] = dragScript(2, 0, -96).map((fingers) => ({
    allTouches: fingers.map(({ x, y }, id) => ({ id, absoluteX: x, absoluteY: y })),
  }))

  onTouchesDown(landing)
  moves.forEach(onTouchesMove)
  onTouchesUp({ numberOfTouches: 0 })
}

describe('acceptance 9: a two-finger drag', () => {
  test('scrolls the Mac’s window the way the fingers go', async () => {
    const { mirror } = await renderLiveScreen()

    await happen(dragTwoFingersUp)

    expect(mirror.input[0]).toEqual({ kind: 'scroll', dx: 0, dy: expect.closeTo(-96 / 244) })
  })

  test('updates the frame', async () => {
    await renderLiveScreen()

    await happen(dragTwoFingersUp)

    expect(shownFrames()).toEqual(['desktop', 'scrolled'])
  })
})

test('of the frames that arrive during a decode, only the newest is drawn', async () => {
  const { mirror } = await renderLiveScreen()
  for (const jpeg of ['first', 'stale', 'newest']) await happen(() => mirror.show(jpeg))

  finishDecoding()

  expect(shownFrames()).toEqual(['first', 'newest'])
})

test('choosing a quality tells the Mac', async () => {
  const { tap, bridge } = await renderLiveScreen()

  await tap('Low', 'radio')

  expect(bridge.received('screen.start').at(-1)).toEqual({ quality: 'low' })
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

test.each(['screenRecording', 'accessibility'])(
  'without %s, it says what to grant',
  async (name) => {
    await renderScreenTab(({ bridge }) => bridge.mirror.missingPermissions.push(name))

    expect(screen.getByText(GRANT)).toBeOnTheScreen()
  },
)

test('without a permission, input is disabled', async () => {
  await renderScreenTab(({ bridge }) => bridge.mirror.missingPermissions.push('accessibility'))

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
