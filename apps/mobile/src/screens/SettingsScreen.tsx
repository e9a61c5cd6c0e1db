import type { ScreenQuality } from '@farperch/protocol'
import { useNavigation } from '@react-navigation/native'
import Bot from 'lucide-react-native/icons/bot'
import Laptop from 'lucide-react-native/icons/laptop'
import Monitor from 'lucide-react-native/icons/monitor'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import Vibrate from 'lucide-react-native/icons/vibrate'
import { ScrollView, StyleSheet } from 'react-native'
import { useStore } from 'zustand'

import { MacHeader } from '../components/macs/MacHeader'
import { PairAgainBar } from '../components/macs/PairAgainBar'
import { DataSettings } from '../components/settings/DataSettings'
import { PickerRow } from '../components/settings/PickerRow'
import { SwitchRow } from '../components/settings/SwitchRow'
import { Icon } from '../components/ui/Icon'
import { Row } from '../components/ui/Row'
import { RowGroup } from '../components/ui/RowGroup'
import { Screen } from '../components/ui/Screen'
import { SectionLabel } from '../components/ui/SectionLabel'
import { Text } from '../components/ui/Text'
import { useAction } from '../hooks/common/useAction'
import { useApp } from '../hooks/common/useApp'
import { useMac } from '../hooks/common/useMac'
import { space } from '../theme'

function ChatSettings() {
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

const QUALITY_CHOICES: { id: ScreenQuality; label: string; description: string }[] = [
  { id: 'low', label: 'Low', description: 'Uses the least data' },
  { id: 'medium', label: 'Medium', description: 'Suits most networks' },
  { id: 'high', label: 'High', description: 'The sharpest text, for fast Wi-Fi' },
]

function ConnectionSettings() {
  const navigation = useNavigation()
  const { settings, macs } = useApp()
  const values = useStore(settings.store)
  const macCount = useStore(macs.store, ({ macs }) => macs.length)
  const change = useAction(settings.change)
  const { mirror } = useMac()

  // The Screen tab may be at another quality, even when the setting itself does not change.
  const pickQuality = useAction((screenQuality: ScreenQuality) => {
    settings.change({ screenQuality })
    mirror.feed.setQuality(screenQuality)
  })

  return (
    <RowGroup>
      <SwitchRow
        title="Auto-reconnect"
        icon={RefreshCw}
        isOn={values.autoReconnect}
        onChange={(autoReconnect) => change.run({ autoReconnect })}
      />
      <PickerRow
        title="Screen quality"
        icon={Monitor}
        explanation="The Screen tab starts at this quality."
        choices={QUALITY_CHOICES}
        selectedId={values.screenQuality}
        onPick={pickQuality.run}
      />
      <Row
        aria-label={`Paired Macs, ${macCount}`}
        title="Paired Macs"
        value={String(macCount)}
        leading={<Icon glyph={Laptop} />}
        onPress={() => navigation.navigate('MacSwitcher')}
      />
    </RowGroup>
  )
}

export function SettingsScreen() {
  return (
    <Screen omitsBottomInset>
      <MacHeader />
      <PairAgainBar />
      <ScrollView contentContainerStyle={styles.content}>
        <Text role="heading" variant="title">
          Settings
        </Text>
        <SectionLabel>Chat</SectionLabel>
        <ChatSettings />
        <SectionLabel>Connection</SectionLabel>
        <ConnectionSettings />
        <SectionLabel>Your data</SectionLabel>
        <DataSettings />
      </ScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { padding: space.lg, paddingTop: space.sm },
})
