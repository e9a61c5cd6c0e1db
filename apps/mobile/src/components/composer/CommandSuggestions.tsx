import { useChatCapabilities } from '../../hooks/composer/useChatCapabilities'
import { matchCommands } from '../../services/composer/autocomplete'
import { TrayNote, TrayRow } from './Tray'

interface Props {
  query: string
  agentLabel: string
  onPick: (command: string) => void
}

export function CommandSuggestions({ query, agentLabel, onPick }: Props) {
  const { capabilities, isStarting, error, start } = useChatCapabilities()

  if (!capabilities) {
    if (error) return <TrayNote>{error.message}</TrayNote>
    if (isStarting) return <TrayNote isBusy>{`Asking ${agentLabel} for its commands`}</TrayNote>

    return <TrayRow label="Show commands" detail={`Starts ${agentLabel} here`} onPress={start} />
  }
  if (capabilities.commands.length === 0) {
    return <TrayNote>{`${agentLabel} has no commands.`}</TrayNote>
  }

  const commands = matchCommands(capabilities.commands, query)
  if (commands.length === 0) return <TrayNote>{`No command matches “${query}”.`}</TrayNote>

  // An agent may have two commands of one name, from the user and from the project.
  return commands.map(({ name, description, hint }, index) => (
    <TrayRow
      key={index}
      label={`/${name}`}
      detail={hint ? `${hint} · ${description}` : description}
      onPress={() => onPick(`/${name}`)}
    />
  ))
}
