import { MAX_PIECE_BYTES } from '@farperch/protocol'

import { fc } from '../../../../../test/support/properties'
import { KEPT_OUTPUT_LENGTH } from './toolOutput'
import { createTranslator } from './translator'

const says = (text, messageId?) => ({
  sessionUpdate: 'agent_message_chunk',
  content: { type: 'text', text },
  messageId,
})
const starts = (fields) => ({
  sessionUpdate: 'tool_call',
  toolCallId: 'tool',
  title: 'Terminal',
  kind: 'execute',
  ...fields,
})
const updates = (fields) => ({ sessionUpdate: 'tool_call_update', toolCallId: 'tool', ...fields })
const text = (words) => [{ type: 'content', content: { type: 'text', text: words } }]
const diff = (oldText, newText) => [{ type: 'diff', path: '/a.swift', oldText, newText }]
const prints = (data) => updates({ _meta: { terminal_output_delta: { data } } })

function translateAll(...all) {
  const translator = createTranslator()
  const chunks = [...all.flatMap(translator.translate), ...translator.finishTurn()]
  const ofKind = (kind) => chunks.filter((chunk) => chunk.kind === kind)
  return {
    ofKind,
    joined: (kind) =>
      ofKind(kind)
        .map((chunk) => chunk.text)
        .join(''),
  }
}

describe('prose', () => {
  test('comes out whole, in whole characters, wherever the agent splits it', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), fc.nat(20), (words, cut) => {
        const chunks = translateAll(says(words.slice(0, cut)), says(words.slice(cut))).ofKind(
          'text',
        )
        expect(Buffer.concat(chunks.map((chunk) => Buffer.from(chunk.text))).toString()).toBe(words)
      }),
    )
  })

  test('goes in pieces of at most 256 KB', () => {
    const chunks = translateAll(says('\u0001🌊'.repeat(200_000))).ofKind('text')

    expect(
      chunks.filter((chunk) => Buffer.byteLength(JSON.stringify(chunk)) > MAX_PIECE_BYTES),
    ).toEqual([])
  })

  test('of a new message starts a new paragraph', () => {
    expect(translateAll(says('One', 'a'), says('.', 'a'), says('Two.', 'b')).joined('text')).toBe(
      'One.\n\nTwo.',
    )
  })
})

describe('a command’s output', () => {
  test.each([
    [
      'in a fence at the end',
      [
        updates({ rawInput: {}, content: text('Builds it') }),
        updates({ status: 'completed', content: text('```console\nok\n\n```') }),
      ],
    ],
    ['in deltas', [prints('o'), prints('k\n')]],
    [
      'as growing snapshots',
      [
        updates({ content: text('o') }),
        updates({
          status: 'completed',
          content: text('ok\n<shellId: 0 completed with exit code 0>'),
        }),
      ],
    ],
    [
      'in deltas and then whole',
      [prints('o'), updates({ _meta: { terminal_output: { data: 'ok\n' } } })],
    ],
    ['with colours', [prints('\u001B[32mok\u001B[0m\n')]],
  ])('is read when it comes %s', (_name, later) => {
    expect(translateAll(starts({}), ...later).joined('output')).toBe('ok\n')
  })

  test('of 10 MB is its start and its end, with the cut counted', () => {
    const output = `START${'x'.repeat(10_000_000 - 8)}END`

    expect(translateAll(starts({}), prints(output)).ofKind('output')).toMatchObject([
      { text: expect.stringMatching(/^STARTx+$/) },
      {
        text: expect.stringMatching(/^x+END$/),
        omittedBefore: 10_000_000 - 2 * KEPT_OUTPUT_LENGTH,
      },
    ])
  })
})

test.each([
  { _meta: { terminal_exit: { exit_code: 2 } } },
  { rawOutput: { contents: [{ exitCode: 2 }] } },
])('an exit code is read from %j', (fields) => {
  expect(translateAll(starts({}), updates(fields)).ofKind('tool').at(-1)).toMatchObject({
    exitCode: 2,
  })
})

test('a file that was read is not sent along', () => {
  const { ofKind } = translateAll(
    starts({ kind: 'read', locations: [{ path: '/a.swift' }] }),
    updates({ status: 'completed', content: text('secret') }),
  )

  expect(ofKind('output')).toEqual([])
})

test('an update that changes nothing sends nothing', () => {
  expect(
    translateAll(starts({ status: 'pending' }), updates({ status: 'in_progress' })).ofKind('tool'),
  ).toHaveLength(1)
})

test('a later diff replaces the earlier one', () => {
  const { ofKind } = translateAll(
    starts({ kind: 'edit', content: diff('b', 'c') }),
    updates({ content: diff('a\nb', 'a\nc') }),
  )

  const lines = [
    { kind: 'context', text: 'a' },
    { kind: 'removed', text: 'b' },
    { kind: 'added', text: 'c' },
  ]
  expect(ofKind('tool').at(-1).diffs).toMatchObject([{ added: 1, removed: 1, hunks: [{ lines }] }])
})

test('a diff too long to send is still counted in full', () => {
  const [tool] = translateAll(
    starts({ kind: 'edit', content: diff(null, 'line\n'.repeat(20_000)) }),
  ).ofKind('tool')

  expect(tool.diffs).toMatchObject([{ added: 20_000, omittedLines: expect.any(Number) }])
})

test('output that starts over replaces what came before', () => {
  const { ofKind } = translateAll(starts({}), prints('Working'), updates({ content: text('Done') }))

  expect(ofKind('output').at(-1)).toMatchObject({ text: 'Done', replaces: true })
})

describe('a command that Cursor calls completed, with exit code 1,', () => {
  const rawOutput = { exitCode: 1, stdout: 'Building\n', stderr: 'No such module' }
  const translate = () => translateAll(starts({}), updates({ status: 'completed', rawOutput }))

  test('has failed', () => {
    expect(translate().ofKind('tool').at(-1)).toMatchObject({ status: 'failed', exitCode: 1 })
  })

  test('has its output', () => {
    expect(translate().joined('output')).toBe('Building\nNo such module')
  })
})

test.each([
  ['result', { result: { content: [{ type: 'text', text: '3 issues' }] }, error: null }],
  ['structured result', { result: { content: [], structuredContent: ['3 issues'] }, error: null }],
  ['error', { result: null, error: { message: '3 issues' } }],
])('the %s of Codex’s MCP call is its output', (_name, rawOutput) => {
  const { joined } = translateAll(
    starts({ kind: 'other' }),
    updates({ status: 'completed', rawOutput }),
  )

  expect(joined('output')).toContain('3 issues')
})

test.each([
  { kind: 'delete' },
  { kind: 'edit', content: [{ ...diff('a', '')[0], _meta: { kind: 'delete' } }] },
])('a deletion is told from an edit: %#', (fields) => {
  const { ofKind } = translateAll(starts(fields), updates({ status: 'completed' }))

  expect(ofKind('tool').at(-1).editKind).toBe('delete')
})

describe('a sub-agent’s', () => {
  const bySubAgent = (update) => ({ ...update, _meta: { claudeCode: { parentToolUseId: 'tool' } } })

  test('text is its call’s output, and not part of the reply', () => {
    const { joined } = translateAll(
      starts({ kind: 'think' }),
      bySubAgent(says('Looking')),
      says('Found'),
    )

    expect([joined('output'), joined('text')]).toEqual(['Looking', 'Found'])
  })

  test('plan does not replace the agent’s', () => {
    const plan = (content) => ({ sessionUpdate: 'plan', entries: [{ content, status: 'pending' }] })

    const { ofKind } = translateAll(plan('Main'), bySubAgent(plan('Side')))

    expect(ofKind('plan')).toMatchObject([{ steps: [{ text: 'Main' }] }])
  })

  test('calls name their parent', () => {
    const [tool] = translateAll(bySubAgent(starts({ toolCallId: 'child' }))).ofKind('tool')

    expect(tool.parentToolId).toBe('tool')
  })
})
