import { execFile } from 'node:child_process'
import { readFile } from 'node:fs/promises'
import { basename, dirname } from 'node:path'
import { promisify } from 'node:util'

import { countOf } from '@farperch/protocol'

import { findPlantedErrors } from '../../plantedErrors'
import { say, showPlan, type Stage, think } from '../stage'
import { callTool, edit, listSwiftFiles, read } from '../tools'

const DECLARED_NAME = /\b(?:struct|func|let|var) (\w+)/g
const LINE_NUMBER = /(?:lines? |\.swift:)(\d+)/i
const EXCERPT_LINES = 12
/** Ends each scene that a newcomer is likely to meet first, such as an empty chat's suggestions. */
const HELP_HINT = 'I’m the **demo agent**. Say `help` for a tour of a whole piece of work.'

/** The file that the prompt names, or else the project's first. */
async function findSubject(stage: Stage): Promise<string> {
  const paths = await listSwiftFiles(stage)
  const subject =
    paths.find((path) => stage.text.toLowerCase().includes(basename(path).toLowerCase())) ??
    paths[0]
  if (!subject) throw new Error('The demo agent works only in a folder with Swift files.')

  return subject
}

export async function explain(stage: Stage): Promise<void> {
  const path = await findSubject(stage)
  await think(stage, `I’ll read ${basename(path)} and the files beside it first.`)

  const source = await read(stage, path)
  const neighbours = (await listSwiftFiles(stage)).filter(
    (other) => other !== path && dirname(other) === dirname(path),
  )
  for (const neighbour of neighbours.slice(0, 2)) await read(stage, neighbour)

  const lines = source.trimEnd().split('\n')
  const names = [...source.matchAll(DECLARED_NAME)].slice(0, 3).map(([, name]) => `\`${name}\``)
  await say(
    stage,
    `\`${basename(path)}\` has ${lines.length} lines, and declares ${names.join(', ')}. It starts like this:`,
    ['```swift', ...lines.slice(0, EXCERPT_LINES), '```'].join('\n'),
    '## One thing to know',
    HELP_HINT,
  )
}

export async function fixBuild(stage: Stage): Promise<void> {
  const errors = await findPlantedErrors(stage.cwd)
  if (errors.length === 0) {
    return say(stage, 'I found nothing here that my script can fix. Build it again to check.')
  }

  const steps = errors.map(({ path }) => `Fix ${basename(path)}`)
  for (const [index, { path, broken, fixed }] of errors.entries()) {
    await showPlan(stage, steps, index)
    await read(stage, path)

    const wasEdited = await edit(stage, path, (text) => text.replace(broken, () => fixed))
    if (!wasEdited) return say(stage, 'I’ve left that file as it was.')
  }

  await showPlan(stage, steps, steps.length)
  await say(
    stage,
    `I fixed ${countOf(errors.length, 'error')}. The next build should pass.`,
    HELP_HINT,
  )
}

export async function addComment(stage: Stage): Promise<void> {
  const path = await findSubject(stage)
  const lines = (await read(stage, path)).split('\n')
  const index = Number(LINE_NUMBER.exec(stage.text)?.[1] ?? 1) - 1
  const indent = /^\s*/.exec(lines[index] ?? '')?.[0] ?? ''

  await say(
    stage,
    `My script can’t judge code, but it can edit it. I’ll mark line ${index + 1} for a closer look.`,
  )
  const wasEdited = await edit(stage, path, () =>
    lines.toSpliced(index, 0, `${indent}// Worth a closer look.`).join('\n'),
  )
  await say(
    stage,
    wasEdited ? 'Done. You’ll find it under Changes.' : 'I’ve left the file as it was.',
  )
}

export async function search(stage: Stage): Promise<void> {
  const word = stage.text.match(/\w+/g)?.at(-1) ?? ''
  const names: string[] = []
  for (const path of await listSwiftFiles(stage)) {
    if ((await readFile(path, 'utf8')).includes(word)) names.push(basename(path))
  }

  await callTool(stage, { kind: 'search', title: `Search for “${word}”` }, () =>
    Promise.resolve(names.join('\n')),
  )
  await say(
    stage,
    `\`${word}\` is in ${countOf(names.length, 'Swift file')}.`,
    names.map((name) => `- ${name}`).join('\n'),
  )
}

export async function runCommand(stage: Stage): Promise<void> {
  const args = ['status', '--short', '--branch']
  const command = ['git', ...args].join(' ')
  const runGit = async () => (await promisify(execFile)('git', args, { cwd: stage.cwd })).stdout

  const output = await callTool(
    stage,
    { kind: 'execute', title: command, rawInput: { command } },
    runGit,
  )
  await say(
    stage,
    output === undefined
      ? 'I didn’t run it.'
      : 'That is the one command in my script. Tap its step for the output.',
    HELP_HINT,
  )
}
