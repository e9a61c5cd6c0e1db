import { memo } from 'react'
import { StyleSheet } from 'react-native'

import type { CodeDocument, LineSegment } from '../../../services/projects/viewer/codeDocument'
import { layOutRow, readSegment } from '../../../services/projects/viewer/rowLayout'
import { colors, space, tones } from '../../../theme'
import { LineText } from '../../code/LineText'
import { NumberedLine } from './NumberedLine'

interface Props {
  document: CodeDocument
  row: LineSegment
  matches: LineSegment[]
  currentMatch?: LineSegment
  isSelected: boolean
  onTapLine?: (line: number) => void
}

export const CodeRow = memo(function CodeRow(props: Props) {
  const { document, row, matches, currentMatch, isSelected, onTapLine } = props

  return (
    <NumberedLine
      aria-label={`Line ${row.line}: ${readSegment(document, row).trim()}`}
      number={row.start === 0 ? row.line : undefined}
      lastNumber={document.lines.length}
      isSelected={isSelected}
      onPress={onTapLine && (() => onTapLine(row.line))}
      style={styles.line}
    >
      <LineText
        layout={layOutRow(document, row, matches)}
        styleMark={(mark) => (mark === currentMatch ? styles.currentMatch : styles.match)}
      />
    </NumberedLine>
  )
})

const styles = StyleSheet.create({
  // The padding and the 19 pt line height add up to WCAG's minimum target of 24 pt.
  line: { paddingTop: 2, paddingBottom: 3, paddingRight: space.sm },
  match: { color: tones.warning, backgroundColor: colors.glassRaised },
  currentMatch: { color: colors.background, backgroundColor: tones.warning },
})
