import { existsSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

import { createBuildRunTable } from '@farperch/mobile/src/db/buildRunTable'
import { createTurnTable } from '@farperch/mobile/src/db/turnTable'
import { isBuildActive } from '@farperch/protocol'

import { chatOn } from '../support/chatApp'
import { createTestAgent, script } from '../support/createTestAgent'
import { isRunning } from '../support/isRunning'
import { createTestXcode } from '../support/testXcode'
import { until } from '../support/until'
import { startBridgeProcess } from './bridgeProcess'
import { startFaultyPhone } from './faultyPhone'

/** Set STORMS to try more seeds. */
export const SEEDS = Array.from(
  { length: Number(process.env.STORMS ?? 3) },
  (_, index) => index + 1,
)

const CHATS_ON_EACH_PHONE = 5
const PROMPTS_IN_EACH_CHAT = 3
const STEPS = Array.from({ length: 60 }, (_, index) => `step ${index + 1}`)
const BUILD = {
  action: 'build',
  scheme: 'Tides',
  simulatorId: 'PHONE',
  simulatorName: 'iPhone 17',
} as const
const PRINT_STEPS = `echo $$ >> runs.pid; for n in $(seq ${STEPS.length}); do echo "step $n"; sleep 0.03; done`

/** A build, and two scripts on each phone. */
export const RUN_COUNT = 5
/** Every reply of both phones, and each run's log. */
export const RESULT_COUNT = 2 * CHATS_ON_EACH_PHONE * PROMPTS_IN_EACH_CHAT + RUN_COUNT
export const WHOLE_TEXT = STEPS.map((step) => `${step}\n`).join('')

type Phone = Awaited<ReturnType<typeof startFaultyPhone>>

/** The first step only identifies the prompt. Queued prompts run faster than the first. */
function writePrompt(sessionId: string, position: number): string {
  const pause = position === 0 ? 30 : 5
  return script(
    { stdout: `${sessionId} ${position}\n` },
    ...STEPS.flatMap((step) => [{ say: `${step}\n` }, { pause }]),
  )
}

const readPosition = (promptText: string) => Number(/ (\d+)/.exec(promptText)?.[1])

async function startChats(phone: Phone): Promise<void> {
  const { sessions } = phone.mac()
  for (let count = 0; count < CHATS_ON_EACH_PHONE; count += 1) {
    await sessions.startNew()
    for (let position = 0; position < PROMPTS_IN_EACH_CHAT; position += 1) {
      await chatOn(phone.mac()).send(writePrompt(sessions.store.getState().current.id, position))
    }
  }
}

/** Resumes each paused queue as a user would, by sending its first message. */
async function resumeQueues(phone: Phone): Promise<void> {
  const { queue, activityStore } = phone.mac().chat
  const { messages } = queue.store.getState()

  for (const message of messages) {
    const isFirst = message === messages.find(({ sessionId }) => sessionId === message.sessionId)
    if (!isFirst || message.sessionId in activityStore.getState().bySession) continue

    if (message.status === 'paused') await queue.sendNow(message)
    if (message.status === 'unsent') await queue.retry(message)
  }
}

async function startScripts(phone: Phone, projectPath: string): Promise<void> {
  for (const name of ['first', 'second']) {
    await phone.mac().builds.scripts.startTyped(projectPath, `sh -c '${PRINT_STEPS}' ${name}`)
  }
}

/** Waits for all work to finish, and then reads the results from the phone's database. */
async function readWhenSettled(phone: Phone) {
  const { macId, sessions, chat } = phone.mac()
  const turnTable = createTurnTable(await phone.database(), macId)
  const runTable = createBuildRunTable(await phone.database(), macId)

  await until(async () => {
    await phone.untilConnected()
    await Promise.allSettled([resumeQueues(phone)])

    return (
      chat.queue.store.getState().messages.length === 0 &&
      (await turnTable.listUnsettled()).length === 0 &&
      !(await runTable.list()).some(isBuildActive)
    )
  })

  const turns = await Promise.all(
    sessions.store.getState().sessions.map(({ id }) => turnTable.listLatest(id, 9)),
  )
  const replies = turns.flatMap((inChat) =>
    inChat.map(({ prompt, reply }, position) => ({
      isInOrder: readPosition(prompt.text) === position,
      isWhole: reply.status === 'complete',
      text: reply.parts.map((part) => (part.kind === 'text' ? part.text : '')).join(''),
    })),
  )

  const builds = (await runTable.list()).map(async ({ id, status }) => ({
    isInOrder: true,
    isWhole: status === 'succeeded',
    text: (await runTable.readLog(id)).map(({ text }) => `${text}\n`).join(''),
  }))
  return [...replies, ...(await Promise.all(builds))]
}

/** Two phones with ten chats, their queues, a build and four scripts, on one real bridge. */
export async function startStorm() {
  const agent = createTestAgent()
  const bridge = await startBridgeProcess({
    'claude-agent-acp': agent.program,
    ...createTestXcode({ build: PRINT_STEPS }).programs,
  })
  const builder = await startFaultyPhone(await bridge.invite())
  const phones = [builder, await startFaultyPhone(await bridge.invite())]
  const agentPids = () => agent.received('initialize').map(({ pid }) => pid)
  const pidFile = join(bridge.root, 'runs.pid')
  const runPids = () => readFileSync(pidFile, 'utf8').trim().split('\n').map(Number)

  await Promise.all(phones.map(startChats))
  await until(() => agentPids().length === phones.length * CHATS_ON_EACH_PHONE)
  await builder.mac().builds.start({ ...BUILD, projectPath: bridge.root })
  await Promise.all(phones.map((phone) => startScripts(phone, bridge.root)))
  await until(() => existsSync(pidFile) && runPids().length === RUN_COUNT)

  function killAgent(): void {
    const pid = agentPids().find(isRunning)
    if (pid) process.kill(pid, 'SIGKILL')
  }

  return {
    phones,
    bridge,
    killAgent,
    runPids,
    promptsRun: () =>
      agent.received('session/prompt').map(({ params }) => JSON.stringify(params.prompt)),
    childPids: () => [...agentPids(), ...runPids()],
    readWhenSettled: async () => (await Promise.all(phones.map(readWhenSettled))).flat(),
  }
}
