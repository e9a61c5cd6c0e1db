import type { FileMention } from '@farperch/protocol'
import { useNavigation } from '@react-navigation/native'
import FileCode from 'lucide-react-native/icons/file-code'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'

import { useMac } from '../../hooks/common/useMac'
import { relativeTo } from '../../services/common/paths'
import { row, space } from '../../theme'
import { Icon } from '../ui/Icon'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'

export function FileLink({ file, children }: { file: FileMention; children?: ReactNode }) {
  const navigation = useNavigation()
  const projectPath = useStore(
    useMac().sessions.store,
    ({ current }) => current.projectPath ?? undefined,
  )
  const path = file.path.startsWith('/') || !projectPath ? file.path : `${projectPath}/${file.path}`
  // The path is never shortened, as an approval must show where it writes.
  const name = projectPath ? relativeTo(projectPath, path) : path

  return (
    <Touchable
      aria-label={`Open ${name}`}
      onPress={() => navigation.navigate('File', { path, line: file.line, projectPath })}
      style={styles.link}
    >
      <Icon glyph={FileCode} size={16} tone="accent" />
      <Text variant="small" tone="accent" style={styles.name}>
        {name}
      </Text>
      {children}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  // The negative margin keeps a 44 pt touch target without making the card taller.
  link: { ...row, gap: space.sm, marginVertical: -space.sm },
  name: { flex: 1, minWidth: 0 },
})
