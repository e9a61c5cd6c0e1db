import { fc } from '../../../../../test/support/properties'
import { createLogReader } from './logReader'

const IN_TARGET = " (in target 'Tides' from project 'Tides')"
const SCRIPT_FAILED = 'Command PhaseScriptExecution failed with a nonzero exit code'

function readLog(texts: string[]) {
  const reader = createLogReader()
  return [...texts.map(reader.read), reader.finish()].filter(Boolean)
}

const readOne = (text: string) => createLogReader().read(text)
const readErrors = (texts: string[]) => readLog(texts).filter(({ level }) => level === 'error')

test.each([
  ['error', '/My Apps/Tide.swift:4:30: error: cannot find type'],
  ['error', "/My Apps/Tide.m:1:9: fatal error: 'Sea.h' file not found"],
  ['error', '/My Apps/Tide.swift:4: error: no column'],
  ['error', '<unknown>:0: error: unable to load standard library'],
  ['error', 'error: no such module'],
  ['error', 'Tide Tables.xcodeproj: error: Signing requires a development team.'],
  ['error', 'xcodebuild: error: Could not resolve package dependencies:'],
  ['error', "ld: library 'Sea' not found"],
  ['error', "duplicate symbol '_tide' in:"],
  ['warning', '/My Apps/Tide.swift:4:30: warning: this is an error: in Swift 6'],
  ['warning', '/My Apps/Assets.xcassets: warning: an icon is missing'],
  ['warning', 'ld: warning: ignoring duplicate libraries'],
  ['info', "   |         `- error: cannot find 'tide' in scope"],
  ['info', '104 |   log(level: error: true)'],
  ['info', 'print("Tide.swift:1:2: error: only a string")'],
  ['info', '/// Throws: error: when the tide is out'],
  ['info', '    /usr/bin/clang -Werror -c ErrorView.swift'],
  ['info', '1 error generated.'],
  ['info', '  2   -[Scheme buildWithLog:error:] (in Foundation)'],
  ['info', '2026-01-01 12:00:52.356 tool[1:2] warning: Metadata extraction skipped.'],
  ['info', 'skipping cache due to an error: no network'],
  ['info', "/a/Tide.swift:1:2: note: expanded from: error: 'x'"],
])('%s: %s', (level, text) => {
  expect(readOne(text).level).toBe(level)
})

test('an error says where it is, and is worded without its folder', () => {
  expect(readOne(`/My Apps/Tide.swift:4:30: error: no${IN_TARGET}`)).toMatchObject({
    location: { path: '/My Apps/Tide.swift', line: 4 },
    summary: 'Tide.swift:4:30: error: no',
  })
})

test('a missing symbol is one error, however often the linker restates it', () => {
  const errors = readErrors([
    'error: link command failed with exit code 1',
    'Undefined symbols for architecture arm64:',
    '  "_tide", referenced from:',
    'ld: symbol(s) not found for architecture arm64',
    'clang: error: linker command failed with exit code 1',
    'error: fatalError',
  ])

  expect(errors).toMatchObject([{ summary: 'error: Undefined symbol: _tide' }])
})

test('a failure that nothing explains is one error, which names its step', () => {
  const errors = readErrors([
    `PhaseScriptExecution Lint\\ all /a/Script.sh${IN_TARGET}`,
    SCRIPT_FAILED,
    SCRIPT_FAILED,
  ])

  expect(errors).toMatchObject([{ text: `${SCRIPT_FAILED} (PhaseScriptExecution Lint all)` }])
})

test('the short log has steps and their output, without commands or repeats', () => {
  const warning = ['/a/B.swift:1:2: warning: slow', 'let tide = 1', '    ^']
  const lines = readLog([
    `Copy /a/Tide.json /b/Tide.json${IN_TARGET}`,
    `CompileC /b/Sea.o /My\\ Apps/Open\\ Sea.m normal arm64${IN_TARGET}`,
    '    cd /a',
    ...warning,
    ...warning,
    `PhaseScriptExecution Lint /a/Script.sh${IN_TARGET}`,
    '    /bin/sh -c /a/Script.sh',
    '  3 files linted',
  ])

  expect(lines.filter((line) => !line.isDetail).map((line) => line.summary ?? line.text)).toEqual([
    'CompileC Open Sea.m',
    'B.swift:1:2: warning: slow',
    'let tide = 1',
    '    ^',
    'PhaseScriptExecution Lint',
    '  3 files linted',
  ])
})

test('each distinct error counts once, in any order and for any target', () => {
  const sighting = fc.record({ line: fc.nat(9), suffix: fc.constantFrom('', IN_TARGET) })

  fc.assert(
    fc.property(fc.array(sighting), (sightings) => {
      const texts = sightings.map(({ line, suffix }) => `/a/B.swift:${line}:1: error: no${suffix}`)

      expect(readErrors(texts)).toHaveLength(new Set(sightings.map(({ line }) => line)).size)
    }),
  )
})

test('any line keeps its text', () => {
  const unit = fc.constantFrom('/', ':', '1', ' ', '\\', 'error: ', 'Ld ', 'é', IN_TARGET)

  fc.assert(fc.property(fc.string({ unit }), (text) => expect(readOne(text).text).toBe(text)))
})
