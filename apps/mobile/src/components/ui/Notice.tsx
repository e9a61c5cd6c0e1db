import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { centered, space, type Tone } from '../../theme'
import type { Glyph } from './Icon'
import { IconTile } from './IconTile'
import { Shapes } from './Shapes'
import { Text } from './Text'
import { TextWithCode } from './TextWithCode'

interface Props {
  icon: Glyph
  /** The icon's colour for a warning or a failure. Omit it for an empty state. */
  tone?: Tone
  title: string
  /** Tells the user what happened and what to do. */
  message?: string
  /** Action buttons, rendered under the message. */
  children?: ReactNode
}

/** A full-screen empty, offline or error state. */
export function Notice({ icon, tone, title, message, children }: Props) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.notice}>
      {tone ? <IconTile glyph={icon} tone={tone} /> : <Shapes glyph={icon} />}
      <Text role="heading" variant="heading" style={styles.text}>
        {title}
      </Text>
      {message !== undefined && <TextWithCode style={styles.text}>{message}</TextWithCode>}
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  notice: { ...centered, flexGrow: 1, gap: space.md, padding: space.xl },
  text: { maxWidth: 340, textAlign: 'center' },
  actions: { gap: space.sm, width: '100%', maxWidth: 280, paddingTop: space.xs },
})
