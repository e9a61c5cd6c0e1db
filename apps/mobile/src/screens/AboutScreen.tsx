import Bot from 'lucide-react-native/icons/bot'
import EyeOff from 'lucide-react-native/icons/eye-off'
import HardDrive from 'lucide-react-native/icons/hard-drive'
import Lock from 'lucide-react-native/icons/lock'
import Mic from 'lucide-react-native/icons/mic'
import { ScrollView, StyleSheet, View } from 'react-native'

import { version } from '../../package.json'
import { InfoRow } from '../components/ui/InfoRow'
import { Logo } from '../components/ui/Logo'
import { RowGroup } from '../components/ui/RowGroup'
import { Screen } from '../components/ui/Screen'
import { ScreenHeader } from '../components/ui/ScreenHeader'
import { SectionLabel } from '../components/ui/SectionLabel'
import { Text } from '../components/ui/Text'
import { row, space } from '../theme'

const PRIVACY_POINTS = [
  {
    icon: EyeOff,
    title: 'Nothing is collected',
    text: 'Farperch has no accounts, no analytics and no tracking.',
  },
  {
    icon: Lock,
    title: 'Phone to Mac, directly',
    text: 'The app talks only to the bridge on your Mac, over an encrypted connection. There is no cloud relay.',
  },
  {
    icon: HardDrive,
    title: 'Kept on your own devices',
    text: 'Chats and keys stay on this phone, out of cloud backups. The bridge keeps a chat’s replies, images and file snapshots for 30 days, or until you delete it. Logs and discarded changes stay 30 days.',
  },
  {
    icon: Mic,
    title: 'Your voice stays here',
    text: 'Dictation runs on this phone, and audio never leaves it. Photos are sent without their location.',
  },
  {
    icon: Bot,
    title: 'Agents have their own terms',
    text: 'An agent on your Mac sends prompts, images and code to its provider, just as it does at your desk.',
  },
]

function PrivacyStatement() {
  return (
    <RowGroup>
      {PRIVACY_POINTS.map((point) => (
        <InfoRow key={point.title} {...point} />
      ))}
    </RowGroup>
  )
}

export function AboutScreen() {
  return (
    <Screen>
      <ScreenHeader title="About" />
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.identity}>
          <Logo size={72} />
          <View style={styles.name}>
            <Text variant="title">Farperch</Text>
            <Text tone="faint" selectable>
              Version {version}
            </Text>
          </View>
        </View>
        <SectionLabel>Privacy</SectionLabel>
        <PrivacyStatement />
        <SectionLabel>Typefaces</SectionLabel>
        <Text variant="small" tone="secondary">
          Geist, Geist Mono and Source Serif 4, under the SIL Open Font License.
        </Text>
      </ScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { padding: space.lg },
  identity: { ...row, gap: space.lg },
  name: { flex: 1 },
})
