import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'

import { ChatPane } from '../components/chat/ChatPane'
import { SessionsPane } from '../components/history/SessionsPane'
import { Screen } from '../components/ui/Screen'
import { SplitView } from '../components/ui/SplitView'
import { usePane } from '../hooks/common/usePane'
import { readableColumn } from '../theme'

function Chat() {
  const { hasSidebar } = usePane()
  const navigation = useNavigation()

  return (
    <View style={styles.chat}>
      <ChatPane onShowSessions={hasSidebar ? undefined : () => navigation.navigate('Sessions')} />
    </View>
  )
}

export function ChatScreen() {
  return (
    <Screen reachesBottom isFullWidth>
      <SplitView sidebar={<SessionsPane hasBackButton={false} />}>
        <Chat />
      </SplitView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  chat: { ...readableColumn, flex: 1 },
})
