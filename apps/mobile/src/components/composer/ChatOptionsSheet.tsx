import { useState } from 'react'

import type { ChatSetting } from '../../db/chatChoiceTable'
import { Segments } from '../ui/Segments'
import { Sheet } from '../ui/Sheet'
import { AgentChoices } from './AgentChoices'
import { ProjectChoices } from './ProjectChoices'

type Subject = 'project' | ChatSetting

const SUBJECTS: { id: Subject; label: string }[] = [
  { id: 'project', label: 'Project' },
  { id: 'model', label: 'Model' },
  { id: 'mode', label: 'Mode' },
]

export function ChatOptionsSheet({
  agentLabel,
  onClose,
}: {
  agentLabel: string
  onClose: () => void
}) {
  const [subject, setSubject] = useState<Subject>('project')

  return (
    <Sheet title={`Chat with ${agentLabel}`} onClose={onClose}>
      <Segments label="Option" segments={SUBJECTS} selectedId={subject} onSelect={setSubject} />
      {subject === 'project' ? (
        <ProjectChoices onPicked={onClose} />
      ) : (
        <AgentChoices key={subject} setting={subject} agentLabel={agentLabel} />
      )}
    </Sheet>
  )
}
