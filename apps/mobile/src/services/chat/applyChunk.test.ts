import {
  approvalChunk,
  END_CHUNK,
  replyTo,
  textChunk,
  toolChunk,
} from '../../../../../test/support/replies'
import { applyChunk, listWaiting } from './applyChunk'

test.each([
  ['a repeated', 1],
  ['a premature', 3],
])('%s chunk is ignored', (_name, seq) => {
  const reply = replyTo([textChunk('One')])

  expect(applyChunk(reply, { seq, kind: 'text', text: 'Other' })).toBe(reply)
})

test('text continues across a chunk of an unknown kind', () => {
  expect(replyTo([textChunk('One '), { kind: 'unknown' }, textChunk('two')]).parts).toEqual([
    textChunk('One two'),
  ])
})

test('a tool call keeps its place and its output as it changes', () => {
  const { parts } = replyTo([
    toolChunk({ status: 'running' }),
    { kind: 'output', toolId: 'tool', text: 'ok' },
    textChunk('Meanwhile'),
    toolChunk({ status: 'done' }),
  ])

  expect(parts).toMatchObject([{ status: 'done', output: 'ok' }, { text: 'Meanwhile' }])
})

test('a cut in the output is marked', () => {
  const [tool] = replyTo([
    toolChunk(),
    { kind: 'output', toolId: 'tool', text: 'end', omittedBefore: 9000 },
  ]).parts

  expect(tool.output).toBe('\n⋯ 9,000 characters left out ⋯\nend')
})

test('an output can start over', () => {
  const output = (text, replaces?) => ({ kind: 'output', toolId: 'tool', text, replaces })

  expect(replyTo([toolChunk(), output('Working'), output('Done', true)]).parts[0].output).toBe(
    'Done',
  )
})

test('a notice replaces the one with its id, and no other', () => {
  const notice = (text, noticeId?) => ({ kind: 'notice', text, noticeId })

  const { parts } = replyTo([
    notice('Compacting', 'a'),
    notice('One'),
    notice('Two'),
    notice('Compacted', 'a'),
  ])

  expect(parts.map(({ text }) => text)).toEqual(['Compacted', 'One', 'Two'])
})

test('a new plan replaces the old one', () => {
  const planOf = (status) => ({ kind: 'plan', steps: [{ text: 'Read', status }] })

  expect(replyTo([planOf('running'), planOf('done')]).parts).toEqual([planOf('done')])
})

test('text after the end starts a new paragraph', () => {
  expect(replyTo([textChunk('Done.'), END_CHUNK, textChunk('Also')]).parts).toMatchObject([
    { text: 'Done.' },
    { text: 'Also' },
  ])
})

test('text after the end leaves the reply complete', () => {
  expect(replyTo([END_CHUNK, textChunk('Also')]).status).toBe('complete')
})

test('a failed end withdraws an approval that is still waiting', () => {
  const { parts } = replyTo([approvalChunk(), { kind: 'end', status: 'failed' }])

  expect(parts).toMatchObject([{ outcome: 'withdrawn' }])
})

test('an approval outlives a turn that ends well', () => {
  expect(listWaiting(replyTo([approvalChunk(), END_CHUNK]).parts)).toHaveLength(1)
})
