import {
  countOf,
  type EditKind,
  type FileDiff,
  takeStart,
  type ToolAction,
} from '@farperch/protocol'

import type { ApprovalPart } from '../../../types/chat'
import { fileNameOf } from '../../common/paths'
import { readVerdict, type Step, type StepPart, type Verdict } from './steps'

/** This is more than fits on one line. */
const MAX_SUBJECT_LENGTH = 200
/** The longest heading that fits on the narrowest phone. */
const MAX_HEADING_LENGTH = 20

export type StepKind = ToolAction | EditKind | 'thought'

const VERBS: Partial<Record<StepKind, Partial<Record<Step['state'], string>>>> = {
  read: { running: 'Reading', done: 'Read', failed: 'Couldn’t read' },
  edit: { running: 'Editing', done: 'Edited', failed: 'Couldn’t edit' },
  delete: { running: 'Deleting', done: 'Deleted', failed: 'Couldn’t delete' },
  move: { running: 'Moving', done: 'Moved', failed: 'Couldn’t move' },
  command: { done: 'Ran' },
}

/** Prefixes for a step with no verb, such as one that only has the agent's title. */
const STATE_PREFIXES: Partial<Record<Step['state'], string>> = {
  failed: 'Failed:',
  unfinished: 'No result:',
}

const VERDICTS: Record<Verdict, string> = {
  allow_once: 'Allowed',
  allow_always: 'Always allowed',
  reject_once: 'Denied',
  reject_always: 'Always denied',
  withdrawn: 'Withdrawn',
}

const PLAN_VERDICTS: Record<Verdict, string> = {
  allow_once: 'Approved',
  allow_always: 'Approved',
  reject_once: 'Rejected',
  reject_always: 'Rejected',
  withdrawn: 'Withdrawn',
}

const FILE_KINDS: StepKind[] = ['read', 'edit', 'delete', 'move']
const EDIT_VERBS = { edit: 'Edit', delete: 'Delete', move: 'Move' }
const REQUESTS: Partial<Record<StepKind, string>> = {
  read: 'Read files',
  search: 'Search files',
  edit: 'Edit files',
  delete: 'Delete files',
  move: 'Move files',
  fetch: 'Use the network',
}

export function kindOf(part: StepPart): StepKind {
  return part.kind === 'thought' ? 'thought' : (part.editKind ?? part.action ?? 'other')
}

/** A move lists both its old and its new path, but counts as one file. */
function listPaths(part: StepPart): string[] {
  if (part.kind === 'thought') return []

  const named = part.kind === 'tool' && FILE_KINDS.includes(kindOf(part)) ? part.files : []
  const paths = [...new Set((part.diffs ?? named).map(({ path }) => path))]
  return part.editKind === 'move' ? paths.slice(0, 1) : paths
}

export function countChanges(diffs: FileDiff[]) {
  return {
    added: diffs.reduce((sum, { added }) => sum + added, 0),
    removed: diffs.reduce((sum, { removed }) => sum + removed, 0),
  }
}

export const withoutBold = (text: string) => text.replaceAll('**', '').trim()

export const describeVerdict = (approval: ApprovalPart) =>
  (approval.isPlan ? PLAN_VERDICTS : VERDICTS)[readVerdict(approval) ?? 'withdrawn']

function nameFiles(paths: string[]): string | undefined {
  return paths.length > 1 ? countOf(paths.length, 'file') : paths.map(fileNameOf)[0]
}

const toLine = (text = '') => takeStart(text, MAX_SUBJECT_LENGTH).trim().replace(/\s+/g, ' ')

/** A step in one line: "Read" and "Tide.swift". */
export function describeStep({ part, state }: Step) {
  if (part.kind === 'thought') return { verb: 'Thought', subject: '', isCode: false }
  if (part.kind === 'approval' && part.isPlan) {
    return { verb: `Plan ${describeVerdict(part).toLowerCase()}`, subject: '', isCode: false }
  }

  const files = nameFiles(listPaths(part))
  const command = files ? undefined : part.command
  const ownVerb = (files ?? command) && VERBS[kindOf(part)]?.[state]
  const asked = files ? ` ${EDIT_VERBS[part.editKind ?? 'edit']}` : ''
  const verb = part.kind === 'approval' ? `${describeVerdict(part)}:${asked}` : ownVerb

  return {
    verb: verb ?? STATE_PREFIXES[state] ?? '',
    subject: toLine(files ?? command ?? part.title),
    isCode: command !== undefined,
  }
}

const countTimes = (count: number) => ['once', 'twice'][count - 1] ?? `${count} times`

/** Summary phrases, in order. `files` is "2 files" in the first phrase, and "2" afterwards. */
const PHRASES: [StepKind, (count: number, files: string) => string][] = [
  ['thought', () => 'thought'],
  ['read', (_count, files) => `read ${files}`],
  ['edit', (_count, files) => `edited ${files}`],
  ['delete', (_count, files) => `deleted ${files}`],
  ['move', (_count, files) => `moved ${files}`],
  ['search', (count) => `searched ${countTimes(count)}`],
  ['fetch', (count) => `fetched ${countOf(count, 'page')}`],
  ['command', (count) => `ran ${countOf(count, 'command')}`],
  ['other', (count) => `used ${countOf(count, 'tool')}`],
]

/** A file that is touched twice counts once. A step that names none counts as one. */
function countTargets(steps: Step[]): number {
  const targets = steps.flatMap(({ part, position }): unknown[] => {
    const paths = listPaths(part)
    return paths.length > 0 ? paths : [position]
  })
  return new Set(targets).size
}

/** "Read 2 files, edited 2, ran 1 command". */
export function summariseSteps(steps: Step[]): string {
  const phrases: string[] = []
  let hasSaidFiles = false

  for (const [kind, phrase] of PHRASES) {
    const count = countTargets(steps.filter(({ part }) => kindOf(part) === kind))
    if (count === 0) continue

    phrases.push(phrase(count, hasSaidFiles ? String(count) : countOf(count, 'file')))
    hasSaidFiles ||= FILE_KINDS.includes(kind)
  }
  return phrases.join(', ').replace(/^./, (first) => first.toUpperCase())
}

/** A short heading for a request whose body has the details: a plan, diffs or a command. */
function summariseBody(approval: ApprovalPart): string | undefined {
  const { action = 'command', command, editKind = 'edit', isPlan } = approval
  if (isPlan) return 'Carry out this plan'

  const fileCount = listPaths(approval).length
  if (fileCount > 0) return `${EDIT_VERBS[editKind]} ${countOf(fileCount, 'file')}`

  return action === 'command' && command !== undefined ? 'Run a command' : undefined
}

/** Returns the agent's title if nothing else names the request and it won't fit the heading. */
export function findLongTitle(approval: ApprovalPart): string | undefined {
  const { title = '' } = approval
  return !summariseBody(approval) && title.length > MAX_HEADING_LENGTH ? title : undefined
}

/** A request's heading: "Edit 3 files". */
export function toApprovalTitle(approval: ApprovalPart): string {
  const title = findLongTitle(approval) ? REQUESTS[kindOf(approval)] : approval.title
  return summariseBody(approval) ?? title ?? 'Use a tool'
}
