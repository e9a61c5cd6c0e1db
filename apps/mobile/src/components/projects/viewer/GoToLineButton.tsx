import Hash from 'lucide-react-native/icons/hash'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useAction } from '../../../hooks/common/useAction'
import { parseLineNumber, type Selection } from '../../../services/projects/viewer/selection'
import { space } from '../../../theme'
import { Button } from '../../ui/Button'
import { ErrorText } from '../../ui/ErrorText'
import { IconButton } from '../../ui/IconButton'
import { Sheet } from '../../ui/Sheet'
import { TextField } from '../../ui/TextField'

interface Props {
  lineCount: number
  onGo: (lines: Selection) => void
}

/** Can also select a range, for users who find the lines too small to tap. */
function GoToLineSheet({ lineCount, onGo, onClose }: Props & { onClose: () => void }) {
  const [fromText, setFromText] = useState('')
  const [toText, setToText] = useState('')

  function goAndClose(): void {
    const anchor = parseLineNumber(fromText, lineCount)
    const focus = toText.trim() === '' ? anchor : parseLineNumber(toText, lineCount)

    onClose()
    onGo({ anchor, focus })
  }
  const go = useAction(goAndClose, { showsOwnError: true })

  return (
    <Sheet title="Go to line" onClose={onClose}>
      <View style={styles.fields}>
        <View style={styles.field}>
          <TextField
            autoFocus
            label="Line number"
            placeholder={`1 to ${lineCount}`}
            inputMode="numeric"
            value={fromText}
            onChangeText={setFromText}
            onSubmitEditing={() => go.run()}
          />
        </View>
        <View style={styles.field}>
          <TextField
            label="Select up to"
            placeholder="Optional"
            inputMode="numeric"
            value={toText}
            onChangeText={setToText}
            onSubmitEditing={() => go.run()}
          />
        </View>
      </View>
      <ErrorText error={go.error} />
      <Button kind="primary" label="Go" onPress={go.run} />
    </Sheet>
  )
}

export function GoToLineButton(props: Props) {
  const [isAsking, setIsAsking] = useState(false)

  return (
    <>
      <IconButton label="Go to line" icon={Hash} onPress={() => setIsAsking(true)} />
      {isAsking && <GoToLineSheet {...props} onClose={() => setIsAsking(false)} />}
    </>
  )
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', alignItems: 'flex-end', gap: space.md },
  field: { flex: 1 },
})
