import type { DeskChat } from '@farperch/protocol'

import { useProjectName } from '../../hooks/projects/useProjectName'
import { formatTimeOfDay } from '../../services/common/days'
import { UNTITLED_CHAT } from '../../services/history/deskChatService'
import { Row } from '../ui/Row'

export function DeskChatRow({ chat, onPress }: { chat: DeskChat; onPress: () => void }) {
  const { title = UNTITLED_CHAT, projectPath, updatedAt } = chat
  const details = [useProjectName(projectPath), updatedAt && formatTimeOfDay(updatedAt)]

  return <Row title={title} subtitle={details.filter(Boolean).join(' · ')} onPress={onPress} />
}
