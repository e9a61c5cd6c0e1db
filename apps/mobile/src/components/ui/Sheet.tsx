import { TrueSheet } from '@lodev09/react-native-true-sheet'
import { NavigationContext } from '@react-navigation/native'
import X from 'lucide-react-native/icons/x'
import {
  type ReactNode,
  type Ref,
  use,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { colors, radius, row, space } from '../../theme'
import { IconButton } from './IconButton'
import { Text } from './Text'

export interface SheetProps {
  title: string
  /** The caller must unmount the sheet. */
  onClose: () => void
  children?: ReactNode
}

export interface SheetControl {
  /** Resolves once the sheet is off the screen. */
  dismiss: () => Promise<void>
}

/**
 * A bottom sheet that fits its content and scrolls on overflow. Mount it only while it is open.
 * Unmounting always dismisses it, which on iOS relies on our patch to true-sheet.
 */
export function Sheet({ title, onClose, children, ref }: SheetProps & { ref?: Ref<SheetControl> }) {
  const scroller = useRef<ScrollView>(null)
  const sheet = useRef<TrueSheet>(null)
  useImperativeHandle(ref, () => ({ dismiss: async () => sheet.current?.dismiss() }))

  // Closes the sheet when a deep link leaves a screen that stays mounted, such as a tab.
  const screen = use(NavigationContext)
  useEffect(() => screen?.addListener('blur', () => onClose()), [screen, onClose])

  // The second tap of a double tap lands on the backdrop, which must not close the opening sheet.
  const [isPresented, setIsPresented] = useState(false)

  return (
    <TrueSheet
      ref={sheet}
      detents={['auto']}
      initialDetentIndex={0}
      cornerRadius={radius.sheet}
      backgroundColor={colors.sheet}
      grabberOptions={{ color: colors.borderTop }}
      scrollableRef={scroller}
      dismissible={isPresented}
      onDidPresent={() => setIsPresented(true)}
      onDidDismiss={onClose}
    >
      <ScrollView
        ref={scroller}
        testID="sheet-content"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.header}>
          <Text role="heading" variant="heading" numberOfLines={3} style={styles.title}>
            {title}
          </Text>
          <IconButton label="Close" icon={X} kind="quiet" onPress={onClose} />
        </View>
        {children}
      </ScrollView>
    </TrueSheet>
  )
}

const styles = StyleSheet.create({
  content: { gap: space.md, padding: space.lg, paddingBottom: space.xl },
  header: { ...row, gap: space.sm, marginRight: -space.sm },
  title: { flex: 1 },
})
