import { useStore } from 'zustand'

import { useMac } from '../common/useMac'

/** The folder that the current session's next prompt will run in. */
export function useChatProjectPath(): string | undefined {
  const { sessions, projects } = useMac()
  const session = useStore(sessions.store, (state) => state.current)

  return useStore(projects.store, () => sessions.projectPathOf(session))
}
