import type { NameMatch } from '@farperch/protocol'
import FileCode from 'lucide-react-native/icons/file-code'
import { useCallback, useState } from 'react'

import { useMac } from '../../hooks/useMac'
import { useMacLoad } from '../../hooks/useMacLoad'
import { toMention } from '../../services/suggestions/mentions'
import { fileNameOf, relativeTo } from '../../services/text/paths'
import { TrayNote, TrayRow } from './Tray'

const MAX_SUGGESTIONS = 20

interface Props {
  query: string
  projectPath: string
  onPick: (mention: string, path: string) => void
}

export function FileSuggestions({ query, projectPath, onPick }: Props) {
  const { fileSearch } = useMac()
  const found = useMacLoad(
    useCallback(() => fileSearch.findNames(projectPath, query), [fileSearch, projectPath, query]),
  )

  // The last answer stays until the next one comes, or the tray would jump at each keystroke.
  const [matches, setMatches] = useState<NameMatch[]>()
  if (found.status === 'ready' && found.data !== matches) setMatches(found.data)

  if (found.status === 'failed') return <TrayNote>{found.error.message}</TrayNote>
  if (!matches) return <TrayNote isBusy>Finding files</TrayNote>
  if (matches.length === 0)
    return (
      <TrayNote>{query ? `No file matches “${query}”.` : 'This project has no files.'}</TrayNote>
    )

  return matches.slice(0, MAX_SUGGESTIONS).map(({ path }) => {
    const pathInProject = relativeTo(projectPath, path)
    return (
      <TrayRow
        key={path}
        icon={FileCode}
        label={fileNameOf(path)}
        detail={pathInProject.split('/').slice(0, -1).join('/')}
        onPress={() => onPick(toMention(pathInProject), path)}
      />
    )
  })
}
