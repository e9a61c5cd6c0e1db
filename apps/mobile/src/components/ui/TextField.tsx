import { StyleSheet, View } from 'react-native'

import { codeSurface, rowPadding, space, tones } from '../../theme'
import { ErrorText } from './ErrorText'
import { Input, type InputProps } from './Input'
import { Text } from './Text'

export interface TextFieldProps extends InputProps {
  label: string
  error?: { message: string }
}

export function TextField({ label, error, style, ...props }: TextFieldProps) {
  return (
    <View style={styles.field}>
      <Text variant="label" tone="faint">
        {label}
      </Text>
      <Input aria-label={label} style={[styles.input, error && styles.invalid, style]} {...props} />
      <ErrorText error={error} />
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  input: { ...codeSurface, minHeight: 48, ...rowPadding },
  invalid: { borderColor: tones.failed },
})
