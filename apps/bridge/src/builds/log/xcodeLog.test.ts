import { fc } from '../../../../../test/support/properties'
import { createTestRunLog } from '../../../../../test/support/testRunLog'
import { createXcodeLogReader } from './xcodeLog'

const IN_TARGET = " (in target 'Tides' from project 'Tides')"
const SCRIPT_FAILED = 'Command PhaseScriptExecution failed with a nonzero exit code'

const SCRIPT = [
  `PhaseScriptExecution Lint\\ all /a/Script.sh${IN_TARGET}`,
  '    /bin/sh -c /a/Script.sh',
]
const COMPILE = `SwiftCompile normal arm64 /a/Tide.swift${IN_TARGET}`

function readFailedLog(texts: string[]) {
  const log = createTestRunLog()
  const reader = createXcodeLogReader(log)
  texts.forEach(reader.read)
  reader.finish({ hasFailed: true })
  return log
}

const readLog = (texts: string[]) => readFailedLog(texts).lines
const readOne = (text: string) => readLog([text])[0]
const readErrors = (texts: string[]) => readFailedLog(texts).errors()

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
  ['info', 'error: the following command failed with exit code 0 but produced no further output'],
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

test('a compiler’s failure that nothing explains is one error, which names its step', () => {
  const failure = 'Command SwiftCompile failed with a nonzero exit code'

  expect(readErrors([COMPILE, 'Stack dump:', failure, failure])).toMatchObject([
    { summary: 'SwiftCompile Tide.swift failed: Stack dump:' },
  ])
})

describe('a script phase', () => {
  const NOT_FOUND = '/a/Script.sh: line 2: swiftgen: command not found'

  test('that fails has its error beside its output, whatever steps follow', () => {
    const lines = readLog([...SCRIPT, NOT_FOUND, SCRIPT_FAILED, COMPILE, COMPILE])

    expect(lines.map(({ level }) => level).lastIndexOf('error')).toBe(3)
  })

  test('that fails is explained by its own output, though another step came between', () => {
    expect(readErrors([...SCRIPT, NOT_FOUND, COMPILE, SCRIPT_FAILED])).toMatchObject([
      {
        summary:
          'PhaseScriptExecution Lint all failed: Script.sh: line 2: swiftgen: command not found',
      },
    ])
  })

  test('that only the closing list names is explained by its own output', () => {
    const otherScript = [`PhaseScriptExecution Embed /a/Other.sh${IN_TARGET}`, 'No errors']
    const closing = ['** BUILD FAILED **', 'The following build commands failed:', `\t${SCRIPT[0]}`]

    expect(readErrors([...SCRIPT, NOT_FOUND, ...otherScript, ...closing])).toMatchObject([
      { summary: expect.stringMatching(/Lint all failed: .*swiftgen/) },
    ])
  })

  test('that prints an error is blamed when nothing else explains the failure', () => {
    expect(readErrors([...SCRIPT, 'error: no licence'])).toMatchObject([
      { text: 'error: no licence' },
    ])
  })

  test('that gets past an error is not blamed for a later failure', () => {
    const errors = readErrors([
      ...SCRIPT,
      "error: No such remote 'origin'",
      COMPILE,
      '/a/Tide.swift:1:2: error: no',
    ])

    expect(errors).toMatchObject([{ summary: 'Tide.swift:1:2: error: no' }])
  })
})

describe('an error in a macro', () => {
  const IN_MACRO = "macro expansion @Model:4:9: error: cannot find 'Tide' in scope"
  const origin = (path) => `\`- ${path}:7:1: note: expanded code originates here`

  test('counts once for each place that uses the macro', () => {
    const texts = ['/a/A.swift', '/a/B.swift', '/a/A.swift'].flatMap((path) => [
      IN_MACRO,
      origin(path),
    ])

    expect(readErrors(texts).map(({ location }) => location)).toEqual([
      { path: '/a/A.swift', line: 7 },
      { path: '/a/B.swift', line: 7 },
    ])
  })

  test('is moved out of a generated file', () => {
    const errors = readErrors([
      '/tmp/swift-generated-sources/@__swiftmacro_4Tide.swift:4:9: error: no',
      'var tide: Tide',
      "/a/A.swift:7:1: note: in expansion of macro 'Model' here",
    ])

    expect(errors).toMatchObject([{ summary: 'A.swift:7:1: error: no' }])
  })

  test('still counts when no note follows', () => {
    expect(readErrors([IN_MACRO])).toMatchObject([{ text: IN_MACRO }])
  })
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

test('any lines keep their text and their order', () => {
  const unit = fc.constantFrom(
    '/',
    ':1',
    ' ',
    '\\',
    'error: ',
    'Ld ',
    'macro expansion @A:1:1: ',
    IN_TARGET,
  )

  fc.assert(
    fc.property(fc.array(fc.string({ unit })), (texts) => {
      expect(readLog(texts).map(({ text }) => text)).toEqual(texts)
    }),
  )
})
