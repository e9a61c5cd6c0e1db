import Bot from 'lucide-react-native/icons/bot'
import EyeOff from 'lucide-react-native/icons/eye-off'
import HardDrive from 'lucide-react-native/icons/hard-drive'
import Lock from 'lucide-react-native/icons/lock'
import Mic from 'lucide-react-native/icons/mic'

import { InfoRow } from '../ui/InfoRow'
import { RowGroup } from '../ui/RowGroup'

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
      {POINTS.map((point) => (
        <InfoRow key={point.title} {...point} />
      ))}
    </RowGroup>
  )
}
