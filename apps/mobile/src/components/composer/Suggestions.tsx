import { useChatProjectPath } from '../../hooks/sessions/useChatProjectPath'
import type { Cue } from '../../services/composer/typedCue'
import { CommandSuggestions } from './CommandSuggestions'
import { FileSuggestions } from './FileSuggestions'
import { Tray, TrayNote } from './Tray'

interface Props {
  cue: Cue
  agentLabel: string
  onPick: (word: string, mentionedPath?: string) => void
}

/** Ways to finish the `/command` or `@file` at the cursor. */
export function Suggestions({ cue, agentLabel, onPick }: Props) {
  const projectPath = useChatProjectPath()

  if (cue.kind === 'command') {
    return (
      <Tray query={cue.query}>
        <CommandSuggestions query={cue.query} agentLabel={agentLabel} onPick={onPick} />
      </Tray>
    )
  }

  return (
    <Tray query={cue.query}>
      {projectPath ? (
        <FileSuggestions
          key={projectPath}
          query={cue.query}
          projectPath={projectPath}
          onPick={onPick}
        />
      ) : (
        <TrayNote>Pick a project below to mention its files.</TrayNote>
      )}
    </Tray>
  )
}
