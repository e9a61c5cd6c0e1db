import { useNavigation } from '@react-navigation/native'
import GitBranch from 'lucide-react-native/icons/git-branch'
import MessageSquare from 'lucide-react-native/icons/message-square'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { useChatInProject } from '../../hooks/useChatInProject'
import { useGitSummary } from '../../hooks/useGitSummary'
import { useMac } from '../../hooks/useMac'
import { describeProject } from '../../services/projects/projectWords'
import type { Project } from '../../stores/projectStore'
import { row, space } from '../../theme'
import { LastBuild } from '../builds/LastBuild'
import { RunButton } from '../builds/RunButton'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { Icon } from '../ui/Icon'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'
import { ProjectTile } from './ProjectTile'

function Branch({ projectPath }: { projectPath: string }) {
  const git = useGitSummary(projectPath)
  if (!git) return null

  return (
    <View style={styles.branch}>
      <Icon glyph={GitBranch} size={16} tone="faint" />
      <Text
        variant="small"
        tone="faint"
        numberOfLines={1}
        ellipsizeMode="middle"
        style={styles.words}
      >
        {git.branch} · {git.changeCount > 0 ? `${git.changeCount} changed` : 'no changes'}
      </Text>
    </View>
  )
}

export function RecentProject({ project }: { project: Project }) {
  const { path, name, kind } = project
  const navigation = useNavigation()
  const homeFolder = useStore(useMac().projectStore, (state) => state.homeFolder)
  const chat = useChatInProject()
  const canBuild = kind !== 'folder'

  return (
    <Card attention="accent">
      <Touchable onPress={() => navigation.navigate('Project', { path })} style={styles.summary}>
        <View style={styles.title}>
          <ProjectTile kind={kind} />
          <View style={styles.words}>
            <Text variant="heading" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="small" tone="faint" numberOfLines={2}>
              {describeProject(project, homeFolder)}
            </Text>
          </View>
        </View>
        <View style={styles.states}>
          <Branch projectPath={path} />
          {canBuild && <LastBuild projectPath={path} />}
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
        {canBuild && (
          <View style={styles.action}>
            <RunButton projectPath={path} />
          </View>
        )}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  summary: { gap: 10 },
  title: { ...row, gap: 10 },
  words: { flexShrink: 1 },
  states: { ...row, flexWrap: 'wrap', justifyContent: 'space-between', gap: space.sm },
  branch: { ...row, flexShrink: 1, gap: space.sm },
  actions: { flexDirection: 'row', gap: space.sm, paddingTop: 2 },
  action: { flex: 1 },
})
