import { useNavigation } from '@react-navigation/native'
import MessageSquare from 'lucide-react-native/icons/message-square'
import { StyleSheet, View } from 'react-native'

import { useChatInProject } from '../../hooks/projects/useChatInProject'
import { describeProject } from '../../services/projects/projectWords'
import type { Project } from '../../stores/projectStore'
import { row, space } from '../../theme'
import { IconButton } from '../ui/IconButton'
import { Row } from '../ui/Row'
import { ProjectTile } from './ProjectTile'

export function ProjectRow({ project, homeFolder }: { project: Project; homeFolder?: string }) {
  const { path, name, kind } = project
  const navigation = useNavigation()
  const chat = useChatInProject()

  return (
    <View style={styles.row}>
      <View style={styles.project}>
        <Row
          title={name}
          subtitle={describeProject(project, homeFolder)}
          leading={<ProjectTile kind={kind} />}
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
  project: { flex: 1, marginRight: -space.md },
})
