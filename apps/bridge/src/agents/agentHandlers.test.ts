// What a client of release 1.0 relies on. Its shapes are written out here, so that a change to
// today's schemas cannot change them too.
import { idSchema } from '@farperch/protocol'
import * as v from 'valibot'

import { ASK_TO_RUN } from '../../../../test/support/agentSteps'
import { script } from '../../../../test/support/createTestAgent'
import { startWireChat } from '../../../../test/support/wireChat'

const text = v.string()
const action = v.picklist(['read', 'search', 'edit', 'command', 'fetch', 'other'])
const line = v.object({ kind: v.picklist(['context', 'added', 'removed']), text })
const hunks = v.array(v.object({ lines: v.array(line) }))
const diffs = v.optional(
  v.array(v.object({ path: text, added: v.number(), removed: v.number(), hunks })),
)

const FIELDS_BY_KIND = {
  thought: { text },
  plan: { steps: v.array(v.object({ text, status: v.picklist(['pending', 'running', 'done']) })) },
  tool: {
    toolId: text,
    action,
    title: text,
    status: v.picklist(['running', 'done', 'failed']),
    files: v.array(v.object({ path: text })),
    diffs,
  },
  output: { toolId: text, text },
  notice: { text },
  title: { title: text },
  approval: {
    requestId: text,
    options: v.array(v.object({ id: text, label: text, kind: text })),
    action: v.optional(action),
    diffs,
  },
  resolved: { requestId: text, answer: v.object({ optionIds: v.array(text) }) },
  text: { text },
  end: { status: v.picklist(['complete', 'stopped', 'failed']) },
}

const words = { type: 'text', text: 'Words' }
const update = (sessionUpdate, fields) => ({ update: { sessionUpdate, ...fields } })
const tool = (kind, status, content?) =>
  update('tool_call', { toolCallId: kind, title: kind, kind, status, content })

const SERVE = tool('execute', 'in_progress', [{ type: 'content', content: words }])
const EVERY_KIND = script(
  update('agent_thought_chunk', { content: words }),
  update('plan', { entries: [{ content: 'Read', priority: 'high', status: 'in_progress' }] }),
  tool('edit', 'completed', [{ type: 'diff', path: '/a.swift', oldText: 'a\n', newText: 'b\n' }]),
  ...['delete', 'move', 'switch_mode'].map((kind) => tool(kind, 'completed')),
  SERVE,
  update('notice', { severity: 'warning', title: 'Slow' }),
  update('session_info_update', { title: 'Tides' }),
  update('usage_update', { used: 1, size: 2 }),
  ASK_TO_RUN,
)

describe('a client of release 1.0', () => {
  test('can read each chunk of a kind that it knows', async () => {
    const { phone, send } = await startWireChat()
    const turn = await send(EVERY_KIND)
    const { requestId } = await turn.chunk('approval')
    await phone.call('agent.answer', { turnId: turn.turnId, requestId, optionId: 'yes' })
    await turn.chunk('end')

    const known = turn.chunks().filter(({ kind }) => kind in FIELDS_BY_KIND)
    const isReadable = (chunk) =>
      v.is(v.object({ sessionId: idSchema, seq: v.number(), ...FIELDS_BY_KIND[chunk.kind] }), chunk)

    expect(new Set(known.map(({ kind }) => kind))).toEqual(new Set(Object.keys(FIELDS_BY_KIND)))
    expect(known.filter((chunk) => !isReadable(chunk))).toEqual([])
  })

  test.each([
    ['a command', SERVE],
    ['a request', { afterwards: [ASK_TO_RUN] }],
  ])('can send after `end`, though %s outlasts it', async (_name, step) => {
    const { ask } = await startWireChat()
    await (await ask(script(step))).chunk('lateWork')

    expect((await ask('Next')).text()).toContain('You said: Next')
  })
})
