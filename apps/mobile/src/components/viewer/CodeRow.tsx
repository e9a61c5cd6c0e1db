import { memo } from 'react'
import { Text as NativeText, StyleSheet } from 'react-native'

import { useColumnWidth } from '../../hooks/useColumnWidth'
import type { CodeDocument, Stretch } from '../../services/viewer/codeDocument'
import { layOutRow, type Piece, readStretch } from '../../services/viewer/rowLayout'
import { colors, space, tones } from '../../theme'
import { Spans } from '../code/Spans'
import { Text } from '../ui/Text'
import { NumberedLine } from './NumberedLine'

interface Props {
  document: CodeDocument
  row: Stretch
  matches: Stretch[]
  currentMatch?: Stretch
  isSelected: boolean
  onTapLine: (line: number) => void
}

function PieceView({
  piece: { spans, match },
  currentMatch,
}: {
  piece: Piece
  currentMatch?: Stretch
}) {
  if (!match) return <Spans spans={spans} />

  return (
    <NativeText style={match === currentMatch ? styles.currentMatch : styles.match}>
      {spans.map(({ text }) => text).join('')}
    </NativeText>
  )
}

export const CodeRow = memo(function CodeRow(props: Props) {
  const { document, row, matches, currentMatch, isSelected, onTapLine } = props
  const { indentColumns, pieces } = layOutRow(document, row, matches)
  const paddingLeft = useColumnWidth() * indentColumns

  return (
    <NumberedLine
      aria-label={`Line ${row.line}: ${readStretch(document, row).trim()}`}
      number={row.start === 0 ? row.line : undefined}
      lastNumber={document.lines.length}
      isSelected={isSelected}
      onPress={() => onTapLine(row.line)}
      style={styles.line}
    >
      <Text variant="code" style={[styles.code, { paddingLeft }]}>
        {pieces.map((piece, index) => (
          <PieceView key={index} piece={piece} currentMatch={currentMatch} />
        ))}
      </Text>
    </NumberedLine>
  )
})

const styles = StyleSheet.create({
  // With the text's 19 pt, this makes the 24 pt that WCAG asks of a target.
  line: { paddingTop: 2, paddingBottom: 3 },
  code: { flex: 1, paddingRight: space.sm },
  match: { color: tones.warning, backgroundColor: colors.glassRaised },
  currentMatch: { color: colors.background, backgroundColor: tones.warning },
})
