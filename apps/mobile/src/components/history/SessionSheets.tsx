import { type AgentId, countOf, type Result } from '@farperch/protocol'
import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import MonitorDown from 'lucide-react-native/icons/monitor-down'
import Pencil from 'lucide-react-native/icons/pencil'
import SquareTerminal from 'lucide-react-native/icons/square-terminal'
import Trash from 'lucide-react-native/icons/trash'

import type { Session } from '../../db/sessionTable'
import { useApp } from '../../hooks/common/useApp'
import { useMac } from '../../hooks/common/useMac'
import { useChatImport } from '../../hooks/history/useChatImport'
import { useAgentLabel } from '../../hooks/sessions/useAgentLabel'
import { isShared, type SharedSession } from '../../services/history/deskChatService'
import { MacCommand } from '../code/MacCommand'
import type { SessionTask } from '../sessions/SessionRow'
import { ActionSheet, type SheetAction } from '../ui/ActionSheet'
import { ConfirmSheet } from '../ui/ConfirmSheet'
import { Text } from '../ui/Text'
import { TextInputSheet } from '../ui/TextInputSheet'
import { TransferSheet } from './TransferSheet'

interface Props {
  task?: SessionTask
  /** Called with the next task, or with undefined to close the sheet. */
  onTask: (task?: SessionTask) => void
}

interface MenuHandlers {
  onTask: Props['onTask']
  onHandBack: (session: SharedSession) => void
  onCatchUp: (session: SharedSession) => void
}

interface HandBackSheetProps {
  handBack: UseMutationResult<Result<'agent.release'>, Error, SharedSession>
  agentId: AgentId
}

function HandBackSheet({ handBack, agentId }: HandBackSheetProps) {
  const agentLabel = useAgentLabel(agentId)

  return (
    <TransferSheet title="Continue in a terminal" label="Handing the chat back" transfer={handBack}>
      {({ resumeCommand }) => (
        <>
          <Text tone="secondary">The bridge has let go of this chat.</Text>
          {resumeCommand === undefined ? (
            <Text>Farperch knows no command that resumes it. Look for it in {agentLabel}.</Text>
          ) : (
            <MacCommand command={resumeCommand} />
          )}
          <Text variant="small" tone="faint">
            To see here what is said there, use “Catch up with your Mac”.
          </Text>
        </>
      )}
    </TransferSheet>
  )
}

function listActions(
  session: Session,
  { onTask, onHandBack, onCatchUp }: MenuHandlers,
): SheetAction[] {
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
    onPress: () => onHandBack(session),
  }
  const catchUp = {
    label: 'Catch up with your Mac',
    icon: MonitorDown,
    onPress: () => onCatchUp(session),
  }
  return [rename, handBack, catchUp, remove]
}

function TaskSheet({
  task: { name, session },
  handlers,
}: {
  task: SessionTask
  handlers: MenuHandlers
}) {
  const { sessions, history } = useMac()
  const close = () => handlers.onTask()

  switch (name) {
    case 'menu':
      return (
        <ActionSheet
          title={session.title}
          actions={listActions(session, handlers)}
          onClose={close}
        />
      )
    case 'rename':
      return (
        <TextInputSheet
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
          onConfirm={() => history.removeSessions([session.id])}
          onClose={close}
        />
      )
  }
}

/** A session's menu, and the sheets that the menu opens. */
export function SessionSheets({ task, onTask }: Props) {
  const { toasts } = useApp()
  const { deskChats } = useMac().history
  const handBack = useMutation({ mutationFn: deskChats.handBack })
  const catchUp = useChatImport(async (session: SharedSession) => {
    const count = await deskChats.catchUp(session)
    const summary = count === 0 ? 'Nothing new' : countOf(count, 'new reply', 'new replies')
    toasts.show(`${summary} from your Mac`)
    return session.id
  })
  const handlers = { onTask, onHandBack: handBack.mutate, onCatchUp: catchUp.mutate }

  return (
    <>
      {task && <TaskSheet task={task} handlers={handlers} />}
      {handBack.variables && (
        <HandBackSheet handBack={handBack} agentId={handBack.variables.agentId} />
      )}
      {catchUp.variables && (
        <TransferSheet
          title={catchUp.variables.title}
          label="Fetching the chat from your Mac"
          transfer={catchUp}
        />
      )}
    </>
  )
}
