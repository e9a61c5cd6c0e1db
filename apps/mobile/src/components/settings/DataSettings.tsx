import { useNavigation } from '@react-navigation/native'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import Trash from 'lucide-react-native/icons/trash'
import { useState } from 'react'

import { useApp } from '../../hooks/common/useApp'
import { ConfirmSheet } from '../ui/ConfirmSheet'
import { Icon } from '../ui/Icon'
import { Row } from '../ui/Row'
import { RowGroup } from '../ui/RowGroup'

export function DataSettings() {
  const navigation = useNavigation()
  const { historyEraser, toasts } = useApp()
  const [isConfirming, setIsConfirming] = useState(false)

  async function clearHistory(): Promise<void> {
    await historyEraser.eraseAll()
    toasts.show('Chat history cleared')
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
      {isConfirming && (
        <ConfirmSheet
          title="Clear chat history?"
          message="Every session, draft and image is deleted for good, from this phone and from each Mac’s bridge. Agents at work are stopped. An agent’s own history stays on the Mac."
          confirmLabel="Clear history"
          onConfirm={clearHistory}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
