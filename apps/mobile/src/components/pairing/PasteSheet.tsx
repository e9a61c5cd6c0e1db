import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste'
import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { useAction } from '../../hooks/useAction'
import { useApp } from '../../hooks/useApp'
import { textVariants } from '../../theme'
import { Button } from '../ui/Button'
import { Sheet } from '../ui/Sheet'
import { Text } from '../ui/Text'
import { TextField } from '../ui/TextField'
import { PairingProblem } from './PairingProblem'

interface Props {
  /** Throws if the text is not a usable code. */
  onSubmit: (text: string) => void
  onClose: () => void
}

export function PasteSheet({ onSubmit, onClose }: Props) {
  const { clipboard } = useApp().device
  const [text, setText] = useState('')
  const paste = useAction(() => clipboard.read().then(setText))
  const submit = useAction(
    () => {
      onSubmit(text)
      onClose()
    },
    { showsOwnError: true },
  )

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
        style={styles.field}
      />
      {submit.error && <PairingProblem error={submit.error} />}
      {text === '' ? (
        <Button kind="primary" label="Paste" icon={ClipboardPaste} onPress={paste.run} />
      ) : (
        <Button kind="primary" label="Continue" onPress={submit.run} />
      )}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  field: { ...textVariants.code, height: 120, verticalAlign: 'top' },
})
