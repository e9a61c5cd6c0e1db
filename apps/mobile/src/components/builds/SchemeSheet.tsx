import { useCallback, useState } from 'react'

import { useAction } from '../../hooks/useAction'
import { useMac } from '../../hooks/useMac'
import { useMacLoad } from '../../hooks/useMacLoad'
import { useProjectBuilds } from '../../hooks/useProjectBuilds'
import { matchSchemes } from '../../services/builds/choiceService'
import { FromMac } from '../macs/FromMac'
import { ChoiceRows } from '../ui/ChoiceRows'
import { ErrorText } from '../ui/ErrorText'
import { SearchField } from '../ui/SearchField'
import { Sheet } from '../ui/Sheet'
import { Text } from '../ui/Text'

/** A workspace with CocoaPods has a scheme for every pod. */
const SEARCHABLE_FROM = 9

interface Props {
  projectPath: string
  onClose: () => void
}

export function SchemeSheet({ projectPath, onClose }: Props) {
  const { buildChoices } = useMac()
  const { choice } = useProjectBuilds(projectPath)
  const [query, setQuery] = useState('')
  const loaded = useMacLoad(
    useCallback(() => buildChoices.listSchemes(projectPath), [buildChoices, projectPath]),
  )

  async function chooseAndClose(scheme: string): Promise<void> {
    await buildChoices.chooseScheme(projectPath, scheme)
    onClose()
  }
  const choose = useAction(chooseAndClose, { showsOwnError: true })

  function renderSchemes(schemes: string[]) {
    const matches = matchSchemes(schemes, query)

    return (
      <>
        {schemes.length >= SEARCHABLE_FROM && (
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
      <FromMac loaded={loaded} subject="the schemes">
        {renderSchemes}
      </FromMac>
    </Sheet>
  )
}
