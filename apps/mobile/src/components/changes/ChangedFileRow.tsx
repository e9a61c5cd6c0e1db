import type { ChangedFile } from '@farperch/protocol'
import { StyleSheet, View } from 'react-native'

import { describeWhere } from '../../services/changes/changeRows'
import { fileNameOf } from '../../services/common/paths'
import { DiffCounts } from '../code/DiffCounts'
import { GitLetter } from '../code/GitLetter'
import { Row } from '../ui/Row'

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
