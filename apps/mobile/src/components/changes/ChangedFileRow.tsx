import type { ChangedFile } from '@farperch/protocol'
import { StyleSheet, View } from 'react-native'

import { describeWhere } from '../../services/changes/changeRows'
import { fileNameOf } from '../../services/text/paths'
import { DiffCounts } from '../code/DiffCounts'
import { Row } from '../ui/Row'
import { GitLetter } from './GitLetter'

interface Props {
  projectPath: string
  file: ChangedFile
  onPress: () => void
}

export function ChangedFileRow({ projectPath, file, onPress }: Props) {
  const { counts } = file
  const name = fileNameOf(file.path)
  const spokenCounts = counts ? `, ${counts.added} added, ${counts.removed} removed` : ''

  return (
    <Row
      aria-label={`${name}, ${file.mark}${spokenCounts}`}
      title={name}
      subtitle={describeWhere(projectPath, file)}
      leading={
        <View style={styles.letter}>
          <GitLetter mark={file.mark} />
        </View>
      }
      trailing={counts && <DiffCounts {...counts} />}
      onPress={onPress}
    />
  )
}

const styles = StyleSheet.create({
  letter: { minWidth: 18, alignItems: 'center' },
})
