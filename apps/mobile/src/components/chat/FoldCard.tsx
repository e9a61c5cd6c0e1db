import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import { createContext, type ReactNode, use } from 'react'
import { StyleSheet, View } from 'react-native'

import { glassSurface, radius, row, space, type TextVariant, type Tone } from '../../theme'
import { type Glyph, Icon } from '../ui/Icon'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'

/** The list keeps what the user did to each card, because it recycles the cards themselves. */
export const Fold = createContext<{ isOpen?: boolean; setIsOpen?: (isOpen: boolean) => void }>({})

interface Props {
  icon: Glyph
  tone: Tone
  label: string
  summary: string
  summaryVariant?: TextVariant
  /** A word or two under the summary. */
  note?: string
  trailing?: ReactNode
  startsOpen?: boolean
  children: ReactNode
}

/** One line of the agent's activity, which opens to show the detail. */
export function FoldCard(props: Props) {
  const {
    icon,
    tone,
    label,
    summary,
    summaryVariant = 'small',
    note,
    trailing,
    startsOpen = false,
    children,
  } = props
  const { isOpen = startsOpen, setIsOpen } = use(Fold)

  return (
    <View style={styles.card}>
      <Touchable
        aria-label={note ? `${label} ${summary}. ${note}` : `${label} ${summary}`}
        aria-expanded={isOpen}
        onPress={() => setIsOpen?.(!isOpen)}
        style={styles.header}
      >
        <Icon glyph={icon} size={16} tone={tone} />
        <Text variant="label" tone={tone}>
          {label}
        </Text>
        <View style={styles.summary}>
          <Text variant={summaryVariant} tone="faint" numberOfLines={1}>
            {summary}
          </Text>
          {note !== undefined && (
            <Text variant="label" tone="faint" numberOfLines={1}>
              {note}
            </Text>
          )}
        </View>
        {trailing}
        <Icon glyph={isOpen ? ChevronUp : ChevronDown} size={16} tone="faint" />
      </Touchable>
      {isOpen && <View style={styles.detail}>{children}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { ...glassSurface, borderRadius: radius.control },
  header: { ...row, gap: space.sm, paddingHorizontal: space.md },
  summary: { flex: 1, paddingVertical: 6 },
  detail: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.md },
})
