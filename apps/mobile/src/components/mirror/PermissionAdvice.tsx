import {
  GRANT_PERMISSIONS_SENTENCE,
  SCREEN_PERMISSION_NAMES,
  type ScreenPermission,
} from '@farperch/protocol'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import ShieldAlert from 'lucide-react-native/icons/shield-alert'
import { ScrollView, StyleSheet } from 'react-native'

import { useMac } from '../../hooks/common/useMac'
import { readableColumn, space } from '../../theme'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { Notice } from '../ui/Notice'
import { Status } from '../ui/Status'
import { Text } from '../ui/Text'

interface Props {
  missing: ScreenPermission[]
}

function advise(missing: ScreenPermission[]): string {
  const names = missing.map((permission) => SCREEN_PERMISSION_NAMES[permission]).join(' and ')
  return `In System Settings › Privacy & Security, turn on ${names} for the terminal that runs the bridge. Then restart the bridge.`
}

function CheckAgainButton() {
  return <Button label="Check again" icon={RotateCw} onPress={useMac().mirror.feed.restart} />
}

/** Replaces the picture when the Mac cannot capture its screen. */
export function PermissionNotice({ missing }: Props) {
  return (
    <Notice
      icon={ShieldAlert}
      tone="warning"
      title={GRANT_PERMISSIONS_SENTENCE}
      message={advise(missing)}
    >
      <CheckAgainButton />
    </Notice>
  )
}

/** Shown under or beside the picture when the Mac can capture its screen but not accept input. */
export function PermissionCard({ missing, isBeside }: Props & { isBeside: boolean }) {
  return (
    <ScrollView
      style={isBeside ? styles.beside : styles.under}
      contentContainerStyle={styles.container}
    >
      <Card bracketTone="warning">
        <Status label="View only" tone="warning" />
        <Text variant="strong">{GRANT_PERMISSIONS_SENTENCE}</Text>
        <Text variant="small" tone="secondary">
          {advise(missing)}
        </Text>
        <CheckAgainButton />
      </Card>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  under: { flexGrow: 0, maxHeight: '70%', marginVertical: space.md },
  beside: { flex: 1 },
  container: { ...readableColumn, paddingHorizontal: space.lg },
})
