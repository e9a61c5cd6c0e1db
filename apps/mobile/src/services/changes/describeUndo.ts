import { countOf, type UndoPreview } from '@farperch/protocol'

import type { UndoAction } from '../../types/changes'
import { fileNameOf } from '../common/paths'

const MAX_NAMES = 3

const isClash = ({ action }: { action: UndoAction }) => action === 'clash'
const isLeftAlone = ({ action }: { action: UndoAction }) => action === 'skip' || action === 'keep'

/** Groups the files by action. A clash blocks the whole undo, so then only clashes are listed. */
export function groupByAction({ files }: UndoPreview): { action: UndoAction; paths: string[] }[] {
  const shown = files.some(isClash) ? files.filter(isClash) : files

  return [...new Set(shown.map(({ action }) => action))].map((action) => ({
    action,
    paths: shown.filter((file) => file.action === action).map(({ path }) => path),
  }))
}

/** Returns why the undo is blocked, or undefined if it can go ahead. */
export function findUndoBlocker({ files }: UndoPreview): string | undefined {
  if (files.some(isClash)) {
    return 'Nothing has been changed. Undo the later edit first, or ask the agent.'
  }
  if (files.length > 0 && files.every(isLeftAlone)) {
    return 'Nothing here can be restored. Ask the agent.'
  }
}

/** A snapshot cannot tell who made a change, so this warns of edits that others may have made. */
function warnAboutOtherEdits({ files, wasShared }: UndoPreview, reportedPaths?: string[]): string {
  if (files.length === 0) return 'The files are already as they were before the turn.'
  if (wasShared) {
    return 'Another chat worked in this project during the turn. What it or anyone at the desk edited meanwhile is undone too.'
  }

  // The agent and git may encode accents differently.
  const reported = reportedPaths && new Set(reportedPaths.map((path) => path.normalize()))
  const unreported = files.filter(
    (file) => !isLeftAlone(file) && reported?.has(file.path.normalize()) === false,
  )
  if (unreported.length === 0) {
    return 'Anything edited at the desk while the turn ran is undone too.'
  }

  const names = unreported.map(({ path }) => fileNameOf(path))
  const subject = names.length > MAX_NAMES ? countOf(names.length, 'file') : names.join(', ')
  return `The agent didn’t report editing ${subject}. That came from one of its commands or from the desk, and is undone too.`
}

export function describeUndo(preview: UndoPreview, reportedPaths?: string[]): string {
  const sentences = [
    warnAboutOtherEdits(preview, reportedPaths),
    preview.hasNewCommits && 'Commits stay as they are: only the files change.',
    'You can redo it, and the agent is told with your next message.',
  ]
  return sentences.filter(Boolean).join(' ')
}
