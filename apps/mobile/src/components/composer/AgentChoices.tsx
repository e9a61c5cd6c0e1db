import type { ChatSetting } from '../../db/chatChoiceTable'
import { useAction } from '../../hooks/common/useAction'
import { useMac } from '../../hooks/common/useMac'
import { useChatCapabilities } from '../../hooks/composer/useChatCapabilities'
import { useConnection } from '../../hooks/connection/useConnection'
import { ChoiceRows } from '../ui/ChoiceRows'
import { ErrorText } from '../ui/ErrorText'
import { Loading } from '../ui/Loading'
import { RetryButton } from '../ui/RetryButton'
import { Sentence } from '../ui/Sentence'
import { Text } from '../ui/Text'

/** The models or the modes that the agent offers. */
export function AgentChoices({
  setting,
  agentLabel,
}: {
  setting: ChatSetting
  agentLabel: string
}) {
  const { chatOptions } = useMac().composer
  const { offlineReason } = useConnection()
  const { capabilities, error, reload } = useChatCapabilities()
  const list = setting === 'model' ? capabilities?.models : capabilities?.modes

  const choose = useAction(
    async (choiceId: string) => {
      const choice = list?.choices.find(({ id }) => id === choiceId)
      if (choice) await chatOptions.choose(setting, choice)
    },
    { showsOwnError: true },
  )

  if (offlineReason) return <Sentence>{`Can’t change the ${setting}: ${offlineReason}.`}</Sentence>
  if (error) {
    return (
      <>
        <Sentence role="alert" tone="failed">
          {error.message}
        </Sentence>
        <RetryButton onPress={reload} />
      </>
    )
  }
  if (!capabilities) return <Loading label={`Starting ${agentLabel}`} />
  if (!list) return <Sentence>{`${agentLabel} offers no choice of ${setting}.`}</Sentence>

  return (
    <>
      <ErrorText error={choose.error} />
      <ChoiceRows choices={list.choices} selectedIds={[list.currentId]} onPick={choose.run} />
      <Text variant="small" tone="faint">
        {`Applies to every chat with ${agentLabel} in this project.`}
      </Text>
    </>
  )
}
