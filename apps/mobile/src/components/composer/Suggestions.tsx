import { useChatProjectPath } from '../../hooks/useChatProjectPath'
import { completeCue, findCue, type Typing } from '../../services/suggestions/typedCue'
import { CommandSuggestions } from './CommandSuggestions'
import { FileSuggestions } from './FileSuggestions'
import { Tray, TrayNote } from './Tray'

interface Props {
  typing: Typing
  agentLabel: string
  onEdit: (next: Typing, mentionedPath?: string) => void
}

/** Completes the `/command` or `@file` at the cursor, and is nothing when there is none. */
export function Suggestions({ typing, agentLabel, onEdit }: Props) {
  const projectPath = useChatProjectPath()
  const cue = findCue(typing)
  if (!cue) return null

  const complete = (word: string, mentionedPath?: string) =>
    onEdit(completeCue(typing, cue, word), mentionedPath)

  if (cue.kind === 'command') {
    return (
      <Tray>
        <CommandSuggestions
          key={agentLabel}
          query={cue.query}
          agentLabel={agentLabel}
          onPick={complete}
        />
      </Tray>
    )
  }

  return (
    <Tray>
      {projectPath ? (
        <FileSuggestions
          key={projectPath}
          query={cue.query}
          projectPath={projectPath}
          onPick={complete}
        />
      ) : (
        <TrayNote>Pick a project below to mention its files.</TrayNote>
      )}
    </Tray>
  )
}
