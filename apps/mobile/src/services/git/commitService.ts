import { type BranchState, type ChangedFile, hasCode, toFarperchError } from '@farperch/protocol'

import {
  type CommitDraft,
  type CommitRequest,
  createCommitDraftTable,
} from '../../db/commitDraftTable'
import type { Database } from '../../device/database'
import type { PlayHaptic } from '../../device/haptics'
import { type CommitAttempt, createCommitStore, selectDraft } from '../../stores/commitStore'
import { createAutosave } from '../common/autosave'
import type { OnClose } from '../common/cleanups'
import type { RunInBackground } from '../common/toasts'
import type { Connection } from '../connection/connection'
import type { Queries } from '../connection/queries'
import { toChosenFiles } from './gitService'

interface Dependencies {
  database: Database
  macId: string
  connection: Connection
  queries: Queries
  playHaptic: PlayHaptic
  runInBackground: RunInBackground
  onClose: OnClose
}

/** A submodule can be committed only if it points to a new commit, which gives it `counts`. */
export const canCommit = ({ note, counts }: ChangedFile) =>
  note !== 'submodule' || counts !== undefined

/** A new file that no turn created starts unticked, because it may be private, like `.env`. */
const startsTicked = ({ mark, isFromTurn }: ChangedFile) => mark !== 'added' || isFromTurn === true

export const isTicked = ({ ticks }: CommitDraft, file: ChangedFile) =>
  ticks[file.path] ?? startsTicked(file)

/** Keeps each project's commit message and ticks across launches, and makes the commit. */
export async function createCommitService(dependencies: Dependencies) {
  const { database, macId, connection, queries, playHaptic, runInBackground, onClose } =
    dependencies
  const draftTable = createCommitDraftTable(database, macId)
  const store = createCommitStore(await draftTable.readAll())
  const waitingForConnection: (() => void)[] = []
  const unsavedPaths = new Set<string>()
  const autosave = createAutosave(saveDrafts, runInBackground)
  const draftOf = (projectPath: string) => selectDraft(store.getState(), projectPath)

  async function saveDrafts(): Promise<void> {
    for (const projectPath of [...unsavedPaths]) {
      const draft = draftOf(projectPath)
      await draftTable.save(projectPath, draft)
      if (draftOf(projectPath) === draft) unsavedPaths.delete(projectPath)
    }
  }

  /** The store changes first, because the text field cannot wait for the database. */
  function changeDraft(projectPath: string, changes: Partial<CommitDraft>): void {
    const draft = { ...draftOf(projectPath), ...changes }
    store.setState(({ drafts }) => ({ drafts: { ...drafts, [projectPath]: draft } }))
    unsavedPaths.add(projectPath)
    autosave.saveSoon()
  }

  /** With no `isOn`, the files go back to their default. */
  function tick(projectPath: string, files: ChangedFile[], isOn?: boolean): void {
    const ticks = { ...draftOf(projectPath).ticks }
    // A default tick is not stored, or a file would stay ticked after git stops tracking it.
    for (const file of files) ticks[file.path] = isOn === startsTicked(file) ? undefined : isOn
    changeDraft(projectPath, { ticks })
  }

  function setAttempt(projectPath: string, attempt?: CommitAttempt): void {
    store.setState(({ attempts }) => ({ attempts: { ...attempts, [projectPath]: attempt } }))
  }

  /** A restarted bridge has forgotten the request, so this checks the git log instead. */
  async function wasCommitted({ params: { projectPath, message }, headIdBefore }: CommitRequest) {
    const { headId, commits } = await connection.call('git.log', { projectPath })
    const [firstLine = ''] = message.trim().split('\n')
    return headId !== headIdBefore && commits[0]?.subject.includes(firstLine.trim()) === true
  }

  /** Retrying is safe: the bridge answers a repeated request with the commit that it made. */
  async function sendUntilAnswered(request: CommitRequest, isResumed: boolean) {
    const { params } = request

    for (let isRepeat = isResumed; ; isRepeat = true) {
      try {
        setAttempt(params.projectPath, { status: 'running' })
        await connection.call('git.commit', params).catch(async (error: unknown) => {
          const mayBeDone = isRepeat && hasCode(error, 'conflict')
          if (!mayBeDone || !(await wasCommitted(request))) throw error
        })
        return
      } catch (error) {
        if (!hasCode(error, 'offline')) throw error

        setAttempt(params.projectPath, { status: 'unanswered' })
        await new Promise<void>((resolve) => waitingForConnection.push(resolve))
      }
    }
  }

  /** A failure goes in the store, because the user may leave the screen during a slow hook. */
  async function send(request: CommitRequest, { isResumed = false } = {}) {
    const { projectPath, paths } = request.params
    let outcome: CommitAttempt | undefined

    try {
      await sendUntilAnswered(request, isResumed)
      const ticks = { ...draftOf(projectPath).ticks }
      for (const path of paths) ticks[path] = undefined
      changeDraft(projectPath, { message: '', ticks })
    } catch (error) {
      outcome = { status: 'failed', error: toFarperchError(error) }
    }

    changeDraft(projectPath, { pending: undefined })
    await queries.invalidateProject(projectPath)
    setAttempt(projectPath, outcome)
    playHaptic(outcome ? 'failure' : 'success')
  }

  function commit(projectPath: string, files: ChangedFile[], shown: BranchState): Promise<void> {
    const { message } = draftOf(projectPath)
    const params = { projectPath, ...toChosenFiles(files), message, branch: shown.name }
    const pending = { params, headIdBefore: shown.headId }

    changeDraft(projectPath, { pending })
    return send(pending)
  }

  for (const draft of Object.values(store.getState().drafts)) {
    if (draft?.pending) runInBackground(send(draft.pending, { isResumed: true }))
  }

  connection.onConnect(() => waitingForConnection.splice(0).forEach((resume) => resume()))
  onClose(autosave.close)
  return {
    store,
    tick,
    commit,
    writeMessage: (projectPath: string, message: string) => changeDraft(projectPath, { message }),
    dismissFailure: (projectPath: string) => setAttempt(projectPath),
  }
}
