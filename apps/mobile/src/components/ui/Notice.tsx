import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { centered, space, type Tone } from '../../theme'
import type { Glyph } from './Icon'
import { IconTile } from './IconTile'
import { Sentence } from './Sentence'
import { Shapes } from './Shapes'
import { Text } from './Text'

interface Props {
  icon: Glyph
  /** The icon's colour in a warning or a failure. An empty state has none. */
  tone?: Tone
  title: string
  /** What happened, and what to do. */
  message?: string
  /** Buttons. */
  children?: ReactNode
}

/** Fills a screen that is empty, offline or has failed. */
export function Notice({ icon, tone, title, message, children }: Props) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.notice}>
      {tone ? <IconTile glyph={icon} tone={tone} /> : <Shapes glyph={icon} />}
      <Text role="heading" variant="heading" style={styles.words}>
        {title}
      </Text>
      {message !== undefined && <Sentence style={styles.words}>{message}</Sentence>}
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  notice: { ...centered, flexGrow: 1, gap: space.md, padding: space.xl },
  words: { maxWidth: 340, textAlign: 'center' },
  actions: { gap: space.sm, width: '100%', maxWidth: 280, paddingTop: space.xs },
})
