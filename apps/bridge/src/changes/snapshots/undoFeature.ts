import type { undoCalls } from '@farperch/protocol'

import type { Feature } from '../../feature'
import type { GitContext } from '../repository'
import { toChangeList } from '../status'
import { isSkipped } from './copyTools'
import type { TurnStore } from './turnStore'
import { createUndo, REDO, UNDO } from './undo'

export function createUndoFeature(
  context: GitContext,
  store: TurnStore,
  isWorkingIn: (folder: string) => boolean,
): Feature<typeof undoCalls> {
  const undo = createUndo(context, store, isWorkingIn)

  return {
    handlers: {
      async 'agent.changes'({ projectPath, turnId }) {
        const folder = await context.roots.resolve(projectPath)
        const record = turnId
          ? store.get(turnId)
          : store.list().findLast((each) => each.folder === folder)
        if (record?.folder !== folder) return toChangeList([], false)

        const { sessionId, endedAt, isUndone, files, edits } = record
        const turn = { id: record.turnId, sessionId, endedAt, isUndone }
        return { ...toChangeList(files, edits.some(isSkipped)), turn }
      },

      'agent.previewUndo': ({ turnId }) => undo.preview(turnId, UNDO),
      'agent.previewRedo': ({ turnId }) => undo.preview(turnId, REDO),
      'agent.undo': ({ turnId }) => undo.apply(turnId, UNDO),
      'agent.redo': ({ turnId }) => undo.apply(turnId, REDO),
    },
    close: store.close,
  }
}
