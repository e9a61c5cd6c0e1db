import Bot from 'lucide-react-native/icons/bot'
import EyeOff from 'lucide-react-native/icons/eye-off'
import HardDrive from 'lucide-react-native/icons/hard-drive'
import Lock from 'lucide-react-native/icons/lock'
import Mic from 'lucide-react-native/icons/mic'
import { StyleSheet, View } from 'react-native'

import { space } from '../../theme'
import { IconTile } from '../ui/IconTile'
import { RowGroup } from '../ui/RowGroup'
import { Text } from '../ui/Text'

const POINTS = [
  {
    icon: EyeOff,
    title: 'Nothing is collected',
    text: 'Farperch has no accounts, no analytics and no tracking.',
  },
  {
    icon: Lock,
    title: 'Phone to Mac, directly',
    text: 'The app talks only to the bridge on your Mac, over an encrypted link. There is no cloud relay.',
  },
  {
    icon: HardDrive,
    title: 'Kept on your own devices',
    text: 'Chats and keys stay on this phone, out of cloud backups. The bridge holds replies and images for 30 days, or until you delete the session.',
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

export function PrivacyStatement() {
  return (
    <RowGroup>
      {POINTS.map(({ icon, title, text }) => (
        <View key={title} style={styles.point}>
          <IconTile glyph={icon} />
          <View style={styles.words}>
            <Text variant="strong">{title}</Text>
            <Text variant="small" tone="secondary">
              {text}
            </Text>
          </View>
        </View>
      ))}
    </RowGroup>
  )
}

const styles = StyleSheet.create({
  point: { flexDirection: 'row', gap: space.md, padding: 14 },
  words: { flex: 1, gap: 2 },
})
