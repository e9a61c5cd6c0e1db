import { describeSessionState } from './describeSessionState'

test.each([
  [{ isUnread: true, hasDraft: true }, 'waiting', 'Needs approval'],
  [{ isUnread: true, hasDraft: true }, 'working', 'Working'],
  [{ isUnread: true, hasDraft: true }, undefined, 'Unread'],
  [{ isUnread: false, hasDraft: true }, undefined, 'Draft'],
  [{ isUnread: false, hasDraft: false }, undefined, undefined],
])('a session with %j and the activity %s shows %s', (session, activity, label) => {
  expect(describeSessionState(session, activity)?.label).toBe(label)
})
