import { useNavigation } from '@react-navigation/native'
import PanelLeft from 'lucide-react-native/icons/panel-left'
import SquarePen from 'lucide-react-native/icons/square-pen'

import { PinnedRequest } from '../components/chat/PinnedRequest'
import { Transcript } from '../components/chat/Transcript'
import { Composer } from '../components/composer/Composer'
import { FirstPrompts } from '../components/composer/FirstPrompts'
import { MacHeader } from '../components/macs/MacHeader'
import { PairAgainBar } from '../components/macs/PairAgainBar'
import { AgentChips } from '../components/sessions/AgentChips'
import { IconButton } from '../components/ui/IconButton'
import { Screen } from '../components/ui/Screen'
import { useAction } from '../hooks/common/useAction'
import { useMac } from '../hooks/common/useMac'

export function ChatScreen() {
  const navigation = useNavigation()
  const startNew = useAction(useMac().sessions.startNew)

  return (
    <Screen reachesBottom>
      <MacHeader
        leading={
          <IconButton
            label="Sessions"
            icon={PanelLeft}
            onPress={() => navigation.navigate('Sessions')}
          />
        }
        trailing={<IconButton label="New chat" icon={SquarePen} onPress={startNew.run} />}
      />
      <PairAgainBar />
      <AgentChips />
      <Transcript whenEmpty={<FirstPrompts />} />
      <PinnedRequest />
      <Composer />
    </Screen>
  )
}
