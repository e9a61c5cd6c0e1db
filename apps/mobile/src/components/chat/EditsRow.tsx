import { countOf } from '@farperch/protocol'
import { useNavigation } from '@react-navigation/native'
import FileDiff from 'lucide-react-native/icons/file-diff'
import { useStore } from 'zustand'

import { useMac } from '../../hooks/common/useMac'
import { Icon } from '../ui/Icon'
import { Row } from '../ui/Row'
import { RowGroup } from '../ui/RowGroup'
import { StatusLine } from './StatusLine'

export function EditsRow({ fileCount }: { fileCount: number }) {
  const navigation = useNavigation()
  const path = useStore(useMac().sessions.store, ({ current }) => current.projectPath)
  const title = `${countOf(fileCount, 'file')} edited`
  if (!path) return <StatusLine tone="good" text={title} />

  return (
    <RowGroup>
      <Row
        aria-label={`${title}. See changes`}
        title={title}
        value="Changes"
        leading={<Icon glyph={FileDiff} size={18} tone="good" />}
        onPress={() => navigation.navigate('Project', { path, section: 'changes' })}
      />
    </RowGroup>
  )
}
