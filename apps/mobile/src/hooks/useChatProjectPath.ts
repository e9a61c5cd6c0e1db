import { useStore } from 'zustand'

import { useMac } from './useMac'

/** The folder that the current session's next prompt will run in. */
export function useChatProjectPath(): string | undefined {
  const { sessionStore, projectStore, sessions } = useMac()
  const session = useStore(sessionStore, (state) => state.current)

  return useStore(projectStore, () => sessions.projectPathOf(session))
}
