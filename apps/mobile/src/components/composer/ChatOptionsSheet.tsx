import { useState } from 'react'
import { useStore } from 'zustand'

import { useMac } from '../../hooks/common/useMac'
import { useProjectName } from '../../hooks/projects/useProjectName'
import { useChatProjectPath } from '../../hooks/sessions/useChatProjectPath'
import { listOptions } from '../../services/composer/choices'
import { Button } from '../ui/Button'
import { Row } from '../ui/Row'
import { RowGroup } from '../ui/RowGroup'
import { Sheet } from '../ui/Sheet'
import { AgentOptions, OptionChoices } from './AgentOptions'
import { ProjectChoices } from './ProjectChoices'

interface Props {
  agentLabel: string
  onClose: () => void
}

/** The chat's project and its agent's options. A row turns the sheet into that row's choices. */
export function ChatOptionsSheet({ agentLabel, onClose }: Props) {
  const capabilities = useStore(useMac().composer.chatOptionStore, (state) => state.capabilities)
  const project = useProjectName(useChatProjectPath() ?? null) ?? 'None'
  const [isPickingProject, setIsPickingProject] = useState(false)
  const [optionId, setOptionId] = useState<string>()

  const option = capabilities && listOptions(capabilities).find(({ id }) => id === optionId)

  function showAll(): void {
    setIsPickingProject(false)
    setOptionId(undefined)
  }

  if (isPickingProject || option) {
    return (
      <Sheet title={option?.label ?? 'Project'} onClose={onClose}>
        {option ? (
          <OptionChoices option={option} onPicked={showAll} />
        ) : (
          <ProjectChoices onPicked={showAll} />
        )}
        <Button label="Back to all options" onPress={showAll} />
      </Sheet>
    )
  }

  return (
    <Sheet title={`Chat with ${agentLabel}`} onClose={onClose}>
      <RowGroup>
        <Row
          title="Project"
          value={project}
          aria-label={`Project: ${project}`}
          onPress={() => setIsPickingProject(true)}
        />
      </RowGroup>
      <AgentOptions agentLabel={agentLabel} onOpen={setOptionId} />
    </Sheet>
  )
}
