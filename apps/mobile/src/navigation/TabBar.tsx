import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import FolderOpen from 'lucide-react-native/icons/folder-open'
import MessageSquare from 'lucide-react-native/icons/message-square'
import Monitor from 'lucide-react-native/icons/monitor'
import Settings from 'lucide-react-native/icons/settings'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { NeedsYouPill } from '../components/chat/NeedsYouPill'
import { Glass } from '../components/ui/Glass'
import { type Glyph, Icon } from '../components/ui/Icon'
import { Text } from '../components/ui/Text'
import { Touchable } from '../components/ui/Touchable'
import { useIsShortWindow } from '../hooks/common/useIsShortWindow'
import { useMac } from '../hooks/common/useMac'
import type { TabName } from '../hooks/common/useShowTab'
import { centered, colors, readableColumn, space, tones } from '../theme'

const ICONS: Record<TabName, Glyph> = {
  Chat: MessageSquare,
  Projects: FolderOpen,
  Screen: Monitor,
  Settings,
}

interface TabProps {
  name: TabName
  isSelected: boolean
  badgeCount: number
  onPress: () => void
}

function Tab({ name, isSelected, badgeCount, onPress }: TabProps) {
  const isShortWindow = useIsShortWindow()
  const tone = isSelected ? 'accent' : 'faint'
  const label = badgeCount > 0 ? `${name}, ${badgeCount} unread or waiting` : name

  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, isShortWindow && styles.shortTab]}
    >
      <Icon glyph={ICONS[name]} size={22} tone={tone} />
      <Text variant="label" tone={tone} maxFontSizeMultiplier={1.1} style={styles.name}>
        {name}
      </Text>
      {badgeCount > 0 && (
        <View style={[styles.badge, isShortWindow && styles.badgeAfterName]}>
          <Text variant="label" maxFontSizeMultiplier={1} style={styles.count}>
            {badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  )
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const mac = useMac()
  const pendingRequests = useStore(mac.chat.activityStore, (activity) => activity.pendingRequests)
  // A request counts until it is answered, even once it has been read.
  const chatCount = useStore(
    mac.sessions.store,
    ({ sessions }) =>
      sessions.filter(({ id, isUnread }) => isUnread || id in pendingRequests).length,
  )

  return (
    <>
      <NeedsYouPill />
      <Glass
        style={[
          styles.bar,
          {
            paddingBottom: Math.max(insets.bottom - space.sm, 0),
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        <View role="tablist" style={styles.tabs}>
          {state.routes.map(({ key, name }, index) => (
            <Tab
              key={key}
              name={name as TabName}
              isSelected={index === state.index}
              badgeCount={name === 'Chat' ? chatCount : 0}
              onPress={() => navigation.navigate(name)}
            />
          ))}
        </View>
      </Glass>
    </>
  )
}

const styles = StyleSheet.create({
  bar: { borderLeftWidth: 0, borderRightWidth: 0, borderBottomWidth: 0 },
  tabs: { ...readableColumn, flexDirection: 'row' },
  tab: { ...centered, flex: 1, gap: 3, paddingVertical: 6 },
  shortTab: { flexDirection: 'row', gap: 6, paddingVertical: 0 },
  name: { fontSize: 10 },
  badge: {
    ...centered,
    position: 'absolute',
    top: space.xs,
    left: '56%',
    minWidth: 16,
    paddingHorizontal: 3,
    borderRadius: space.xs,
    backgroundColor: tones.warning,
  },
  badgeAfterName: { position: 'relative', top: 0, left: 0 },
  count: { color: colors.background, letterSpacing: 0 },
})
