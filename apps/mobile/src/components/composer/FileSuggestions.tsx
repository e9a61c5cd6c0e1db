import { toFarperchError } from '@farperch/protocol'

import { useNameSearch } from '../../hooks/projects/useFileSearch'
import { fileNameOf, relativeTo } from '../../services/common/paths'
import { toMention } from '../../services/composer/mentions'
import { FileIcon } from '../projects/FileIcon'
import { TrayNote, TrayRow } from './Tray'

const MAX_SUGGESTIONS = 20

interface Props {
  query: string
  projectPath: string
  onPick: (mention: string, path: string) => void
}

export function FileSuggestions({ query, projectPath, onPick }: Props) {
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
