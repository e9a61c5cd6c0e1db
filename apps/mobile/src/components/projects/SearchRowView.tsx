import type { SearchRow } from '../../services/projects/searchRows'
import { Footnote } from '../ui/Footnote'
import { GroupCell } from '../ui/GroupCell'
import { Row } from '../ui/Row'
import { SectionLabel } from '../ui/SectionLabel'
import { FoundFile } from './FoundFile'
import { FoundText } from './FoundText'

interface Props {
  projectPath: string
  row: SearchRow
  onShowAllNames: () => void
}

export function SearchRowView({ projectPath, row, onShowAllNames }: Props) {
  if (row.kind === 'label') return <SectionLabel>{row.text}</SectionLabel>
  if (row.kind === 'note') return <Footnote>{row.text}</Footnote>

  return (
    <GroupCell isFirst={row.isFirst} isLast={row.isLast}>
      {row.kind === 'name' && <FoundFile projectPath={projectPath} {...row.match} />}
      {row.kind === 'moreNames' && (
        <Row
          title={`Show ${row.count} more`}
          tone="accent"
          trailing={null}
          onPress={onShowAllNames}
        />
      )}
      {row.kind === 'file' && <FoundFile projectPath={projectPath} {...row} />}
      {row.kind === 'text' && <FoundText projectPath={projectPath} {...row} />}
    </GroupCell>
  )
}
