import MessageSquare from 'lucide-react-native/icons/message-square'

import { Notice } from '../ui/Notice'

export function FirstPrompts() {
  return (
    <Notice
      icon={MessageSquare}
      title="What shall we work on?"
      message="The agent runs on your Mac."
    />
  )
}
