import { useNavigation } from '@react-navigation/native'
import MonitorDown from 'lucide-react-native/icons/monitor-down'
import { StyleSheet, View } from 'react-native'

import { space } from '../../theme'
import { IconTile } from '../ui/IconTile'
import { Row } from '../ui/Row'
import { RowGroup } from '../ui/RowGroup'

export function DeskChatsLink() {
  const navigation = useNavigation()

  return (
    <View style={styles.place}>
      <RowGroup>
        <Row
          aria-label="Continue from your Mac"
          title="Continue from your Mac"
          subtitle="Pick up a chat begun at the desk"
          leading={<IconTile glyph={MonitorDown} />}
          onPress={() => navigation.navigate('DeskChats')}
        />
      </RowGroup>
    </View>
  )
}

const styles = StyleSheet.create({
  place: { paddingTop: space.md },
})
