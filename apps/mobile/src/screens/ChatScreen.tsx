import { useNavigation } from '@react-navigation/native'
import PanelLeft from 'lucide-react-native/icons/panel-left'
import SquarePen from 'lucide-react-native/icons/square-pen'

import { AgentChips } from '../components/agents/AgentChips'
import { Composer } from '../components/composer/Composer'
import { FirstPrompts } from '../components/composer/FirstPrompts'
import { MacHeader } from '../components/macs/MacHeader'
import { PairAgainBar } from '../components/macs/PairAgainBar'
import { Transcript } from '../components/transcript/Transcript'
import { IconButton } from '../components/ui/IconButton'
import { Screen } from '../components/ui/Screen'
import { useAction } from '../hooks/useAction'
import { useMac } from '../hooks/useMac'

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
      <Composer />
    </Screen>
  )
}
