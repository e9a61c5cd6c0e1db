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

test('reads and searches in a row are one block, in order with the prose', () => {
  const blocks = blocksOf(
    tool('a', 'read'),
    tool('b', 'search'),
    textChunk('So'),
    tool('c', 'read'),
    END_CHUNK,
  )

  expect(blocks.map(({ kind }) => kind)).toEqual(['prompt', 'lookups', 'prose', 'lookups'])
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

  expect(blocks.at(-1)).toMatchObject({ kind: 'edits', fileCount: 1 })
})

test.each([
  [{ kind: 'thought', text: 'Hm' }, 'Thinking'],
  [toolChunk({ status: 'running' }), 'Running a command'],
  [{ kind: 'question', requestId: 'q', options: [] }, 'Waiting for you'],
])('a live turn says what the agent is doing: %#', (body, doing) => {
  expect(blocksOf(body).at(-1)).toMatchObject({ kind: 'progress', doing })
})

describe('a tool call and its approval', () => {
  const call = (status) => toolChunk({ command: 'make', status })
  const asked = (changes = {}) => approvalChunk({ toolId: 'tool', command: 'make', ...changes })
  const withdrawn = { kind: 'resolved', requestId: 'request' }
  const answered = (optionId) => ({ ...withdrawn, answer: { optionIds: [optionId] } })
  const cardsOf = (bodies) => blocksOf(...bodies).slice(1, -1)

  test.each([
    ['while it waits', [call('running'), asked()]],
    ['once denied', [call('failed'), asked(), answered('no')]],
    ['once withdrawn', [call('running'), asked(), withdrawn]],
  ])('share the approval’s card %s', (_name, bodies) => {
    expect(cardsOf(bodies)).toMatchObject([{ kind: 'approval' }])
  })

  test('share the call’s card once allowed', () => {
    expect(cardsOf([call('done'), asked(), answered('yes')])).toMatchObject([
      { kind: 'tool', allowance: 'allow_once' },
    ])
  })

  test.each([
    ['the call went ahead although denied', [call('done'), asked(), answered('no')]],
    ['another command was allowed', [call('done'), asked({ command: 'ls' }), answered('yes')]],
  ])('both show when %s', (_name, bodies) => {
    expect(cardsOf(bodies)).toMatchObject([{ kind: 'tool' }, { kind: 'approval' }])
  })
})

describe('text that runs past a full part', () => {
  const start = `${'x'.repeat(FULL_TEXT_LENGTH)}\n\n**High`
  const bodies = [textChunk(start), textChunk(' tide**')]

  test('goes on in a new part', () => {
    expect(replyTo(bodies).parts).toHaveLength(2)
  })

  test('is shown with no seam', () => {
    const read = createTurnReader('turn')
    read(turnWith(replyTo(bodies.slice(0, 1))), true)

    const blocks = read(turnWith(replyTo([...bodies, END_CHUNK])), true)

    expect(blocks.at(-1).markdown.runs).toEqual([{ text: 'High tide', isBold: true }])
  })

  test('is copied with no seam', () => {
    expect(readProse(replyTo(bodies).parts)).toBe(`${start} tide**`)
  })
})
