import { fc } from '../../../../../../test/support/properties'
import {
  approvalChunk,
  END_CHUNK,
  replyTo,
  textChunk,
  toolChunk,
} from '../../../../../../test/support/replies'
import { readProse } from '../../../db/readProse'
import { FULL_TEXT_LENGTH } from '../applyChunk'
import { createTurnReader } from './turnBlocks'

const PROMPT = { text: 'Hello', images: [], filePaths: [] }

const turnWith = (reply) => ({ id: 'turn', createdAt: 0, prompt: PROMPT, reply })
const blocksOf = (...bodies) => createTurnReader('turn')(turnWith(replyTo(bodies)), true)
const tool = (toolId, action, changes = {}) => toolChunk({ toolId, action, ...changes })

test('finished steps in a row are one block, in order with the prose', () => {
  const blocks = blocksOf(
    tool('a', 'read'),
    tool('b', 'search'),
    textChunk('So'),
    tool('c', 'read'),
    END_CHUNK,
  )

  expect(blocks.map(({ kind }) => kind)).toEqual(['prompt', 'steps', 'prose', 'steps'])
})

test.each(['# Title\n\nFirst.\n\nSecond', '- First\n- Second'])(
  'a chunk after %j changes only the last block',
  (text) => {
    const read = createTurnReader('turn')
    const reply = replyTo([tool('a', 'read'), textChunk(text)])
    const before = read(turnWith(reply), true)

    const after = read(turnWith(replyTo([textChunk(' part')], reply)), true)

    expect(after.filter((block) => !before.includes(block))).toEqual([
      after.findLast(({ kind }) => kind === 'prose'),
    ])
  },
)

test('a turn ends with the count of files that were really edited', () => {
  const edit = (toolId, path, status) => tool(toolId, 'edit', { files: [{ path }], status })

  const blocks = blocksOf(
    edit('a', '/one', 'done'),
    edit('b', '/one', 'done'),
    edit('c', '/two', 'failed'),
    END_CHUNK,
  )

  expect(blocks.at(-1)).toMatchObject({ kind: 'edits', reportedPaths: { length: 1 } })
})

test.each([
  [{ kind: 'thought', text: 'Hm' }, 'Thinking'],
  [{ kind: 'question', requestId: 'q', options: [] }, 'Waiting for you'],
])('a live turn says what the agent is doing: %#', (body, doing) => {
  expect(blocksOf(body).at(-1)).toMatchObject({ kind: 'progress', doing })
})

const statesOf = (bodies) =>
  blocksOf(...bodies)
    .filter(({ kind }) => kind === 'steps')
    .map(({ steps }) => steps.map(({ state }) => state).join())

test('a failed step has a row of its own, where it happened', () => {
  const failed = tool('c', 'command', { exitCode: 1 })

  expect(statesOf([tool('a', 'read'), tool('b', 'read'), failed, tool('d', 'read')])).toEqual([
    'done,done',
    'failed',
    'done',
  ])
})

test('a running step is the last row, in place of the progress line', () => {
  const blocks = blocksOf(tool('a', 'command', { status: 'running' }), tool('b', 'read'))

  expect(blocks.at(-1).steps).toMatchObject([{ state: 'running' }])
})

test('a step that never reported is not shown as running once the turn is stopped', () => {
  expect(statesOf([toolChunk({ status: 'running' }), { kind: 'end', status: 'stopped' }])).toEqual([
    'unfinished',
  ])
})

test('a new step leaves the rows of earlier steps the same objects', () => {
  const read = createTurnReader('turn')
  const reply = replyTo(Array.from({ length: 120 }, (_, index) => tool(`${index}`, 'read')))
  const before = read(turnWith(reply), true)

  const after = read(turnWith(replyTo([tool('new', 'read')], reply)), true)

  expect(after.filter((block) => !before.includes(block)).map(({ steps }) => steps.length)).toEqual(
    [21],
  )
})

test('a reply has the same rows whether it is read as it grows or all at once', () => {
  const id = fc.nat(70).map(String)
  const chunk = fc.oneof(
    {
      weight: 20,
      arbitrary: fc
        .tuple(id, fc.constantFrom('running', 'done', 'failed'))
        .map(([toolId, status]) => toolChunk({ toolId, status })),
    },
    id.map((toolId) => approvalChunk({ toolId, requestId: toolId })),
    id.map((requestId) => ({ kind: 'resolved', requestId, answer: { optionIds: ['yes'] } })),
    id.map((text) => ({ kind: 'plan', steps: [{ text, status: 'done' }] })),
    id.map(textChunk),
  )

  fc.assert(
    fc.property(fc.array(fc.array(chunk), { maxLength: 25, size: 'max' }), (frames) => {
      const read = createTurnReader('turn')
      let reply = replyTo([])
      for (const frame of frames) {
        reply = replyTo(frame, reply)
        read(turnWith(reply), true)
      }

      expect(JSON.stringify(read(turnWith(reply), true))).toBe(
        JSON.stringify(blocksOf(...frames.flat())),
      )
    }),
  )
})

describe('a tool call and its approval', () => {
  const call = (status) => toolChunk({ command: 'make', status })
  const asked = (changes = {}) => approvalChunk({ toolId: 'tool', command: 'make', ...changes })
  const withdrawn = { kind: 'resolved', requestId: 'request' }
  const answered = (optionId) => ({ ...withdrawn, answer: { optionIds: [optionId] } })

  test('have no row while the approval waits', () => {
    expect(statesOf([call('running'), asked()])).toEqual([])
  })

  test.each([
    ['once denied', [call('failed'), asked(), answered('no')]],
    ['once withdrawn', [call('running'), asked(), withdrawn]],
  ])('share the approval’s row %s', (_name, bodies) => {
    expect(statesOf(bodies)).toEqual(['decided'])
  })

  test('share the call’s row once allowed', () => {
    expect(statesOf([call('done'), asked(), answered('yes')])).toEqual(['done'])
  })

  test.each([
    ['the call went ahead although denied', [call('done'), asked(), answered('no')]],
    ['another command was allowed', [call('done'), asked({ command: 'ls' }), answered('yes')]],
  ])('both show when %s', (_name, bodies) => {
    expect(statesOf(bodies)).toEqual(['done', 'decided'])
  })
})

describe('text that runs past a full part', () => {
  const start = `${'x'.repeat(FULL_TEXT_LENGTH)}\n\n**High`
  const bodies = [textChunk(start), textChunk(' tide**')]

  test('goes on in a new part', () => {
    expect(replyTo(bodies).parts).toHaveLength(2)
  })

  test('is shown without a break', () => {
    const read = createTurnReader('turn')
    read(turnWith(replyTo(bodies.slice(0, 1))), true)

    const blocks = read(turnWith(replyTo([...bodies, END_CHUNK])), true)

    expect(blocks.at(-1).markdown.content).toEqual([{ text: 'High tide', isBold: true }])
  })

  test('is copied without a break', () => {
    expect(readProse(replyTo(bodies).parts)).toBe(`${start} tide**`)
  })
})
