import { join } from 'node:path'

import { fc } from '../../../../../test/support/properties'
import { makeTempFolder } from '../../../../../test/support/tempFolder'
import { describeApproval } from './approvals'
import { createTranslator } from './translator'

const PROJECT = '/Tides'
const isOutsideRoots = () => Promise.reject(new Error('Forbidden'))

function ask(fields, { translator = createTranslator(), resolvePath = isOutsideRoots } = {}) {
  const request = { toolCallId: 'tool', ...fields }
  return describeApproval(request, translator.mergeRequest(request), {
    cwd: PROJECT,
    resolvePath,
  })
}

const askToRun = (rawInput, fields = {}) =>
  ask({ kind: 'execute', rawInput: { command: 'make', ...rawInput }, ...fields })
const edit = (oldText, newText, path = '/Tides/a.swift') => ({
  type: 'diff',
  path,
  oldText,
  newText,
})
const linesOf = ({ diffs }, kind) =>
  diffs[0].hunks.flatMap(({ lines }) =>
    lines.filter((line) => line.kind === kind).map(({ text }) => text),
  )

describe('a command', () => {
  test('is the one that will run, not the model’s title for it', async () => {
    expect((await askToRun({}, { title: 'Tidy up' })).command).toBe('make')
  })

  test('keeps a word with a space as one word', async () => {
    expect((await askToRun({ command: ['rm', '-rf', 'Sources copy'] })).command).toBe(
      "rm -rf 'Sources copy'",
    )
  })

  test('that only hands a script to a shell is that script', async () => {
    const script = fc.string({ unit: fc.constantFrom(...'a \'"\\$`;\n'), minLength: 1 })

    await fc.assert(
      fc.asyncProperty(script, async (text) => {
        expect((await askToRun({ command: ['/bin/zsh', '-lc', text] })).command).toBe(text)
      }),
    )
  })

  test('loses the double quotes and escapes that Codex gives its script', async () => {
    const command = String.raw`/bin/bash -lc "sed \"s/\\./a/\"; echo "'$HOME'`

    expect((await askToRun({ command })).command).toBe(String.raw`sed "s/\./a/"; echo $HOME`)
  })

  test.each([
    "/tmp/sh -c 'ls'",
    "/bin/sh -c 'ls'; rm a",
    "/bin/sh -c '$0' rm",
    '/bin/sh -c "$(cat a)"',
  ])('keeps its shell where the script is not all that runs: %s', async (command) => {
    expect((await askToRun({ command })).command).toBe(command)
  })

  test('spells out characters that would hide a part of it', async () => {
    expect((await askToRun({ command: 'ls \u202Emr\r' })).command).toBe('ls ‹U+202E›mr‹U+000D›')
  })

  test('in the project’s own folder grants nothing more', async () => {
    expect((await askToRun({ cwd: PROJECT })).grants).toBeUndefined()
  })

  test('shows an input that we do not know', async () => {
    expect((await askToRun({ dangerouslyDisableSandbox: true })).detail).toContain(
      'dangerouslyDisableSandbox',
    )
  })
})

test.each([
  ['Runs in', '/Other', () => askToRun({ cwd: '../Other' })],
  [
    'Connects to',
    'example.com (https)',
    () => askToRun({}, { title: 'https network access to example.com' }),
  ],
  [
    'Connects to',
    'Any host',
    () => ask({ rawInput: { permissions: { network: { enabled: true } } } }),
  ],
  [
    'Can write to',
    '/One\n/Two',
    () =>
      askToRun(
        { additionalPermissions: { fileSystem: { write: ['/One', '/Two'] } } },
        { locations: [{ path: '/One' }] },
      ),
  ],
  [
    'Can write to',
    '/**',
    () =>
      askToRun({
        additionalPermissions: {
          fileSystem: {
            entries: [{ access: 'write', path: { type: 'glob_pattern', pattern: '/**' } }],
          },
        },
      }),
  ],
  ['Deletes', 'a.swift', () => ask({ kind: 'delete', locations: [{ path: '/Tides/a.swift' }] })],
  [
    'Changes, with no diff given',
    '/big',
    () =>
      ask({
        kind: 'edit',
        content: [edit('a', 'b')],
        locations: [{ path: '/Tides/a.swift' }, { path: '/big' }],
      }),
  ],
])('an approval says "%s" %j', async (label, value, request) => {
  expect((await request()).grants).toEqual([{ label, value }])
})

test('a permission that we do not know shows as it came', async () => {
  expect((await askToRun({ additionalPermissions: { camera: true } })).detail).toContain('camera')
})

test('a plan shows as its own Markdown', async () => {
  const approval = await ask({ kind: 'switch_mode', rawInput: { plan: '# Plan\n\n1. Sort' } })

  expect(approval).toMatchObject({ isPlan: true, detail: '# Plan\n\n1. Sort' })
})

test('a tool with an input named plan still shows its other inputs', async () => {
  const { detail } = await ask({ kind: 'other', rawInput: { plan: 'Pro', seats: 500 } })

  expect(detail).toContain('"seats": 500')
})

test('a tool that only has a field named command shows all its input', async () => {
  expect(
    (await ask({ kind: 'other', rawInput: { command: 'drop', table: 'stations' } })).detail,
  ).toContain('stations')
})

test('a request takes its diff from the tool call of the same id', async () => {
  const translator = createTranslator()
  translator.translate({
    sessionUpdate: 'tool_call',
    toolCallId: 'tool',
    content: [edit('a', 'b')],
  })

  expect(linesOf(await ask({}, { translator }), 'added')).toEqual(['b'])
})

test('a call first heard of in its request keeps that title', async () => {
  const translator = createTranslator()
  await ask({ kind: 'execute', title: 'make' }, { translator })

  const chunks = translator.translate({
    sessionUpdate: 'tool_call_update',
    toolCallId: 'tool',
    status: 'completed',
  })

  expect(chunks).toMatchObject([{ title: 'make', action: 'command' }])
})

describe('an edit', () => {
  function askToEdit(text, fragments, rawInput = {}) {
    const path = join(makeTempFolder({ 'a.swift': text }), 'a.swift')
    const content = fragments.map(([oldText, newText]) => edit(oldText, newText, path))
    return ask({ content, rawInput }, { resolvePath: async (given) => given })
  }

  test('shows a change at the end of a very long line', async () => {
    const line = 'x'.repeat(2200)

    expect(linesOf(await ask({ content: [edit(`${line}1`, `${line}2`)] }), 'added')).toEqual([
      `${line}2`,
    ])
  })

  test('shows all of a 5,000-line file', async () => {
    const content = [edit(null, `${'x'.repeat(80)}\n`.repeat(5000))]

    expect(linesOf(await ask({ content }), 'added')).toHaveLength(5000)
  })

  test('shows every line that it brings in', async () => {
    const lines = fc.array(fc.string({ minLength: 1, maxLength: 2 }))

    await fc.assert(
      fc.asyncProperty(lines, lines, async (before, after) => {
        const shown = linesOf(
          await ask({ content: [edit(before.join('\n'), after.join('\n'))] }),
          'added',
        )

        expect(shown).toEqual(
          expect.arrayContaining(after.filter((line) => !before.includes(line))),
        )
      }),
    )
  })

  test('shows a change of line ends', async () => {
    expect(linesOf(await ask({ content: [edit('a\n', 'a\r\n')] }), 'added')).toEqual(['a␍'])
  })

  test('in two places names its file once, with the file’s line numbers', async () => {
    const { diffs } = await askToEdit(`one\n${'\n'.repeat(20)}two\n`, [
      ['one', '1'],
      ['two', '2'],
    ])

    expect(diffs).toMatchObject([{ hunks: [{ newStart: 1 }, { newStart: 19 }] }])
  })

  test('that could go in two places has no line numbers', async () => {
    const { diffs } = await askToEdit('a\na\n', [['a', 'b']])

    expect(diffs[0].hunks).toEqual([{ lines: expect.any(Array) }])
  })

  test('of every occurrence shows each', async () => {
    expect(
      linesOf(await askToEdit('a 1\na 2\n', [['a', 'b']], { replace_all: true }), 'added'),
    ).toEqual(['b 1', 'b 2'])
  })

  test('that writes over a file shows what is lost', async () => {
    expect(linesOf(await askToEdit('old\n', [[null, 'new\n']]), 'removed')).toEqual(['old'])
  })
})
