import { type Action, useAction } from '../common/useAction'
import { useMac } from '../common/useMac'
import { useShowTab } from '../common/useShowTab'

export function useChatInProject(): Action<[projectPath: string]> {
  const { sessions } = useMac()
  const showTab = useShowTab()

  return useAction(async (projectPath: string) => {
    await sessions.startNew({ projectPath })
    showTab('Chat')
  })
}
