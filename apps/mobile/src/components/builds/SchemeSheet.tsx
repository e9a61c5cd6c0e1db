import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'

import { useProjectBuilds } from '../../hooks/builds/useProjectBuilds'
import { useAction } from '../../hooks/common/useAction'
import { useMac } from '../../hooks/common/useMac'
import { matchSchemes } from '../../services/builds/choiceService'
import { QueryView } from '../connection/QueryView'
import { ChoiceRows } from '../ui/ChoiceRows'
import { ErrorText } from '../ui/ErrorText'
import { SearchField } from '../ui/SearchField'
import { Sheet } from '../ui/Sheet'
import { Text } from '../ui/Text'

/** The list can be long, because CocoaPods adds a scheme for every pod. */
const MIN_SCHEMES_TO_SEARCH = 9

interface Props {
  projectPath: string
  onClose: () => void
}

export function SchemeSheet({ projectPath, onClose }: Props) {
  const { builds } = useMac()
  const { choice } = useProjectBuilds(projectPath)
  const [query, setQuery] = useState('')
  const schemeList = useQuery({
    queryKey: ['schemes', projectPath],
    queryFn: () => builds.choices.listSchemes(projectPath),
  })

  async function chooseAndClose(scheme: string): Promise<void> {
    await builds.choices.chooseScheme(projectPath, scheme)
    onClose()
  }
  const choose = useAction(chooseAndClose, { showsOwnError: true })

  function renderSchemes(schemes: string[]) {
    const matches = matchSchemes(schemes, query)

    return (
      <>
        {schemes.length >= MIN_SCHEMES_TO_SEARCH && (
          <SearchField placeholder="Find a scheme" value={query} onChangeText={setQuery} />
        )}
        {matches.length === 0 && <Text tone="faint">No scheme has that name.</Text>}
        <ChoiceRows
          choices={matches.map((scheme) => ({ id: scheme, label: scheme }))}
          selectedIds={[choice.scheme]}
          onPick={choose.run}
        />
      </>
    )
  }

  return (
    <Sheet title="Scheme" onClose={onClose}>
      <ErrorText error={choose.error} />
      <QueryView query={schemeList} subject="the schemes">
        {renderSchemes}
      </QueryView>
    </Sheet>
  )
}
