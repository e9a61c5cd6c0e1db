import { readFileName } from './fileLinks'
import { readRuns } from './inline'

const shownOf = (source) =>
  readRuns(source)
    .map(({ text }) => text)
    .join('')

test.each([
  '5~10 ms to 20~30 ms',
  'from ~5 to 6~',
  '2*3*4 and x**2 + y**2',
  'src/*.swift and test/*.swift',
  '2*3和4*5',
  '__init__.py',
  'handlers[0](event)',
  'A <b onclick="x">tag</b>',
  '[here](javascript:alert(1))',
  '[here](farperch://build)',
  '[here](tel:1)',
  '[here](//example.com/a)',
])('%s shows as it was written', (text) => {
  expect(shownOf(text)).toBe(text)
})

test.each([
  ['**结论：**构建已通过', { text: '结论：', isBold: true }],
  ['这是**“重点”**的', { text: '“重点”', isBold: true }],
  ['用**`sort()`**排序', { text: 'sort()', isBold: true, isCode: true }],
  ['使用Swift**不要**崩溃', { text: '不要', isBold: true }],
  ['Tap **Run**/**Stop**.', { text: 'Stop', isBold: true }],
  ['It is ~~late~~.', { text: 'late', isStruck: true }],
  ['It is (*late*).', { text: 'late', isItalic: true }],
])('%s is emphasised', (text, run) => {
  expect(readRuns(text)).toContainEqual(run)
})

test('<br> breaks the line', () => {
  expect(shownOf('High<br>Low<BR />Slack')).toBe('High\nLow\nSlack')
})

test('a remote image is only a link to itself', () => {
  expect(readRuns('![chart](https://example.com/a.png)')).toEqual([
    { text: '[chart]', url: 'https://example.com/a.png' },
  ])
})

test.each(['http://example.com', 'HTTPS://example.com', 'mailto:team@example.com'])(
  'a link to %s can open',
  (url) => {
    expect(readRuns(`[here](${url})`)).toEqual([{ text: 'here', url }])
  },
)

test.each([
  ['/abs/Tide.swift:42', '/abs/Tide.swift', 42],
  ['Sources/Tide.swift#L42-L50', 'Sources/Tide.swift', 42],
  ['main.swift:42:7', 'main.swift', 42],
  ['Makefile:3', 'Makefile', 3],
  ['file:///My%20App/Caf%C3%A9.swift', '/My App/Café.swift', undefined],
  ['</My App/100%dead.md:2>', '/My App/100%dead.md', 2],
  ['../README.md#usage', '../README.md', undefined],
])('a link to %s leads to a file', (href, path, line) => {
  expect(readRuns(`[here](${href})`)).toEqual([{ text: 'here', file: { path, line } }])
})

test.each(['next(after:)', 'nil', '0.6', '*.swift', 'a = b.c'])(
  '`%s` cannot name a file',
  (code) => {
    expect(readFileName(code)).toBeUndefined()
  },
)
