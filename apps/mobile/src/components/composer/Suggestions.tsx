import { useChatProjectPath } from '../../hooks/sessions/useChatProjectPath'
import type { Trigger } from '../../services/composer/autocomplete'
import { CommandSuggestions } from './CommandSuggestions'
import { FileSuggestions } from './FileSuggestions'
import { Tray, TrayNote } from './Tray'

interface Props {
  trigger: Trigger
  agentLabel: string
  onPick: (word: string, mentionedPath?: string) => void
}

/** Ways to finish the `/command` or `@file` at the cursor. */
export function Suggestions({ trigger, agentLabel, onPick }: Props) {
  const projectPath = useChatProjectPath()

  if (trigger.kind === 'command') {
    return (
      <Tray query={trigger.query}>
        <CommandSuggestions query={trigger.query} agentLabel={agentLabel} onPick={onPick} />
      </Tray>
    )
  }

  return (
    <Tray query={trigger.query}>
      {projectPath ? (
        <FileSuggestions
          key={projectPath}
          query={trigger.query}
          projectPath={projectPath}
          onPick={onPick}
        />
      ) : (
        <TrayNote>Pick a project below to mention its files.</TrayNote>
      )}
    </Tray>
  )
}
