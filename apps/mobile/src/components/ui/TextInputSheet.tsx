import { useState } from 'react'

import { useAction } from '../../hooks/common/useAction'
import { Button } from './Button'
import { Sheet, type SheetProps } from './Sheet'
import { Text } from './Text'
import { TextField, type TextFieldProps } from './TextField'

interface Props extends Omit<SheetProps, 'children'> {
  explanation?: string
  field: Omit<TextFieldProps, 'value' | 'onChangeText' | 'error'>
  initialText?: string
  submitLabel: string
  /** Throw a FarperchError to show its message under the field and keep the sheet open. */
  onSubmit: (text: string) => Promise<void> | void
}

/** A sheet with one text field and a submit button. */
export function TextInputSheet({
  explanation,
  field,
  initialText = '',
  submitLabel,
  onSubmit,
  ...sheet
}: Props) {
  const [text, setText] = useState(initialText)
  const submit = useAction(
    async () => {
      await onSubmit(text)
      sheet.onClose()
    },
    { showsOwnError: true },
  )

  return (
    <Sheet {...sheet}>
      {explanation !== undefined && <Text tone="secondary">{explanation}</Text>}
      <TextField
        autoFocus
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => submit.run()}
        error={submit.error}
        {...field}
      />
      <Button kind="primary" label={submitLabel} isBusy={submit.isRunning} onPress={submit.run} />
    </Sheet>
  )
}
