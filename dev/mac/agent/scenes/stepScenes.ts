import { randomUUID } from 'node:crypto'
import { readFile, rm, writeFile } from 'node:fs/promises'
import { basename, join } from 'node:path'

import type { PermissionOption, SessionUpdate } from '@agentclientprotocol/sdk'

import { pause, say, showPlan, type Stage, think } from '../stage'
import { callTool, edit, listSwiftFiles, read } from '../tools'
import { refactor } from './reviewScenes'
import { spent } from './usageScenes'

const TEST_COUNT = 40
const TEST_MS = 100
const TABLE_LINES = 5000
const MARK = '// Checked from the phone.\n'
const PLAN = `## Sort the tides by time

1. Sort once, when \`TideTable\` loads.
2. Add a test for an empty table.
3. Redraw the widget’s preview.`
const PLAN_OPTIONS: PermissionOption[] = [
  { optionId: 'yes', name: 'Yes, and ask before each edit', kind: 'allow_once' },
  { optionId: 'no', name: 'No, keep planning', kind: 'reject_once' },
]

function searchFor(stage: Stage, word: string, paths: string[]) {
  const names = paths.map((path) => basename(path)).join('\n')
  return callTool(stage, { kind: 'search', title: `Search for “${word}”` }, () =>
    Promise.resolve(names),
  )
}

/** Streams a progress bar and a long output, and then fails. */
async function failTests(stage: Stage): Promise<void> {
  const toolCallId = randomUUID()
  const update = { sessionUpdate: 'tool_call_update', toolCallId } as const
  const command = 'swift test'
  const lines = [
    ...['10%\r', '50%\r', '100%\n'].map((progress) => `Building ${progress}`),
    ...Array.from({ length: TEST_COUNT }, (_, index) => `Test tide${index + 1} passed\n`),
    'Test emptyTable failed: expected nil\n',
  ]

  await stage.send({
    sessionUpdate: 'tool_call',
    toolCallId,
    kind: 'execute',
    title: command,
    rawInput: { command },
  })
  for (const data of lines) {
    await stage.send({ ...update, _meta: { terminal_output_delta: { data } } })
    await pause(stage, TEST_MS)
  }
  await stage.send({ ...update, status: 'completed', _meta: { terminal_exit: { exit_code: 1 } } })
}

export async function workInSteps(stage: Stage): Promise<void> {
  const paths = (await listSwiftFiles(stage)).slice(0, 4)
  const [first = ''] = paths

  await think(stage, 'I’ll look around before I change anything.')
  for (const path of paths) await read(stage, path)
  await searchFor(stage, 'import', paths)
  await searchFor(stage, 'struct', paths)
  await say(stage, `Everything starts in \`${basename(first)}\`, so I’ll leave my mark there.`)

  const wasEdited = await edit(stage, first, (text) => MARK + text)
  if (!wasEdited) return say(stage, 'I’ve left the file as it was.')

  await say(stage, 'Now the tests.')
  await failTests(stage)
  await say(stage, 'One test fails, as my script has it. Tap the step for its output.')
}

export async function editThreeFiles(stage: Stage): Promise<void> {
  const rows = Array.from(
    { length: TABLE_LINES },
    (_, index) => `${index + 1},North Quay,${index % 5}.2\n`,
  )
  const marks = (await listSwiftFiles(stage)).slice(0, 2).map(async (path) => {
    const oldText = await readFile(path, 'utf8')
    return { path, oldText, newText: MARK + oldText }
  })
  const edits = [
    ...(await Promise.all(marks)),
    { path: join(stage.cwd, 'tides.csv'), newText: rows.join('') },
  ]

  const content = edits.map((each) => ({ type: 'diff' as const, ...each }))
  const result = await callTool(stage, { kind: 'edit', title: 'Edit files', content }, async () => {
    for (const { path, newText } of edits) await writeFile(path, newText)
    return ''
  })
  await say(stage, result === undefined ? 'I changed nothing.' : 'I changed all three.')
}

/** Two requests at once, one of which reaches outside the project. */
export async function askForAccess(stage: Stage): Promise<void> {
  const path = join(stage.cwd, 'tides.csv')
  const rawInput = {
    command: ['curl', '-o', 'Tide tables.csv', 'https://example.com/tides'],
    cwd: '/tmp',
    additionalPermissions: { fileSystem: { write: ['/tmp'] } },
  }

  await Promise.all([
    callTool(
      stage,
      { kind: 'execute', title: 'https network access to example.com', rawInput },
      () => Promise.resolve('The demo connects to nothing.'),
    ),
    callTool(stage, { kind: 'delete', title: 'Delete tides.csv', locations: [{ path }] }, () =>
      rm(path, { force: true }).then(() => ''),
    ),
  ])
  await say(stage, 'Each request showed all that it would allow.')
}

/** Asks to carry out a plan. Once it is approved, the agent changes its own mode. */
export async function askToApprovePlan(stage: Stage): Promise<void> {
  const { client, sessionId, startAsking } = stage
  if (!startAsking) return say(stage, PLAN, 'Tap **Allow edits**, and then say `refactor`.')

  await think(stage, 'The order of the tides is the weak spot.')
  const { outcome } = await client.request('session/request_permission', {
    sessionId,
    toolCall: { toolCallId: randomUUID(), kind: 'switch_mode', rawInput: { plan: PLAN } },
    options: PLAN_OPTIONS,
  })
  if (outcome.outcome !== 'selected' || outcome.optionId === 'no') {
    return say(stage, 'I changed nothing.')
  }

  await startAsking()
  await refactor({ ...stage, asksFirst: true })
}

export async function delegate(stage: Stage): Promise<void> {
  const toolCallId = randomUUID()
  const _meta = { claudeCode: { parentToolUseId: toolCallId } }
  const subAgent = { ...stage, send: (update: SessionUpdate) => stage.send({ ...update, _meta }) }

  await showPlan(stage, ['Send a sub-agent'], 0)
  await stage.send({
    sessionUpdate: 'tool_call',
    toolCallId,
    kind: 'think',
    title: 'Survey the project',
  })
  await showPlan(subAgent, ['Read two files'], 0)
  for (const path of (await listSwiftFiles(stage)).slice(0, 2)) await read(subAgent, path)
  await say(subAgent, 'Both files are short and tidy.')
  await stage.send({ sessionUpdate: 'tool_call_update', toolCallId, status: 'completed' })
  await showPlan(stage, ['Send a sub-agent'], 1)
  await say(stage, 'My sub-agent’s work is under its step, and not in my reply.')
}

export async function compact(stage: Stage): Promise<void> {
  const update = { sessionUpdate: 'compaction_update', compactionId: randomUUID() } as const
  const text = 'The user is trying the demo agent. Nothing is left to do.'

  await stage.send({
    sessionUpdate: 'notice',
    severity: 'warning',
    title: 'Earlier details may be forgotten.',
  })
  await stage.send({ ...update, status: 'in_progress' })
  await pause(stage, 1500)
  await stage.send({ ...update, status: 'completed', summary: [{ type: 'text', text }] })
  spent.tokens = 0
}
