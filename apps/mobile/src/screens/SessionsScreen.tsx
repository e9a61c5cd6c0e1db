import { SessionsPane } from '../components/history/SessionsPane'
import { Screen } from '../components/ui/Screen'

export function SessionsScreen() {
  return (
    <Screen>
      <SessionsPane hasBackButton />
    </Screen>
  )
}
