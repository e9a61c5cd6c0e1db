import { describeSessionState, previewDraft, previewMessage } from './previews'

test.each([
  ['its last paragraph', 'I’ll look.\n\nAll 12 tests\npass.', 'All 12 tests pass.'],
  ['no Markdown marks', '- **Fixed** [`Tide.swift`](Tide.swift#L4)', 'Fixed Tide.swift'],
  [
    'the words before its code',
    'Like this:\n\n```swift\nlet a = 1\n\nlet b = 2\n```',
    'Like this:',
  ],
  ['the words before its table', 'Times:\n\n| a | b |\n|---|---|', 'Times:'],
])('a reply’s preview has %s', (_name, text, preview) => {
  expect(previewMessage({ role: 'agent', text })).toBe(preview)
})

test('a prompt’s preview says whose it is', () => {
  expect(previewMessage({ role: 'user', text: 'Run the tests' })).toBe('You: Run the tests')
})

test('a draft with no words counts its images', () => {
  expect(previewDraft({ text: '', images: [{}, {}], filePaths: [] })).toBe('2 images')
})

test.each([
  [{ isUnread: true }, 'waiting', 'Needs you'],
  [{ isUnread: true }, 'working', 'Working'],
  [{ isUnread: true }, undefined, 'Unread'],
  [{ isUnread: false }, undefined, undefined],
])('a session with %j and the activity %s shows %s', (session, activity, label) => {
  expect(describeSessionState(session, activity)?.label).toBe(label)
})
