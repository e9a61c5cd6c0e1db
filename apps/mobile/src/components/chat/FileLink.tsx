import type { FileMention } from '@farperch/protocol'
import { useNavigation } from '@react-navigation/native'
import FileCode from 'lucide-react-native/icons/file-code'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'

import { useMac } from '../../hooks/common/useMac'
import { fileNameOf, relativeTo } from '../../services/common/paths'
import { row, space } from '../../theme'
import { Icon } from '../ui/Icon'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'

export function FileLink({ file }: { file: FileMention }) {
  const navigation = useNavigation()
  const projectPath = useStore(
    useMac().sessions.store,
    ({ current }) => current.projectPath ?? undefined,
  )
  const path = file.path.startsWith('/') || !projectPath ? file.path : `${projectPath}/${file.path}`
  const name = projectPath ? relativeTo(projectPath, path) : fileNameOf(path)

  return (
    <Touchable
      aria-label={`Open ${name}`}
      onPress={() => navigation.navigate('File', { path, line: file.line, projectPath })}
      style={styles.link}
    >
      <Icon glyph={FileCode} size={16} tone="accent" />
      <Text
        variant="small"
        tone="accent"
        numberOfLines={1}
        ellipsizeMode="head"
        style={styles.name}
      >
        {name}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  // The target stays 44 pt tall while its spare height overlaps the card's gaps.
  link: { ...row, gap: space.sm, marginVertical: -space.xs },
  name: { flex: 1 },
})
