import { randomUUID } from 'node:crypto'

import { pause, say, type Stage } from '../stage'
import { askQuestion } from './showcaseScenes'

const SERVER_MS = 30_000
const QUESTION_DELAY_MS = 5000

export async function serveInBackground(stage: Stage): Promise<void> {
  const toolCallId = randomUUID()
  const command = 'swift run TideServer'
  await stage.send({
    sessionUpdate: 'tool_call',
    toolCallId,
    kind: 'execute',
    title: command,
    status: 'in_progress',
    rawInput: { command },
  })
  await say(stage, 'The server runs for 30 seconds after my turn, unless you tap Stop.')

  pause(stage, SERVER_MS)
    .then(() => stage.send({ sessionUpdate: 'tool_call_update', toolCallId, status: 'completed' }))
    .catch(console.error)
}

export async function askAfterwards(stage: Stage): Promise<void> {
  await say(stage, 'My turn ends here. In five seconds I’ll ask you something, so look away.')

  pause(stage, QUESTION_DELAY_MS)
    .then(() => askQuestion(stage))
    .catch(console.error)
}
