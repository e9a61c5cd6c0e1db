import { StyleSheet, View, type ViewProps } from 'react-native'

import { glassSurface, radius, space, type Tone } from '../../theme'
import { Brackets } from './Brackets'

interface Props extends ViewProps {
  bracketTone?: Tone
}

export function Card({ bracketTone, style, children, ...props }: Props) {
  return (
    <View style={[styles.card, style]} {...props}>
      {children}
      {bracketTone && <Brackets tone={bracketTone} />}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { ...glassSurface, gap: 10, padding: space.inset, borderRadius: radius.card },
})
