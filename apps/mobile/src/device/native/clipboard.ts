import SystemClipboard from '@react-native-clipboard/clipboard'

import type { Clipboard } from '../clipboard'

export const clipboard: Clipboard = {
  read: () => SystemClipboard.getString(),
  write: (text) => SystemClipboard.setString(text),
}
