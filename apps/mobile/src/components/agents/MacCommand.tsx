import Share from 'lucide-react-native/icons/share'
import { StyleSheet, View } from 'react-native'

import { useAction } from '../../hooks/useAction'
import { useApp } from '../../hooks/useApp'
import { codeSurface, colors, row, space } from '../../theme'
import { CopyButton } from '../ui/CopyButton'
import { IconButton } from '../ui/IconButton'
import { Text } from '../ui/Text'

/** A command for the Mac's terminal, with two ways to get it there. */
export function MacCommand({ command }: { command: string }) {
  const share = useAction(useApp().device.share)

  return (
    <View style={codeSurface}>
      <View style={styles.header}>
        <Text variant="label" tone="faint" style={styles.label}>
          Run on your Mac
        </Text>
        <IconButton
          label="Share command"
          icon={Share}
          kind="quiet"
          onPress={() => share.run(command)}
        />
        <CopyButton label="Copy command" readText={() => command} />
      </View>
      <Text variant="code" selectable style={styles.command}>
        {command}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  header: { ...row, paddingLeft: space.md, borderBottomWidth: 1, borderColor: colors.border },
  label: { flex: 1 },
  command: { padding: space.md },
})
