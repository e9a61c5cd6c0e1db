import type { ChatOption } from '@farperch/protocol'

import { useAction } from '../../hooks/common/useAction'
import { useMac } from '../../hooks/common/useMac'
import { useChatCapabilities } from '../../hooks/composer/useChatCapabilities'
import { useConnection } from '../../hooks/connection/useConnection'
import { currentChoiceOf, listOptions } from '../../services/composer/choices'
import { ChoiceRows } from '../ui/ChoiceRows'
import { ErrorText } from '../ui/ErrorText'
import { Loading } from '../ui/Loading'
import { RetryButton } from '../ui/RetryButton'
import { Row } from '../ui/Row'
import { RowGroup } from '../ui/RowGroup'
import { Sentence } from '../ui/Sentence'
import { Text } from '../ui/Text'

interface Props {
  agentLabel: string
  onOpen: (optionId: string) => void
}

/** A row for each option that the agent reports, with its current choice. */
export function AgentOptions({ agentLabel, onOpen }: Props) {
  const { offlineReason } = useConnection()
  const { capabilities, isStarting, error, start } = useChatCapabilities()

  if (offlineReason) return <Sentence>{`Can’t change the options: ${offlineReason}.`}</Sentence>
  if (error) {
    return (
      <>
        <Sentence role="alert" tone="failed">
          {error.message}
        </Sentence>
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
  if (options.length === 0) return <Sentence>{`${agentLabel} has no options.`}</Sentence>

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

export function OptionChoices({ option, onPicked }: { option: ChatOption; onPicked: () => void }) {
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
