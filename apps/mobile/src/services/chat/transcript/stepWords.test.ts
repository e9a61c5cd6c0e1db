import { toolChunk } from '../../../../../../test/support/replies'
import { groupSteps } from './steps'
import { describeStep, summariseSteps } from './stepWords'

const on = (path, action, changes = {}) => toolChunk({ action, files: [{ path }], ...changes })
const stepsOf = (...parts) => groupSteps(parts, 0, true)[0].steps

test.each([
  ['Couldn’t read Tide.swift', on('/Tide.swift', 'read', { status: 'failed' })],
  ['Reading Tide.swift', on('/Tide.swift', 'read', { status: 'running' })],
  ['Deleted Tide.swift', on('/Tide.swift', 'edit', { editKind: 'delete' })],
  ['Failed: swift test', toolChunk({ command: 'sh -c "swift test"', exitCode: 1 })],
])('a step says "%s"', (words, part) => {
  const { verb, subject } = describeStep(stepsOf(part)[0])

  expect(`${verb} ${subject}`).toBe(words)
})

test.each([
  [
    'Read 2 files, edited 1, ran 1 command',
    [on('/a', 'read'), toolChunk(), on('/b', 'read'), on('/a', 'read'), on('/a', 'edit')],
  ],
  [
    'Thought, searched twice',
    [{ kind: 'thought', text: 'Hm' }, on('/', 'search'), on('/', 'search')],
  ],
])('folded steps say "%s"', (words, parts) => {
  expect(summariseSteps(stepsOf(...parts))).toBe(words)
})
