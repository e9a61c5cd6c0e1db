import { useState } from 'react'
import { useStore } from 'zustand'

import { useAction } from '../../hooks/common/useAction'
import { useMac } from '../../hooks/common/useMac'
import { useChatProjectPath } from '../../hooks/sessions/useChatProjectPath'
import { abbreviateHome, searchProjects } from '../../services/projects/describeProject'
import { OtherFolderButton } from '../projects/OtherFolderButton'
import { ChoiceRows } from '../ui/ChoiceRows'
import { ErrorText } from '../ui/ErrorText'
import { SearchField } from '../ui/SearchField'
import { Text } from '../ui/Text'
import { TextWithCode } from '../ui/TextWithCode'

/** Only the most recently used projects are listed. The search field finds the rest. */
const MAX_ROWS = 8

export function ProjectChoices({ onPicked }: { onPicked: () => void }) {
  const { sessions, composer } = useMac()
  const { projects, homeFolder } = useStore(useMac().projects.store)
  const hasPrompts = useStore(sessions.store, ({ current }) => !current.isEmpty)
  const currentPath = useChatProjectPath()
  const [query, setQuery] = useState('')

  const pick = useAction(
    async (projectPath: string) => {
      await composer.drafts.switchTo({ projectPath })
      onPicked()
    },
    { showsOwnError: true },
  )

  if (projects.length === 0) {
    return (
      <>
        <TextWithCode>
          No projects found on this Mac. The agent works in the bridge’s first folder, unless you
          choose another.
        </TextWithCode>
        <OtherFolderButton onLeave={onPicked} />
      </>
    )
  }

  const matches = searchProjects(projects, query, homeFolder)
  const choices = matches.slice(0, MAX_ROWS).map(({ path, name }) => ({
    id: path,
    label: name,
    description: abbreviateHome(path, homeFolder),
  }))

  return (
    <>
      {projects.length > MAX_ROWS && (
        <SearchField
          placeholder={`Search all ${projects.length} projects`}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {hasPrompts && (
        <Text variant="small" tone="faint">
          Another project starts a new chat, and your draft goes along.
        </Text>
      )}
      <ErrorText error={pick.error} />
      {choices.length > 0 ? (
        <ChoiceRows choices={choices} selectedIds={[currentPath]} onPick={pick.run} />
      ) : (
        <Text tone="secondary">{`No project matches “${query.trim()}”.`}</Text>
      )}
      <OtherFolderButton onLeave={onPicked} />
    </>
  )
}
