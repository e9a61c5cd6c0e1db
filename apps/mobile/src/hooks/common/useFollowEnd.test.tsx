import { act, renderHook } from '@testing-library/react-native'

import { useFollowEnd } from './useFollowEnd'

/** A list 500 points tall, at the end of 2,000 points of rows. */
async function renderListAtItsEnd() {
  const scrollToEnd = jest.fn()
  const list = { current: { getNativeScrollRef: () => ({ scrollToEnd }) } }
  const { result } = await renderHook(() => useFollowEnd(list))
  const fire = (name, ...details) => act(() => void result.current.listProps[name](...details))

  function scrollTo(y, height = 2000) {
    const sizes = { layoutMeasurement: { height: 500 }, contentSize: { height } }
    return fire('onScroll', { nativeEvent: { ...sizes, contentOffset: { y } } })
  }

  await scrollTo(1500)
  return { scrollToEnd, fire, scrollTo, grow: () => fire('onContentSizeChange', 390, 2100) }
}

test('a list at its end follows new rows', async () => {
  const { grow, scrollToEnd } = await renderListAtItsEnd()

  await grow()

  expect(scrollToEnd).toHaveBeenCalled()
})

test('it scrolls again a frame later, when Android has mounted the new rows', async () => {
  const { grow, scrollToEnd } = await renderListAtItsEnd()
  await grow()
  scrollToEnd.mockClear()

  jest.advanceTimersByTime(17)

  expect(scrollToEnd).toHaveBeenCalledTimes(1)
})

test('a list that moves up because its rows shrank goes back to its end', async () => {
  const { scrollTo, scrollToEnd } = await renderListAtItsEnd()

  await scrollTo(1000, 1700)

  expect(scrollToEnd).toHaveBeenCalled()
})

test('a list that slips back by one row keeps following', async () => {
  const { scrollTo, grow, scrollToEnd } = await renderListAtItsEnd()
  await scrollTo(1500 - 44)

  await grow()

  expect(scrollToEnd).toHaveBeenCalled()
})

test.each([
  ['that was scrolled up', ({ scrollTo }) => scrollTo(1400)],
  ['that a screen reader scrolled up as it grew', ({ scrollTo }) => scrollTo(1000, 2050)],
  ['under a finger', ({ fire }) => fire('onScrollBeginDrag')],
])('a list %s stays where it is', async (_name, hold) => {
  const list = await renderListAtItsEnd()
  await hold(list)

  await list.grow()

  expect(list.scrollToEnd).not.toHaveBeenCalled()
})
