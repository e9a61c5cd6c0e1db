import { mentionLines } from './askAbout'

test('code that holds a fence is quoted in a longer one', () => {
  expect(mentionLines('README.md', ['```sh'], { first: 1, last: 1 })).toBe(
    'In README.md, line 1:\n````markdown\n```sh\n````\n',
  )
})

test('long code is pointed at, and not quoted', () => {
  const lines = Array(500).fill('let tide = 1')

  expect(mentionLines('Tide.swift', lines, { first: 1, last: 500 })).toBe(
    'In Tide.swift, lines 1–500: ',
  )
})
