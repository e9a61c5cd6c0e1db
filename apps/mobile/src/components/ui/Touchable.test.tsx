import { fireEvent, render, screen, userEvent } from '@testing-library/react-native'
import { View } from 'react-native'

import { REACTION_MS } from '../../theme'
import { Touchable } from './Touchable'

const onPress = jest.fn()
const control = (label, key = label) => (
  <Touchable key={key} aria-label={label} onPress={() => onPress(label)} />
)
const touch = (label) => userEvent.press(screen.getByLabelText(label))
const look = () => jest.advanceTimersByTime(REACTION_MS)
const pressed = () => onPress.mock.calls.flat()

function renderAndLook(...controls) {
  render(<View>{controls}</View>)
  look()
}

test('a control that has just replaced another ignores a touch', async () => {
  renderAndLook(control('Allow', 'first request'))
  screen.rerender(<View>{[control('Allow', 'second request')]}</View>)

  await touch('Allow')

  expect(pressed()).toEqual([])
})

test('a control that ignored an early touch accepts the next one', async () => {
  render(control('Allow'))
  await touch('Allow')
  look()

  await touch('Allow')

  expect(pressed()).toEqual(['Allow'])
})

test('a double tap does not reach a control that moved under the finger', async () => {
  renderAndLook(control('Remove first'), control('Remove second'))

  await touch('Remove first')
  screen.rerender(<View>{[control('Remove second')]}</View>)
  await touch('Remove second')

  expect(pressed()).toEqual(['Remove first'])
})

test('a double tap does not reach a control whose label changed between the taps', async () => {
  renderAndLook(control('Build', 'button'))

  await touch('Build')
  screen.rerender(<View>{[control('Stop', 'button')]}</View>)
  await touch('Stop')

  expect(pressed()).toEqual(['Build'])
})

test('quick taps on one control all count', async () => {
  renderAndLook(control('Next'))

  await touch('Next')
  await touch('Next')

  expect(pressed()).toEqual(['Next', 'Next'])
})

test('a screen reader’s press counts at once', () => {
  render(control('Allow'))

  fireEvent.press(screen.getByLabelText('Allow'))

  expect(pressed()).toEqual(['Allow'])
})
