import { type ReactNode, useMemo } from 'react'
import { StyleSheet, View } from 'react-native'

import { type Pane, PaneContext, usePane } from '../../hooks/common/usePane'
import { useTextScale } from '../../hooks/common/useTextScale'
import { colors } from '../../theme'

const MIN_DETAIL_WIDTH = 400
const SIDEBAR: Pane = { width: 300, hasSidebar: false }

/**
 * Shows a sidebar beside the detail when both fit. The detail stays mounted either way, so rotating
 * the device keeps its scroll position and typed text.
 */
export function SplitView({ sidebar, children }: { sidebar: ReactNode; children: ReactNode }) {
  const { width } = usePane()
  const hasSidebar = width - SIDEBAR.width >= MIN_DETAIL_WIDTH * useTextScale()
  const detail = useMemo(
    () => ({ width: hasSidebar ? width - SIDEBAR.width : width, hasSidebar }),
    [width, hasSidebar],
  )

  return (
    <View style={styles.split}>
      {hasSidebar && (
        <View style={styles.sidebar}>
          <PaneContext value={SIDEBAR}>{sidebar}</PaneContext>
        </View>
      )}
      <View style={styles.detail}>
        <PaneContext value={detail}>{children}</PaneContext>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row' },
  sidebar: { width: SIDEBAR.width, borderRightWidth: 1, borderColor: colors.border },
  detail: { flex: 1 },
})
