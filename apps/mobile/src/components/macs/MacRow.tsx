import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Unlink from 'lucide-react-native/icons/unlink'
import { StyleSheet, View } from 'react-native'

import type { MacPresence } from '../../services/macs/describePresence'
import { row, space } from '../../theme'
import { IconButton } from '../ui/IconButton'
import { IconTile } from '../ui/IconTile'
import { Status } from '../ui/Status'
import { SwipeRow } from '../ui/SwipeRow'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'
import { macGlyph } from './macGlyph'

interface Props {
  name: string
  presence: MacPresence
  onPress: () => void
  onMenu: () => void
  onUnpair: () => void
}

export function MacRow({
  name,
  presence: { status, tone, detail },
  onPress,
  onMenu,
  onUnpair,
}: Props) {
  return (
    <SwipeRow action={{ label: 'Unpair', icon: Unlink, onPress: onUnpair }}>
      <View style={styles.row}>
        <Touchable
          aria-label={`${name}, ${status}, ${detail}`}
          onPress={onPress}
          onLongPress={onMenu}
          style={styles.mac}
        >
          <IconTile glyph={macGlyph(name)} tone={tone} />
          <View style={styles.text}>
            <Text variant="strong" numberOfLines={3}>
              {name}
            </Text>
            <Status label={status} tone={tone} />
            <Text variant="small" tone="faint">
              {detail}
            </Text>
          </View>
        </Touchable>
        <IconButton
          label={`Options for ${name}`}
          icon={Ellipsis}
          kind="quiet"
          tone="faint"
          onPress={onMenu}
        />
      </View>
    </SwipeRow>
  )
}

const styles = StyleSheet.create({
  row: { ...row, paddingRight: 2 },
  mac: { ...row, flex: 1, gap: 10, paddingLeft: space.inset, paddingVertical: space.md },
  text: { flex: 1, gap: 2 },
})
