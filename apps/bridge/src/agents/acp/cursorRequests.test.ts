import { script } from '../../../../../test/support/createTestAgent'
import { until } from '../../../../../test/support/until'
import { startWireChat } from '../../../../../test/support/wireChat'

async function startRequest(method, params, chunkKind) {
  const { phone, send } = await startWireChat()
  const turn = await send(script({ request: { method, params } }))
  const { turnId, requestId } = await turn.chunk(chunkKind)
  return {
    phone,
    request: { turnId, requestId },
    outcome: async () => JSON.parse(await until(turn.text)).outcome,
  }
}

test('Cursor’s question gets the chosen options', async () => {
  const questions = [{ id: 'q', prompt: 'Which?', options: [{ id: 'a', label: 'A' }] }]
  const { phone, request, outcome } = await startRequest(
    'cursor/ask_question',
    { questions },
    'question',
  )

  await phone.call('agent.choose', { ...request, optionIds: ['a'] })

  expect(await outcome()).toEqual({
    outcome: 'answered',
    answers: [{ questionId: 'q', selectedOptionIds: ['a'] }],
  })
})

test('Cursor’s plan gets the user’s verdict', async () => {
  const { phone, request, outcome } = await startRequest(
    'cursor/create_plan',
    { plan: '1. Read' },
    'approval',
  )

  await phone.call('agent.answer', { ...request, optionId: 'rejected' })

  expect(await outcome()).toEqual({ outcome: 'rejected' })
})
