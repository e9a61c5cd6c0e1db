import { countOf } from '@farperch/protocol'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { MacHeader } from '../components/macs/MacHeader'
import { PairAgainBar } from '../components/macs/PairAgainBar'
import { NoProjects } from '../components/projects/NoProjects'
import { ProjectList } from '../components/projects/ProjectList'
import { Screen } from '../components/ui/Screen'
import { SearchField } from '../components/ui/SearchField'
import { Text } from '../components/ui/Text'
import { useMac } from '../hooks/useMac'
import { space } from '../theme'

export function ProjectsScreen() {
  const projectCount = useStore(useMac().projectStore, ({ projects }) => projects.length)
  const [query, setQuery] = useState('')

  return (
    <Screen reachesBottom>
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
      {projectCount > 0 ? <ProjectList query={query.trim()} /> : <NoProjects />}
    </Screen>
  )
}

const styles = StyleSheet.create({
  top: { gap: 10, paddingHorizontal: space.lg, paddingTop: 6 },
})
