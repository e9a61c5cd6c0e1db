import { ScrollView, StyleSheet } from 'react-native'

import { MacHeader } from '../components/macs/MacHeader'
import { PairAgainBar } from '../components/macs/PairAgainBar'
import { ChatSettings } from '../components/settings/ChatSettings'
import { ConnectionSettings } from '../components/settings/ConnectionSettings'
import { DataSettings } from '../components/settings/DataSettings'
import { Screen } from '../components/ui/Screen'
import { SectionLabel } from '../components/ui/SectionLabel'
import { Text } from '../components/ui/Text'
import { space } from '../theme'

export function SettingsScreen() {
  return (
    <Screen reachesBottom>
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
