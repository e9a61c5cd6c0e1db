import type { TextMatch } from '@farperch/protocol'
import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'

import { fileNameOf, relativeTo } from '../../services/common/paths'
import { locateMatch, splitAtMatches } from '../../services/projects/searchRows'
import { row, space } from '../../theme'
import { highlightPieces } from '../ui/Highlight'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'
import { FileIcon } from './FileIcon'

interface Props {
  projectPath: string
  path: string
  firstMatch?: TextMatch
  /** The indexes of the matched characters in the project-relative path. */
  indexes?: number[]
  countLabel?: string
}

export function FileMatchRow({ projectPath, path, firstMatch, indexes = [], countLabel }: Props) {
  const navigation = useNavigation()
  const position = firstMatch && locateMatch(firstMatch)
  const relativePath = relativeTo(projectPath, path).normalize('NFC')
  const name = fileNameOf(relativePath)
  const nameStart = relativePath.length - name.length
  const highlight = (start: number, end?: number) =>
    highlightPieces(
      splitAtMatches(relativePath.slice(start, end), (index) => indexes.includes(start + index)),
    )

  return (
    <Touchable
      aria-label={countLabel ? `${relativePath}, ${countLabel} found` : relativePath}
      onPress={() => navigation.navigate('File', { path, projectPath, ...position })}
      style={styles.file}
    >
      <FileIcon name={name} />
      <View style={styles.text}>
        <Text numberOfLines={1} ellipsizeMode="middle">
          {highlight(nameStart)}
        </Text>
        {nameStart > 0 && (
          <Text variant="small" tone="faint" numberOfLines={1} ellipsizeMode="head">
            {highlight(0, nameStart - 1)}
          </Text>
        )}
      </View>
      <Text variant="small" tone="faint">
        {countLabel}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  file: { ...row, gap: 10, paddingHorizontal: space.inset, paddingVertical: space.sm },
  text: { flex: 1 },
})
