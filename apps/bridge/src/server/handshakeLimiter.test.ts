import { createHandshakeLimiter, HANDSHAKE_TIMEOUT_MS, MAX_WAITING } from './handshakeLimiter'

jest.useFakeTimers()

function admit(room, remoteAddress) {
  const visitor = { remoteAddress, destroy: jest.fn() }
  room.enter(visitor)
  return visitor
}

test('a handshake that takes 5 s is closed', () => {
  const visitor = admit(createHandshakeLimiter(), 'phone')

  jest.advanceTimersByTime(HANDSHAKE_TIMEOUT_MS)

  expect(visitor.destroy).toHaveBeenCalled()
})

test('a finished handshake has no deadline', () => {
  const room = createHandshakeLimiter()
  const visitor = admit(room, 'phone')
  room.leave(visitor)

  jest.advanceTimersByTime(HANDSHAKE_TIMEOUT_MS)

  expect(visitor.destroy).not.toHaveBeenCalled()
})

test('a flood from one address does not push out a phone in mid-handshake', () => {
  const room = createHandshakeLimiter()
  const phone = admit(room, 'phone')

  for (let count = 0; count < 2 * MAX_WAITING; count += 1) admit(room, 'stranger')

  expect(phone.destroy).not.toHaveBeenCalled()
})
