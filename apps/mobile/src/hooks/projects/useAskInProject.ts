import type { Quote } from '../../types/draft'
import { type Action, useAction } from '../common/useAction'
import { useMac } from '../common/useMac'
import { useShowTab } from '../common/useShowTab'

/** Adds words and quotes to the draft of the project's chat, and goes there. */
export function useAskInProject(projectPath: string): Action<(string | Quote)[]> {
  const { drafts } = useMac().composer
  const showTab = useShowTab()

  return useAction(async (...additions: (string | Quote)[]) => {
    await drafts.addToProject(projectPath, ...additions)
    showTab('Chat')
  })
}
