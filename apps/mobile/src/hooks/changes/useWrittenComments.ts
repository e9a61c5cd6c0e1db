import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'

import { listWritten } from '../../services/changes/reviewService'
import type { ReviewComment } from '../../types/changes'
import { useMac } from '../common/useMac'

/** Returns the project's unsent review comments. */
export function useWrittenComments(projectPath: string): ReviewComment[] {
  return useStore(
    useMac().review.store,
    useShallow(({ comments }) => listWritten(comments, projectPath)),
  )
}
