import Bot from 'lucide-react-native/icons/bot'
import Vibrate from 'lucide-react-native/icons/vibrate'
import { useStore } from 'zustand'

import { useAction } from '../../hooks/common/useAction'
import { useApp } from '../../hooks/common/useApp'
import { useMac } from '../../hooks/common/useMac'
import { RowGroup } from '../ui/RowGroup'
import { PickerRow } from './PickerRow'
import { SwitchRow } from './SwitchRow'

export function ChatSettings() {
  const { settings } = useApp()
  const values = useStore(settings.store)
  const { agents } = useStore(useMac().agents.store)
  const change = useAction(settings.change)

  const agentChoices = agents.map(({ id, label, available }) => ({
    id,
    label,
    description: available ? 'Ready on this Mac' : 'Unavailable on this Mac',
  }))

  return (
    <RowGroup>
      <PickerRow
        title="Default agent"
        icon={Bot}
        explanation="New chats start with this agent. While it is unavailable, they start with the first that is ready."
        choices={agentChoices}
        selectedId={values.defaultAgent}
        onPick={(defaultAgent) => change.run({ defaultAgent })}
      />
      <SwitchRow
        title="Haptics"
        icon={Vibrate}
        isOn={values.haptics}
        onChange={(haptics) => change.run({ haptics })}
      />
    </RowGroup>
  )
}
