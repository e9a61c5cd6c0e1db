import { createAutosave, RETRY_DELAY_MS, SAVE_DELAY_MS } from './autosave'

jest.useFakeTimers()

function startAutosave(write = jest.fn()) {
  const autosave = createAutosave(write, (work) => Promise.allSettled([work]))
  autosave.saveSoon()
  return { ...autosave, write }
}

test('changes that come together are written once', async () => {
  const { saveSoon, write } = startAutosave()
  saveSoon()

  await jest.runAllTimersAsync()

  expect(write).toHaveBeenCalledTimes(1)
})

test('a failed write is tried again, with no further change', async () => {
  const { write } = startAutosave(jest.fn().mockRejectedValueOnce(new Error('Full')))

  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS + RETRY_DELAY_MS)

  expect(write).toHaveBeenCalledTimes(2)
})

test('closing writes what was waiting', async () => {
  const { close, write } = startAutosave()

  await close()

  expect(write).toHaveBeenCalledTimes(1)
})

test('nothing is tried after closing', async () => {
  const { close } = startAutosave(jest.fn().mockRejectedValue(new Error('Full')))

  await close()

  expect(jest.getTimerCount()).toBe(0)
})
