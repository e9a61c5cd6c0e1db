import { type Action, useAction } from './useAction'
import { useMac } from './useMac'
import { useShowTab } from './useShowTab'

/** Adds text to the draft of the project's chat, and goes there. */
export function useAskInProject(projectPath: string): Action<[text: string]> {
  const { drafts } = useMac()
  const showTab = useShowTab()

  return useAction(async (text: string) => {
    await drafts.addToProject(projectPath, text)
    showTab('Chat')
  })
}
