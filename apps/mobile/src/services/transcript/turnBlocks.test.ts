import { END_CHUNK, replyTo, textChunk, toolChunk } from '../../../../../test/support/replies'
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
