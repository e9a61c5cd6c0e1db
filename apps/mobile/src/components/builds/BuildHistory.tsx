import Hammer from 'lucide-react-native/icons/hammer'
import { ScrollView, StyleSheet } from 'react-native'

import { useProjectBuilds } from '../../hooks/builds/useProjectBuilds'
import { space } from '../../theme'
import { Notice } from '../ui/Notice'
import { RowGroup } from '../ui/RowGroup'
import { RunRow } from './RunRow'

export function BuildHistory({ projectPath }: { projectPath: string }) {
  const { runs } = useProjectBuilds(projectPath)
  if (runs.length === 0) {
    return (
      <Notice icon={Hammer} title="No builds yet" message="Tap Build, Test or Run to start one." />
    )
  }

  return (
    <ScrollView contentContainerStyle={styles.history}>
      <RowGroup>
        {runs.map((run) => (
          <RunRow key={run.id} run={run} />
        ))}
      </RowGroup>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  history: { paddingHorizontal: space.lg, paddingVertical: space.md },
})
