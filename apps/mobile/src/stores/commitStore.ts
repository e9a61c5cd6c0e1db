import type { FarperchError } from '@farperch/protocol'
import { createStore } from 'zustand/vanilla'

import type { CommitDraft } from '../db/commitDraftTable'

/** `unanswered` means that the connection dropped, so the commit may or may not have been made. */
export type CommitAttempt =
  { status: 'running' | 'unanswered' } | { status: 'failed'; error: FarperchError }

/** Each record is keyed by the project's path. */
interface CommitState {
  drafts: Record<string, CommitDraft | undefined>
  attempts: Record<string, CommitAttempt | undefined>
}

const EMPTY_DRAFT: CommitDraft = { message: '', ticks: {} }

export const selectDraft = ({ drafts }: CommitState, projectPath: string) =>
  drafts[projectPath] ?? EMPTY_DRAFT

export function selectIsCommitting({ attempts }: CommitState, projectPath: string): boolean {
  const attempt = attempts[projectPath]
  return attempt !== undefined && attempt.status !== 'failed'
}

export const createCommitStore = (drafts: CommitState['drafts']) =>
  createStore<CommitState>(() => ({ drafts, attempts: {} }))
