import { useNavigation } from '@react-navigation/native'
import PanelLeft from 'lucide-react-native/icons/panel-left'
import SquarePen from 'lucide-react-native/icons/square-pen'
import { type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { useStore } from 'zustand'

import { WithPinnedRequest } from '../components/chat/PinnedRequest'
import { QueuedMessages } from '../components/chat/QueuedMessages'
import { Transcript } from '../components/chat/Transcript'
import { Composer } from '../components/composer/Composer'
import { StarterPrompts } from '../components/composer/StarterPrompts'
import { NewBranchOffer } from '../components/git/NewBranchOffer'
import { SessionSheets } from '../components/history/SessionSheets'
import { SessionsPane } from '../components/history/SessionsPane'
import { MacHeader } from '../components/macs/MacHeader'
import { PairAgainBar } from '../components/macs/PairAgainBar'
import { AgentChips } from '../components/sessions/AgentPicker'
import type { SessionTask } from '../components/sessions/SessionRow'
import { IconButton } from '../components/ui/IconButton'
import { Screen } from '../components/ui/Screen'
import { SplitView } from '../components/ui/SplitView'
import { useAction } from '../hooks/common/useAction'
import { useIsShortWindow } from '../hooks/common/useIsShortWindow'
import { useKeepAwake } from '../hooks/common/useKeepAwake'
import { useMac } from '../hooks/common/useMac'
import { usePane } from '../hooks/common/usePane'
import { isLive } from '../services/chat/replyStates'
import { readableColumn } from '../theme'

function Header() {
  const navigation = useNavigation()
  const { sessions } = useMac()
  const title = useStore(sessions.store, ({ current }) => current.title)
  const startNew = useAction(sessions.startNew)
  const { hasSidebar } = usePane()
  const isKeyboardUp = useKeyboardState(({ isVisible }) => isVisible)
  const isShortWindow = useIsShortWindow()

  // In landscape, the keyboard leaves room for only the composer and a few lines.
  if (isShortWindow && isKeyboardUp) return null

  const showSessions = () => navigation.navigate('Sessions')
  return (
    <MacHeader
      title={title}
      leading={
        !hasSidebar && <IconButton label="Sessions" icon={PanelLeft} onPress={showSessions} />
      }
      trailing={<IconButton label="New chat" icon={SquarePen} onPress={startNew.run} />}
    />
  )
}

/** Holds the sidebar's search and sheets, because a rotation can unmount the sidebar. */
function WithSidebar({ children }: { children: ReactNode }) {
  const [query, setQuery] = useState('')
  const [task, setTask] = useState<SessionTask>()
  const sidebar = <SessionsPane isSidebar query={query} onQueryChange={setQuery} onTask={setTask} />

  return (
    <>
      <SplitView sidebar={sidebar}>{children}</SplitView>
      <SessionSheets task={task} onTask={setTask} />
    </>
  )
}

export function ChatScreen() {
  const { transcriptStore } = useMac().chat
  // Background work does not keep the phone awake, because it may be a server that never exits.
  useKeepAwake(useStore(transcriptStore, ({ turns }) => turns.some(({ reply }) => isLive(reply))))

  return (
    <Screen omitsBottomInset isFullWidth>
      <WithSidebar>
        <View style={styles.chat}>
          <Header />
          <PairAgainBar />
          <WithPinnedRequest>
            <Transcript
              header={<AgentChips />}
              whenEmpty={<StarterPrompts branchOffer={<NewBranchOffer />} />}
            />
          </WithPinnedRequest>
          <QueuedMessages />
          <Composer />
        </View>
      </WithSidebar>
    </Screen>
  )
}

const styles = StyleSheet.create({
  chat: { ...readableColumn, flex: 1 },
})
