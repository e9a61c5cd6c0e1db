import { type Action, useAction } from '../common/useAction'
import { useMac } from '../common/useMac'
import { useShowTab } from '../common/useShowTab'

/** Adds text to the draft of the project's chat, and goes there. */
export function useAskInProject(projectPath: string): Action<[text: string]> {
  const { drafts } = useMac().composer
  const showTab = useShowTab()

  return useAction(async (text: string) => {
    await drafts.addToProject(projectPath, text)
    showTab('Chat')
  })
}
