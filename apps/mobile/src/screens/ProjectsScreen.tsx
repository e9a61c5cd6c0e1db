import { countOf } from '@farperch/protocol'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { LastBuild, RunButton } from '../components/builds/RecentBuild'
import { BranchSummary } from '../components/changes/BranchSummary'
import { MacHeader } from '../components/macs/MacHeader'
import { PairAgainBar } from '../components/macs/PairAgainBar'
import { NoProjects } from '../components/projects/NoProjects'
import { ProjectList } from '../components/projects/ProjectList'
import { RecentProject } from '../components/projects/RecentProject'
import { Screen } from '../components/ui/Screen'
import { SearchField } from '../components/ui/SearchField'
import { Text } from '../components/ui/Text'
import { useMac } from '../hooks/common/useMac'
import type { Project } from '../stores/projectStore'
import { space } from '../theme'

function renderRecent(project: Project) {
  const { path } = project
  return (
    <RecentProject
      key={path}
      project={project}
      branch={<BranchSummary projectPath={path} />}
      lastBuild={<LastBuild projectPath={path} />}
      runButton={<RunButton projectPath={path} />}
    />
  )
}

export function ProjectsScreen() {
  const projectCount = useStore(useMac().projects.store, ({ projects }) => projects.length)
  const [query, setQuery] = useState('')

  return (
    <Screen omitsBottomInset>
      <MacHeader />
      {projectCount > 0 && <PairAgainBar />}
      <View style={styles.top}>
        <Text role="heading" variant="title">
          Projects
        </Text>
        {projectCount > 0 && (
          <SearchField
            placeholder={`Search ${countOf(projectCount, 'project')}`}
            value={query}
            onChangeText={setQuery}
          />
        )}
      </View>
      {projectCount > 0 ? (
        <ProjectList query={query.trim()} renderRecent={renderRecent} />
      ) : (
        <NoProjects />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  top: { gap: 10, paddingHorizontal: space.lg, paddingTop: 6 },
})
