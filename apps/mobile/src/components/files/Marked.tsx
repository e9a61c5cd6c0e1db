import { StyleSheet, Text } from 'react-native'

import { toMarkedRuns } from '../../services/files/markedRuns'
import { tones, wash } from '../../theme'

interface Props {
  text: string
  isMarkedAt: (index: number) => boolean
}

/** Goes inside a Text, whose type it takes, and picks out what a search matched. */
export function Marked({ text, isMarkedAt }: Props) {
  return toMarkedRuns(text, isMarkedAt).map((run, index) => (
    <Text key={index} style={run.isMarked && styles.marked}>
      {run.text}
    </Text>
  ))
}

const styles = StyleSheet.create({
  marked: { color: tones.warning, backgroundColor: wash('warning') },
})
