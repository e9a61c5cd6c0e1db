import { type StaticScreenProps, useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { QueryView } from '../components/connection/QueryView'
import { BranchList } from '../components/git/BranchList'
import { CommitHistory } from '../components/git/CommitHistory'
import { Screen } from '../components/ui/Screen'
import { ScreenHeader } from '../components/ui/ScreenHeader'
import { Segments } from '../components/ui/Segments'
import { useBranchState } from '../hooks/git/useBranchState'
import { useProjectName } from '../hooks/projects/useProjectName'
import { shownData } from '../services/connection/queries'
import { describeSync, describeHead } from '../services/git/describeGit'
import { space } from '../theme'

type Section = 'branches' | 'history'

const SECTIONS: { id: Section; label: string }[] = [
  { id: 'branches', label: 'Branches' },
  { id: 'history', label: 'History' },
]

type Props = StaticScreenProps<{ projectPath: string; section?: Section }>

export function BranchesScreen({ route: { params } }: Props) {
  const { projectPath } = params
  const navigation = useNavigation()
  const projectName = useProjectName(projectPath)
  const query = useBranchState(projectPath)
  const [section, setSection] = useState(params.section ?? 'branches')
  const shown = shownData(query)

  // The user may have gone back already, during a slow switch.
  function leave(): void {
    if (navigation.isFocused()) navigation.goBack()
  }

  return (
    <Screen omitsBottomInset={section === 'branches'}>
      <ScreenHeader
        title={projectName}
        subtitle={shown && `${describeHead(shown)} · ${describeSync(shown)}`}
      />
      <Segments
        label="Section"
        segments={SECTIONS}
        selectedId={section}
        onSelect={setSection}
        style={styles.segments}
      />
      <View style={styles.section}>
        {section === 'history' ? (
          <CommitHistory projectPath={projectPath} />
        ) : (
          <QueryView query={query} subject="the branches">
            {(state) => <BranchList projectPath={projectPath} state={state} onSwitched={leave} />}
          </QueryView>
        )}
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: space.lg, marginTop: 6 },
  section: { flex: 1 },
})
