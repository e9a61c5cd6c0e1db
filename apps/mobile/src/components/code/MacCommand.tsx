import Share from 'lucide-react-native/icons/share'
import { StyleSheet, View } from 'react-native'

import { useAction } from '../../hooks/common/useAction'
import { useApp } from '../../hooks/common/useApp'
import { codeSurface, row, space } from '../../theme'
import { CopyButton } from '../ui/CopyButton'
import { IconButton } from '../ui/IconButton'
import { Text } from '../ui/Text'
import { CodeFrame } from './CodeCard'

interface Props {
  command: string
  /** Renders one row, without the "Run on your Mac" header. */
  isCompact?: boolean
}

/** A command to run in the Mac's terminal, with Share and Copy buttons. */
export function MacCommand({ command, isCompact = false }: Props) {
  const share = useAction(useApp().device.share)

  const buttons = (
    <>
      <IconButton
        label="Share command"
        icon={Share}
        kind="quiet"
        onPress={() => share.run(command)}
      />
      <CopyButton label="Copy command" readText={() => command} />
    </>
  )
  const text = (
    <Text variant="code" selectable style={styles.command}>
      {command}
    </Text>
  )

  return isCompact ? (
    <View style={[codeSurface, row]}>
      {text}
      {buttons}
    </View>
  ) : (
    <CodeFrame label="Run on your Mac" buttons={buttons}>
      {text}
    </CodeFrame>
  )
}

const styles = StyleSheet.create({
  command: { flexGrow: 1, flexShrink: 1, padding: space.md },
})
