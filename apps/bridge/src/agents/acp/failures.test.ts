import { slotFor } from '../slots'
import { explainFailure } from './failures'

test('a crash names the agent’s command without its arguments', () => {
  const agent = { command: 'my-agent', args: ['--api-key', 'secret'] }
  const slot = slotFor('cliAgent', { agents: { cliAgent: agent } })

  expect(explainFailure(new Error('Closed'), slot).message).toContain('run `my-agent` on your Mac')
})
