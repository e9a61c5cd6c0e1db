import { StyleSheet } from 'react-native'

import { space } from '../../theme'

export const buttonRow = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  // The buttons grow to fill the row, so more padding would only make them wrap sooner.
  button: { flexGrow: 1, paddingHorizontal: space.xs },
  wideButton: { flexGrow: 2, paddingHorizontal: space.xs },
})
