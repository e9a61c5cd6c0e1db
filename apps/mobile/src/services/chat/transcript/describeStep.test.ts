import { approvalChunk, toolChunk } from '../../../../../../test/support/replies'
import { describeStep, summariseSteps } from './describeStep'
import { groupSteps } from './steps'

const on = (path, action, changes = {}) => toolChunk({ action, files: [{ path }], ...changes })
const stepsOf = (...parts) => groupSteps(parts, 0, true)[0].steps

test.each([
  ['Couldn’t read Tide.swift', on('/Tide.swift', 'read', { status: 'failed' })],
  ['Reading Tide.swift', on('/Tide.swift', 'read', { status: 'running' })],
  ['Deleted Tide.swift', on('/Tide.swift', 'edit', { editKind: 'delete' })],
  ['Failed: swift test', toolChunk({ command: 'swift test', exitCode: 1 })],
  ['Ran ls; rm -rf Sources', toolChunk({ title: 'ls', command: 'ls; rm -rf Sources' })],
  [
    'Denied: Edit Tide.swift',
    approvalChunk({ diffs: [{ path: '/Tide.swift' }], outcome: { optionIds: ['no'] } }),
  ],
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

describe('an allowed request and its call are one step', () => {
  const allowed = (changes) =>
    approvalChunk({ toolId: 'tool', outcome: { optionIds: ['yes'] }, ...changes })
  const verbsOf = (...parts) =>
    groupSteps(parts, 0, true).flatMap(({ steps }) => steps.map((step) => describeStep(step).verb))

  test('when the command has other inputs', () => {
    const approval = allowed({ command: 'serve', detail: '{"run_in_background": true}' })

    expect(verbsOf(toolChunk({ command: 'serve' }), approval)).toEqual(['Ran'])
  })

  test('when the request is a plan', () => {
    const approval = allowed({ command: undefined, isPlan: true, detail: '1. Sort' })

    expect(verbsOf(toolChunk({ action: 'other' }), approval)).toEqual(['Plan approved'])
  })
})
