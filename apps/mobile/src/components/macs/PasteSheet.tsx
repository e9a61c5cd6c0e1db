import { FarperchError } from '@farperch/protocol'
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useAction } from '../../hooks/common/useAction'
import { useApp } from '../../hooks/common/useApp'
import { textVariants } from '../../theme'
import { Button } from '../ui/Button'
import { buttonRow } from '../ui/buttonRow'
import { Sheet } from '../ui/Sheet'
import { Text } from '../ui/Text'
import { TextField } from '../ui/TextField'
import { PairingProblem } from './PairingProblem'

interface Props {
  /** Closes the sheet, or throws if the text is not a usable code. */
  onSubmit: (text: string) => void
  onClose: () => void
}

export function PasteSheet({ onSubmit, onClose }: Props) {
  const { clipboard } = useApp().device
  const [text, setText] = useState('')
  const submit = useAction(onSubmit, { showsOwnError: true })

  async function readClipboard(): Promise<void> {
    const copied = await clipboard.read()
    if (copied.trim() === '') {
      throw new FarperchError('bad_request', 'Nothing to paste. Copy the pairing string first.')
    }

    setText(copied)
  }

  const paste = useAction(readClipboard, { showsOwnError: true })
  const isEmpty = text === ''

  return (
    <Sheet title="Paste the pairing string" onClose={onClose}>
      <Text tone="secondary">The bridge prints it under the QR code.</Text>
      <TextField
        label="Pairing string"
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        onChangeText={setText}
        error={paste.error}
        style={styles.field}
      />
      {submit.error && <PairingProblem error={submit.error} />}
      <View style={buttonRow.row}>
        <Button
          kind={isEmpty ? 'primary' : 'secondary'}
          label="Paste"
          icon={ClipboardPaste}
          onPress={paste.run}
          style={buttonRow.button}
        />
        {!isEmpty && (
          <Button
            kind="primary"
            label="Continue"
            onPress={() => submit.run(text)}
            style={buttonRow.button}
          />
        )}
      </View>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  field: { ...textVariants.code, height: 120, verticalAlign: 'top' },
})
