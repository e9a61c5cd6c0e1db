import type { ChangeList } from '@farperch/protocol'

import { maxTextScales } from '../../theme'
import { DiffCounts } from '../code/DiffCounts'
import { Text } from '../ui/Text'

/** A list's added and removed lines, with "At least" if some files could not be counted. */
export function TotalCounts({ list: { total } }: { list: ChangeList }) {
  if (!total || total.added + total.removed === 0) return null

  return (
    <Text variant="small" tone="faint" maxFontSizeMultiplier={maxTextScales.tight}>
      {total.isPartial && 'At least '}
      <DiffCounts added={total.added} removed={total.removed} />
    </Text>
  )
}
