import { useAction } from '../common/useAction'
import { useMac } from '../common/useMac'
import { useShowTab } from '../common/useShowTab'

/** Makes a session the current one, and goes to Chat. */
export function useOpenSession(): (sessionId: string) => void {
  const { sessions } = useMac()
  const showTab = useShowTab()

  const open = useAction(async (sessionId: string) => {
    await sessions.open(sessionId)
    showTab('Chat')
  })
  return open.run
}
