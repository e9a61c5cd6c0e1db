import { describeSessionState } from './describeSessionState'

test.each([
  [{ isUnread: true }, 'waiting', 'Needs you'],
  [{ isUnread: true }, 'working', 'Working'],
  [{ isUnread: true }, undefined, 'Unread'],
  [{ isUnread: false }, undefined, undefined],
])('a session with %j and the activity %s shows %s', (session, activity, label) => {
  expect(describeSessionState(session, activity)?.label).toBe(label)
})
