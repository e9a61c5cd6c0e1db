import { replyTo, toolChunk } from '../../../../test/support/replies'
import { findPart, listChangedPositions, toolKey } from './partList'

const call = (toolId) => toolChunk({ toolId })

test('the changes between two versions are the parts written in between', () => {
  const earlier = replyTo([call('a'), call('b')])

  const later = replyTo([call('c'), call('a'), call('c')], earlier)

  expect(listChangedPositions(earlier.parts, later.parts)).toEqual([0, 2])
})

test('two replies that grow from one do not see each other’s parts', () => {
  const start = replyTo([call('a')])
  replyTo([call('b')], start)

  const { parts } = replyTo([call('c')], start)

  expect(findPart(parts, toolKey('b'))).toBeUndefined()
})
