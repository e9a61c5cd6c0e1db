import { useNavigation } from '@react-navigation/native'

import { ChatPane } from '../components/chat/ChatPane'
import { Screen } from '../components/ui/Screen'

export function ChatScreen() {
  const navigation = useNavigation()

  return (
    <Screen reachesBottom>
      <ChatPane onShowSessions={() => navigation.navigate('Sessions')} />
    </Screen>
  )
}
