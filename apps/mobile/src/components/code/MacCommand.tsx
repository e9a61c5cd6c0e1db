import Share from 'lucide-react-native/icons/share'
import { StyleSheet } from 'react-native'

import { useAction } from '../../hooks/common/useAction'
import { useApp } from '../../hooks/common/useApp'
import { space } from '../../theme'
import { CopyButton } from '../ui/CopyButton'
import { IconButton } from '../ui/IconButton'
import { Text } from '../ui/Text'
import { CodeFrame } from './CodeFrame'

/** A command for the Mac's terminal, with two ways to get it there. */
export function MacCommand({ command }: { command: string }) {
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

  return (
    <CodeFrame label="Run on your Mac" buttons={buttons}>
      <Text variant="code" selectable style={styles.command}>
        {command}
      </Text>
    </CodeFrame>
  )
}

const styles = StyleSheet.create({
  command: { padding: space.md },
})
