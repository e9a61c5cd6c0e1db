import { countOf, type UndoPreview } from '@farperch/protocol'

import { fileNameOf } from '../common/paths'

const MAX_NAMES = 3

/** Why the preview cannot go ahead, if it cannot. */
export function findUndoObstacle({ files }: UndoPreview): string | undefined {
  if (files.some(({ action }) => action === 'clash')) {
    return 'While a later edit clashes, nothing is changed. Undo the later turn first, or ask the agent.'
  }
  if (files.length > 0 && files.every(({ action }) => action === 'skip' || action === 'keep')) {
    return 'Nothing here can be restored. Ask the agent.'
  }
}

/** A snapshot cannot tell who made a change, so this says who else may have. */
function warnOfOthers({ files, wasShared }: UndoPreview, reportedPaths?: string[]): string {
  if (files.length === 0) return 'The files are already as they were before the turn.'
  if (wasShared) {
    return 'Another chat worked in this project during the turn. What it or anyone at the desk edited meanwhile is undone too.'
  }

  const unreported = files.filter(
    ({ path, action }) => action !== 'skip' && reportedPaths?.includes(path) === false,
  )
  if (unreported.length === 0) {
    return 'Anything edited at the desk while the turn ran is undone too.'
  }

  const names = unreported.map(({ path }) => fileNameOf(path))
  const subject = names.length > MAX_NAMES ? countOf(names.length, 'file') : names.join(', ')
  return `The agent didn’t report editing ${subject}. That came from one of its commands or from the desk, and is undone too.`
}

export function adviseOnUndo(preview: UndoPreview, reportedPaths?: string[]): string {
  return `${warnOfOthers(preview, reportedPaths)} You can redo it, and the agent is told with your next message.`
}
