import MonitorDown from 'lucide-react-native/icons/monitor-down'
import Pencil from 'lucide-react-native/icons/pencil'
import SquareTerminal from 'lucide-react-native/icons/square-terminal'
import Trash from 'lucide-react-native/icons/trash'

import type { Session } from '../../db/sessionTable'
import { useMac } from '../../hooks/useMac'
import { isShared, type SharedSession } from '../../services/history/deskChatService'
import { ActionSheet, type SheetAction } from '../ui/ActionSheet'
import { ConfirmSheet } from '../ui/ConfirmSheet'
import { EntrySheet } from '../ui/EntrySheet'
import { CatchUpSheet } from './CatchUpSheet'
import { HandBackSheet } from './HandBackSheet'

export type SessionTask =
  | { name: 'menu' | 'rename' | 'delete'; session: Session }
  | { name: 'handBack' | 'catchUp'; session: SharedSession }

interface Props {
  task: SessionTask
  /** With the next task, or with none to close. */
  onTask: (task?: SessionTask) => void
}

function listActions(session: Session, onTask: Props['onTask']): SheetAction[] {
  const rename = {
    label: 'Rename',
    icon: Pencil,
    onPress: () => onTask({ name: 'rename', session }),
  }
  const remove = {
    label: 'Delete session',
    icon: Trash,
    isDestructive: true,
    onPress: () => onTask({ name: 'delete', session }),
  }
  if (!isShared(session)) return [rename, remove]

  const handBack = {
    label: 'Continue in a terminal',
    icon: SquareTerminal,
    onPress: () => onTask({ name: 'handBack', session }),
  }
  const catchUp = {
    label: 'Catch up with your Mac',
    icon: MonitorDown,
    onPress: () => onTask({ name: 'catchUp', session }),
  }
  return [rename, handBack, catchUp, remove]
}

/** A session's menu, and the sheets that it leads to. */
export function SessionSheets({ task: { name, session }, onTask }: Props) {
  const { sessions, removeSessions } = useMac()
  const close = () => onTask()

  switch (name) {
    case 'menu':
      return (
        <ActionSheet title={session.title} actions={listActions(session, onTask)} onClose={close} />
      )
    case 'rename':
      return (
        <EntrySheet
          title="Rename session"
          field={{ label: 'Title', selectTextOnFocus: true, enterKeyHint: 'done' }}
          initialText={session.title}
          submitLabel="Save"
          onSubmit={(title) => sessions.rename(session.id, title)}
          onClose={close}
        />
      )
    case 'delete':
      return (
        <ConfirmSheet
          title="Delete this session?"
          message={`“${session.title}” is deleted from this phone and from the bridge, with its messages and images. If the agent is at work, it is stopped.`}
          confirmLabel="Delete for good"
          onConfirm={() => removeSessions([session.id])}
          onClose={close}
        />
      )
    case 'handBack':
      return <HandBackSheet session={session} onClose={close} />
    case 'catchUp':
      return <CatchUpSheet session={session} onClose={close} />
  }
}
