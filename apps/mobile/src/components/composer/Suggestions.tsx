import { toFarperchError } from '@farperch/protocol'

import { useChatCapabilities } from '../../hooks/composer/useChatCapabilities'
import { useNameSearch } from '../../hooks/projects/useFileSearch'
import { useChatProjectPath } from '../../hooks/sessions/useChatProjectPath'
import { fileNameOf, relativeTo } from '../../services/common/paths'
import { matchCommands, type Trigger } from '../../services/composer/autocomplete'
import { toMention } from '../../services/composer/mentions'
import { FileIcon } from '../projects/FileIcon'
import { Tray, TrayNote, TrayRow } from './Tray'

const MAX_SUGGESTIONS = 20

interface CommandProps {
  query: string
  agentLabel: string
  onPick: (command: string) => void
}

function CommandSuggestions({ query, agentLabel, onPick }: CommandProps) {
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

  // Keyed by index, because a user command and a project command can share a name.
  return commands.map(({ name, description, hint }, index) => (
    <TrayRow
      key={index}
      label={`/${name}`}
      detail={hint ? `${hint} · ${description}` : description}
      onPress={() => onPick(`/${name}`)}
    />
  ))
}

interface FileProps {
  query: string
  projectPath: string
  onPick: (mention: string, path: string) => void
}

function FileSuggestions({ query, projectPath, onPick }: FileProps) {
  const { data: matches, error } = useNameSearch(projectPath, query)

  if (error) return <TrayNote>{toFarperchError(error).message}</TrayNote>
  if (!matches) return <TrayNote isBusy>Finding files</TrayNote>
  if (matches.length === 0) {
    return (
      <TrayNote>{query ? `No file matches “${query}”.` : 'This project has no files.'}</TrayNote>
    )
  }

  return matches.slice(0, MAX_SUGGESTIONS).map(({ path }) => {
    const pathInProject = relativeTo(projectPath, path)
    return (
      <TrayRow
        key={path}
        leading={<FileIcon name={fileNameOf(path)} />}
        label={fileNameOf(path)}
        detail={pathInProject.split('/').slice(0, -1).join('/')}
        onPress={() => onPick(toMention(pathInProject), path)}
      />
    )
  })
}

interface Props {
  trigger: Trigger
  agentLabel: string
  onPick: (word: string, mentionedPath?: string) => void
}

/** Autocompletes the `/command` or `@file` at the cursor. */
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
