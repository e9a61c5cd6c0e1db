import { useNavigation } from '@react-navigation/native'
import MessageSquare from 'lucide-react-native/icons/message-square'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { useMac } from '../../hooks/common/useMac'
import { useChatInProject } from '../../hooks/projects/useChatInProject'
import { describeProject } from '../../services/projects/describeProject'
import type { Project } from '../../stores/projectStore'
import { row, space } from '../../theme'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'
import { ProjectTile } from './ProjectTile'

interface Props {
  project: Project
  branch: ReactNode
  /** `lastBuild` and `runButton` render only for a project that Xcode can build. */
  lastBuild: ReactNode
  runButton: ReactNode
}

export function RecentProject({ project, branch, lastBuild, runButton }: Props) {
  const { path, name, kind } = project
  const navigation = useNavigation()
  const homeFolder = useStore(useMac().projects.store, (state) => state.homeFolder)
  const chat = useChatInProject()
  const canBuild = kind !== 'folder'

  return (
    <Card bracketTone="accent">
      <Touchable onPress={() => navigation.navigate('Project', { path })} style={styles.summary}>
        <View style={styles.title}>
          <ProjectTile kind={kind} />
          <View style={styles.text}>
            <Text variant="heading" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="small" tone="faint" numberOfLines={2}>
              {describeProject(project, homeFolder)}
            </Text>
          </View>
        </View>
        <View style={styles.states}>
          {branch}
          {canBuild && lastBuild}
        </View>
      </Touchable>
      <View style={styles.actions}>
        <View style={styles.action}>
          <Button
            label="Chat"
            aria-label={`Chat in ${name}`}
            icon={MessageSquare}
            kind={canBuild ? 'secondary' : 'primary'}
            onPress={() => chat.run(path)}
          />
        </View>
        {canBuild && <View style={styles.action}>{runButton}</View>}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  summary: { gap: 10 },
  title: { ...row, gap: 10 },
  text: { flexShrink: 1 },
  states: { ...row, flexWrap: 'wrap', justifyContent: 'space-between', gap: space.sm },

  actions: { flexDirection: 'row', gap: space.sm, paddingTop: 2 },
  action: { flex: 1 },
})
