import { useNavigation } from '@react-navigation/native'
import CornerDownRight from 'lucide-react-native/icons/corner-down-right'
import GitBranch from 'lucide-react-native/icons/git-branch'
import MessageSquare from 'lucide-react-native/icons/message-square'
import { StyleSheet, View } from 'react-native'

import { useChatInProject } from '../../hooks/projects/useChatInProject'
import { describeProject } from '../../services/projects/describeProject'
import type { Project } from '../../stores/projectStore'
import { row, space } from '../../theme'
import { Icon } from '../ui/Icon'
import { IconButton } from '../ui/IconButton'
import { Row } from '../ui/Row'
import { ProjectTile } from './ProjectTile'

function WorktreeIcon() {
  return (
    <View style={styles.worktreeIcon}>
      <Icon glyph={CornerDownRight} size={16} tone="faint" />
      <Icon glyph={GitBranch} size={18} tone="accent" />
    </View>
  )
}

export function ProjectRow({ project, homeFolder }: { project: Project; homeFolder?: string }) {
  const { path, name, kind, worktree } = project
  const navigation = useNavigation()
  const chat = useChatInProject()

  return (
    <View style={styles.row}>
      <View style={styles.project}>
        <Row
          title={worktree?.branch ?? name}
          subtitle={describeProject(project, homeFolder)}
          leading={worktree ? <WorktreeIcon /> : <ProjectTile kind={kind} />}
          trailing={null}
          onPress={() => navigation.navigate('Project', { path })}
        />
      </View>
      <IconButton
        label={`Chat in ${name}`}
        icon={MessageSquare}
        kind="quiet"
        onPress={() => chat.run(path)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { ...row, paddingRight: space.xs },
  worktreeIcon: { ...row, gap: space.xs, paddingLeft: 2 },
  project: { flex: 1, marginRight: -space.md },
})
