import { describeLength, findSendBlocker, isBlankDraft } from './sendRules'

const draftOf = (text, images = []) => ({ text, images, filePaths: [] })
const IMAGE = { id: 'one', path: 'one.jpg', width: 1, height: 1, bytes: 1 }

test.each([
  [17_999, undefined],
  [18_000, '18,000 / 20,000'],
  [25_000, '25,000 / 20,000'],
])('the counter at %i characters is %s', (length, counter) => {
  expect(describeLength(draftOf('x'.repeat(length)))).toBe(counter)
})

test.each([
  ['at the limit', 'x'.repeat(20_000), undefined],
  ['at the limit but for a line break', `${'x'.repeat(20_000)}\r\n`, undefined],
  ['one over the limit', 'x'.repeat(20_001), '1 character too long'],
])('the blocker to a draft %s', (_name, text, blocker) => {
  expect(findSendBlocker(draftOf(text), { agentLabel: 'Codex' })).toBe(blocker)
})

test('an agent that takes no images still takes text', () => {
  expect(
    findSendBlocker(draftOf('hi'), { agentLabel: 'Codex', acceptsImages: false }),
  ).toBeUndefined()
})

test('spaces, line breaks and a BOM are blank', () => {
  expect(isBlankDraft(draftOf('\uFEFF \r\n\t'))).toBe(true)
})

test('an image with no words is not blank', () => {
  expect(isBlankDraft(draftOf('', [IMAGE]))).toBe(false)
})

test('an emoji counts as one character', () => {
  expect(describeLength({ text: '🌊'.repeat(19_000), images: [] })).toBe('19,000 / 20,000')
})
