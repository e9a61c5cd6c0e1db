import { Readable } from 'node:stream'

import { fc } from '../../../../../test/support/properties'
import { MAX_READ_LENGTH, readLines } from './readOutput'

async function linesOf(...reads) {
  const lines = []
  const bytes = reads.map((read) => Buffer.from(read))
  await readLines(Readable.from(bytes, { objectMode: false }), (line) => lines.push(line))
  return lines
}

test('lines are the same wherever the reads are split', async () => {
  const bytes = Buffer.from('\u001b[31mmarée 🌊\u001b[0m\r\n\nno line break')

  await fc.assert(
    fc.asyncProperty(fc.nat(bytes.length), async (split) => {
      const lines = await linesOf(bytes.subarray(0, split), bytes.subarray(split))

      expect(lines).toEqual(['marée 🌊', 'no line break'])
    }),
  )
})

test('a line of 64 KB is cut short', async () => {
  const [line] = await linesOf('x'.repeat(64 * 1024))

  expect(line).toHaveLength(MAX_READ_LENGTH)
})

test('a long line keeps its end, which tells that it is a step', async () => {
  const [line] = await linesOf(`SwiftCompile ${'/a/Tide.swift '.repeat(5000)}(in target 'Tides')`)

  expect(line).toMatch(/^SwiftCompile .*….*\(in target 'Tides'\)$/)
})

test('a long line is never cut through an emoji', async () => {
  const [line] = await linesOf(`${'🌊'.repeat(MAX_READ_LENGTH)}.`)

  expect(line).toMatch(/^🌊+…🌊+\.$/u)
})
