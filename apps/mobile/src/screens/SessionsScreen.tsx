import { useState } from 'react'

import { SessionSheets } from '../components/history/SessionSheets'
import { SessionsPane } from '../components/history/SessionsPane'
import type { SessionTask } from '../components/sessions/SessionRow'
import { Screen } from '../components/ui/Screen'

export function SessionsScreen() {
  const [query, setQuery] = useState('')
  const [task, setTask] = useState<SessionTask>()

  return (
    <Screen>
      <SessionsPane query={query} onQueryChange={setQuery} onTask={setTask} />
      <SessionSheets task={task} onTask={setTask} />
    </Screen>
  )
}
