import { createContext, type ReactNode, useEffect, useRef, useState } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'

import { space } from '../../theme'

/** The selected chip reports its centre here, so that the row can scroll to it. */
export const ReportSelectedChip = createContext<((x: number) => void) | undefined>(undefined)

/** Scrolls sideways, and keeps the selected chip in view. */
export function ChipRow({ label, children }: { label: string; children: ReactNode }) {
  const scroller = useRef<ScrollView>(null)
  const [width, setWidth] = useState(0)
  const [selectedX, setSelectedX] = useState(0)
  const animated = !useReducedMotion()

  useEffect(() => {
    if (width > 0) scroller.current?.scrollTo({ x: Math.max(0, selectedX - width / 2), animated })
  }, [width, selectedX, animated])

  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      <ReportSelectedChip value={setSelectedX}>{children}</ReportSelectedChip>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
})
