import type { ChatOption } from '@farperch/protocol'
import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useStore } from 'zustand'

import { useAction } from '../../hooks/common/useAction'
import { useMac } from '../../hooks/common/useMac'
import { useChatCapabilities } from '../../hooks/composer/useChatCapabilities'
import { useConnection } from '../../hooks/connection/useConnection'
import { useProjectName } from '../../hooks/projects/useProjectName'
import { useChatProjectPath } from '../../hooks/sessions/useChatProjectPath'
import { currentChoiceOf, listOptions } from '../../services/composer/choices'
import { Button } from '../ui/Button'
import { ChoiceRows } from '../ui/ChoiceRows'
import { ErrorText } from '../ui/ErrorText'
import { Loading } from '../ui/Loading'
import { RetryButton } from '../ui/RetryButton'
import { Row } from '../ui/Row'
import { RowGroup } from '../ui/RowGroup'
import { Sheet } from '../ui/Sheet'
import { Text } from '../ui/Text'
import { TextWithCode } from '../ui/TextWithCode'
import { ProjectChoices } from './ProjectChoices'

interface Props {
  agentLabel: string
  onOpen: (optionId: string) => void
}

/** A row for each option that the agent reports, with its current choice. */
function AgentOptions({ agentLabel, onOpen }: Props) {
  const { offlineReason } = useConnection()
  const { capabilities, isStarting, error, start } = useChatCapabilities()

  if (offlineReason) {
    return <TextWithCode>{`Can’t change the options: ${offlineReason}.`}</TextWithCode>
  }
  if (error) {
    return (
      <>
        <TextWithCode role="alert" tone="failed">
          {error.message}
        </TextWithCode>
        <RetryButton onPress={start} />
      </>
    )
  }
  if (!capabilities && isStarting) return <Loading label={`Starting ${agentLabel}`} />
  if (!capabilities) {
    return (
      <RowGroup>
        <Row
          title="Model, mode and more"
          subtitle={`Starts ${agentLabel} in this project`}
          aria-label="Model, mode and more"
          onPress={start}
        />
      </RowGroup>
    )
  }

  const options = listOptions(capabilities)
  if (options.length === 0) return <TextWithCode>{`${agentLabel} has no options.`}</TextWithCode>

  return (
    <>
      <RowGroup>
        {options.map((option) => (
          <Row
            key={option.id}
            title={option.label}
            value={currentChoiceOf(option).label}
            aria-label={`${option.label}: ${currentChoiceOf(option).label}`}
            onPress={() => onOpen(option.id)}
          />
        ))}
      </RowGroup>
      <Text variant="small" tone="faint">
        These belong to this chat. Only the model and effort carry over to the next.
      </Text>
    </>
  )
}

function OptionChoices({ option, onPicked }: { option: ChatOption; onPicked: () => void }) {
  const { chatOptions } = useMac().composer

  const choose = useAction(
    async (choiceId: string) => {
      await chatOptions.choose(option.id, currentChoiceOf({ ...option, currentId: choiceId }))
      onPicked()
    },
    { showsOwnError: true },
  )

  return (
    <>
      {option.description !== undefined && <Text tone="secondary">{option.description}</Text>}
      <ErrorText error={choose.error} />
      <ChoiceRows choices={option.choices} selectedIds={[option.currentId]} onPick={choose.run} />
    </>
  )
}

interface SheetProps {
  agentLabel: string
  onClose: () => void
}

/** The chat's project and its agent's options. A row turns the sheet into that row's choices. */
export function ChatOptionsSheet({ agentLabel, onClose }: SheetProps) {
  const capabilities = useStore(useMac().composer.chatOptionStore, (state) => state.capabilities)
  const navigation = useNavigation()
  const projectPath = useChatProjectPath()
  const project = useProjectName(projectPath ?? null) ?? 'None'
  const [isPickingProject, setIsPickingProject] = useState(false)
  const [optionId, setOptionId] = useState<string>()

  const option = capabilities && listOptions(capabilities).find(({ id }) => id === optionId)

  function showAll(): void {
    setIsPickingProject(false)
    setOptionId(undefined)
  }

  function openProject(path: string): void {
    onClose()
    navigation.navigate('Project', { path })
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
        {projectPath !== undefined && (
          <Row
            title="Open project"
            aria-label="Open project"
            onPress={() => openProject(projectPath)}
          />
        )}
      </RowGroup>
      <AgentOptions agentLabel={agentLabel} onOpen={setOptionId} />
    </Sheet>
  )
}
