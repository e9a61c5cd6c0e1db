import { type Action, useAction } from './useAction'
import { useMac } from './useMac'
import { useShowTab } from './useShowTab'

export function useChatInProject(): Action<[projectPath: string]> {
  const { sessions } = useMac()
  const showTab = useShowTab()

  return useAction(async (projectPath: string) => {
    await sessions.startNew({ projectPath })
    showTab('Chat')
  })
}
