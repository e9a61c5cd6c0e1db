import { useCallback } from 'react'

import { useLastAnswer } from '../../hooks/useLastAnswer'
import { useMac } from '../../hooks/useMac'
import { useMacLoad } from '../../hooks/useMacLoad'
import { toMention } from '../../services/suggestions/mentions'
import { fileNameOf, relativeTo } from '../../services/text/paths'
import { FileIcon } from '../files/FileIcon'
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

  const matches = useLastAnswer(found)

  if (found.status === 'failed') return <TrayNote>{found.error.message}</TrayNote>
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
