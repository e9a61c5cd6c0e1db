import ArrowUp from 'lucide-react-native/icons/arrow-up'
import Square from 'lucide-react-native/icons/square'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { useAction } from '../../hooks/useAction'
import { useApp } from '../../hooks/useApp'
import { useConnection } from '../../hooks/useConnection'
import { useMac } from '../../hooks/useMac'
import { EMPTY_DRAFT } from '../../services/drafts/draftService'
import { radius, row, space } from '../../theme'
import { Glass } from '../ui/Glass'
import { IconButton } from '../ui/IconButton'
import { Input } from '../ui/Input'
import { Text } from '../ui/Text'

export function Composer() {
  const { toasts } = useApp()
  const { sessionStore, agentStore, activityStore, draftStore, drafts, turns } = useMac()
  const session = useStore(sessionStore, (state) => state.current)
  const agent = useStore(agentStore, ({ agents }) =>
    agents.find(({ id }) => id === session.agentId),
  )
  const draft = useStore(draftStore, (state) => state[session.id] ?? EMPTY_DRAFT)
  const isWorking = useStore(activityStore, ({ bySession }) => session.id in bySession)
  const { offlineReason } = useConnection()

  const stop = useAction(() => turns.stop(session.id))
  const send = useAction(async () => {
    await turns.send(session, { ...draft, text: draft.text.trim() })
    await drafts.change(session.id, EMPTY_DRAFT)
  })

  return (
    <Glass style={styles.composer}>
      <View>
        <Input
          multiline
          aria-label="Message"
          placeholder={`Message ${agent?.label ?? 'the agent'}`}
          value={draft.text}
          onChangeText={(text) => toasts.runInBackground(drafts.change(session.id, { text }))}
          style={styles.input}
        />
      </View>
      <View style={styles.tools}>
        <Text variant="small" tone="faint" style={styles.reason}>
          {offlineReason && `Can’t send: ${offlineReason}`}
        </Text>
        {isWorking ? (
          <IconButton kind="destructive" label="Stop" icon={Square} onPress={stop.run} />
        ) : (
          <IconButton
            kind="primary"
            label="Send"
            icon={ArrowUp}
            disabled={offlineReason !== undefined || draft.text.trim() === ''}
            onPress={send.run}
          />
        )}
      </View>
    </Glass>
  )
}

const styles = StyleSheet.create({
  composer: { marginHorizontal: space.md, marginBottom: 10, borderRadius: radius.composer },
  input: { maxHeight: 160, paddingHorizontal: 14, paddingTop: space.md },
  tools: { ...row, padding: 6, paddingLeft: 14 },
  reason: { flex: 1 },
})
