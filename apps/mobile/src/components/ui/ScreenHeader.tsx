import { useNavigation } from '@react-navigation/native'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { usePane } from '../../hooks/common/usePane'
import { maxTextScales } from '../../theme'
import { HeaderBar } from './HeaderBar'
import { IconButton } from './IconButton'
import { Text } from './Text'

interface Props {
  title?: string
  subtitle?: string
  hasBackButton?: boolean
  /** Buttons, rendered to the right of the title. */
  children?: ReactNode
}

export function ScreenHeader({ title, subtitle, hasBackButton = true, children }: Props) {
  const navigation = useNavigation()
  const { hasSidebar } = usePane()

  return (
    <HeaderBar>
      {hasBackButton && !hasSidebar && (
        <IconButton label="Back" icon={ChevronLeft} onPress={() => navigation.goBack()} />
      )}
      <View style={styles.titles}>
        {title !== undefined && (
          <Text role="heading" variant="heading" numberOfLines={1} ellipsizeMode="middle">
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text
            variant="small"
            tone="faint"
            numberOfLines={1}
            ellipsizeMode="middle"
            maxFontSizeMultiplier={maxTextScales.bar}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </HeaderBar>
  )
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
})
