import { createWaitingRoom, HANDSHAKE_TIMEOUT_MS, MAX_WAITING } from './waitingRoom'

jest.useFakeTimers()

function admit(room, remoteAddress) {
  const visitor = { remoteAddress, destroy: jest.fn() }
  room.enter(visitor)
  return visitor
}

test('a handshake that takes 5 s is closed', () => {
  const visitor = admit(createWaitingRoom(), 'phone')

  jest.advanceTimersByTime(HANDSHAKE_TIMEOUT_MS)

  expect(visitor.destroy).toHaveBeenCalled()
})

test('a finished handshake has no deadline', () => {
  const room = createWaitingRoom()
  const visitor = admit(room, 'phone')
  room.leave(visitor)

  jest.advanceTimersByTime(HANDSHAKE_TIMEOUT_MS)

  expect(visitor.destroy).not.toHaveBeenCalled()
})

test('a flood from one address does not push out a phone in mid-handshake', () => {
  const room = createWaitingRoom()
  const phone = admit(room, 'phone')

  for (let count = 0; count < 2 * MAX_WAITING; count += 1) admit(room, 'stranger')

  expect(phone.destroy).not.toHaveBeenCalled()
})
