import { foldOutput, markCut } from './outputCuts'

const linesOf = (word, count) => Array(count).fill(word).join('\n')

test('a short output is not folded', () => {
  expect(foldOutput(linesOf('ok', 20))).toBeUndefined()
})

test('a folded output keeps its two ends and the mark of its cut', () => {
  const output = linesOf('first', 100) + markCut(9000) + linesOf('last', 100)

  expect(foldOutput(output)).toEqual({
    start: linesOf('first', 6),
    foldedCount: 182,
    end: `⋯ 9,000 characters left out ⋯\n${linesOf('last', 12)}`,
  })
})
