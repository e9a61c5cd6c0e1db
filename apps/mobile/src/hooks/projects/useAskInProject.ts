import type { Quote } from '../../types/draft'
import { type Action, useAction } from '../common/useAction'
import { useMac } from '../common/useMac'
import { useShowTab } from '../common/useShowTab'

/** Adds text and quotes to the draft of the project's chat, and opens that chat. */
export function useAskInProject(projectPath: string): Action<(string | Quote)[]> {
  const { drafts } = useMac().composer
  const showTab = useShowTab()

  return useAction(async (...additions: (string | Quote)[]) => {
    await drafts.addToProject(projectPath, ...additions)
    showTab('Chat')
  })
}
