import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import Trash from 'lucide-react-native/icons/trash'
import { useState } from 'react'

import { useApp } from '../../hooks/common/useApp'
import { ConfirmSheet } from '../ui/ConfirmSheet'
import { Footnote } from '../ui/Footnote'
import { Icon } from '../ui/Icon'
import { Row } from '../ui/Row'
import { RowGroup } from '../ui/RowGroup'

const PENDING_CHECK_INTERVAL_MS = 1000

export function DataSettings() {
  const navigation = useNavigation()
  const { historyEraser, toasts } = useApp()
  const [isConfirming, setIsConfirming] = useState(false)

  const { data: pendingMacs = [], refetch } = useQuery({
    queryKey: ['pendingDeletions'],
    queryFn: historyEraser.listPendingMacs,
    enabled: useIsFocused(),
    refetchInterval: ({ state }) => (state.data?.length ? PENDING_CHECK_INTERVAL_MS : false),
  })

  async function clearHistory(): Promise<void> {
    await historyEraser.eraseAll()
    await refetch()
    toasts.show('Chat history cleared from this phone')
  }

  return (
    <>
      <RowGroup>
        <Row
          title="About and privacy"
          leading={<Icon glyph={ShieldCheck} />}
          onPress={() => navigation.navigate('About')}
        />
        <Row
          title="Clear chat history"
          tone="failed"
          leading={<Icon glyph={Trash} tone="failed" />}
          trailing={null}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      {pendingMacs.map((name, index) => (
        <Footnote
          key={index}
        >{`${name} still has copies of deleted chats. They go when this phone next connects to it.`}</Footnote>
      ))}
      {isConfirming && (
        <ConfirmSheet
          title="Clear chat history?"
          message="Every session, draft and image is deleted from this phone for good. Each Mac’s bridge deletes its copies, and stops agents at work, as soon as this phone is connected to it. An agent’s own history stays on the Mac."
          confirmLabel="Clear history"
          onConfirm={clearHistory}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
