import { plainTextOf } from './blocks'
import { findHeading, parseMarkdownFile, resolveLink } from './markdownFile'

test.each(['\n', '\r\n'])('front matter with %j line ends is code, not a heading', (lineEnd) => {
  expect(parseMarkdownFile(['---', 'title: Tides', '---', '# Tides'].join(lineEnd))).toMatchObject([
    { type: 'code', label: 'yaml', text: 'title: Tides' },
    { type: 'heading', depth: 1 },
  ])
})

test('the lines of a paragraph flow together, except at a hard break', () => {
  expect(plainTextOf(parseMarkdownFile('High\nand low<br>tides')[0])).toBe('High and low\ntides')
})

test.each([
  ['../README.md', '/Tides/README.md'],
  ['/Sources/Tide.swift', '/Tides/Sources/Tide.swift'],
  ['/Tides/Sources/Tide.swift', '/Tides/Sources/Tide.swift'],
])('a link to %s leads to %s', (link, path) => {
  expect(resolveLink(link, { path: '/Tides/docs/guide.md', projectPath: '/Tides' })).toBe(path)
})

test('an anchor finds its heading', () => {
  expect(findHeading(parseMarkdownFile('# Tides\n## What’s `new`?'), 'whats-new')).toBe(1)
})

test('HTML that only lays the page out is left out', () => {
  const text = '<!-- generated -->\n\n<p align="center">\n<b>Tides</b> needs <your-key> in `<div>`'

  expect(parseMarkdownFile(text).map(plainTextOf)).toEqual(['Tides needs <your-key> in <div>'])
})
