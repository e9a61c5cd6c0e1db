import swift from '@ast-grep/lang-swift'
import { parse, registerDynamicLanguage } from '@ast-grep/napi'
import { tones } from '@farperch/mobile/src/theme'

import { startPairedApp } from '../support/testApp'
import { findFiles, readText } from './nativeFiles'

registerDynamicLanguage({ swift })

const swiftFiles = ['Farperch', 'FarperchWidget', 'Shared'].flatMap((folder) =>
  findFiles(`ios/${folder}`, /\.swift$/),
)

const parseSwift = (source) => parse('swift', source).root()
const allNodesOf = (node) => [node, ...node.children().flatMap(allNodesOf)]

// The parser reports no error for a missing bracket: it puts in a node with no text.
function findSyntaxErrors(source) {
  return allNodesOf(parseSwift(source))
    .filter((node) => node.kind() === 'ERROR' || node.text() === '')
    .map((node) => `${node.kind()} on line ${node.range().start.line + 1}`)
}

test.each(swiftFiles)('%s parses', (path) => {
  expect(findSyntaxErrors(readText(path))).toEqual([])
})

test('a missing bracket counts as a syntax error', () => {
  expect(findSyntaxErrors('func draw() { fill(1 }')).toEqual([') on line 1'])
})

test('the widget reads the very fields that the app writes', async () => {
  const { phone } = await startPairedApp()
  const snapshot = parseSwift(readText('ios/FarperchWidget/Snapshot.swift')).find({
    rule: { kind: 'class_declaration', regex: '^struct Snapshot' },
  })

  const fields = [...snapshot.text().matchAll(/let (\w+):/g)].map(([, name]) => name)

  expect(fields.sort()).toEqual(Object.keys(phone.device.widget.look()).sort())
})

test('the widget has the theme’s colour for each tone', () => {
  const TONE_CASE = /case \.(\w+): return Color\(hex: 0x(\w+)\)/g
  const cases = [...readText('ios/FarperchWidget/Theme.swift').matchAll(TONE_CASE)]

  expect(Object.fromEntries(cases.map(([, tone, hex]) => [tone, `#${hex}`]))).toEqual(tones)
})
