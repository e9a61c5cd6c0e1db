import { useAction } from '../../hooks/common/useAction'
import { Button } from './Button'
import { ErrorText } from './ErrorText'
import { Sheet, type SheetProps } from './Sheet'
import { Text } from './Text'

interface Props extends Omit<SheetProps, 'children'> {
  /** Tells the user what will be lost. */
  message: string
  confirmLabel: string
  onConfirm: () => Promise<void>
}

/** Confirms an irreversible action, and closes when the action succeeds. */
export function ConfirmSheet({ message, confirmLabel, onConfirm, ...sheet }: Props) {
  const confirm = useAction(() => onConfirm().then(sheet.onClose), { showsOwnError: true })

  return (
    <Sheet {...sheet}>
      <Text tone="secondary">{message}</Text>
      <ErrorText error={confirm.error} />
      <Button
        kind="destructive"
        label={confirmLabel}
        isBusy={confirm.isRunning}
        onPress={confirm.run}
      />
      <Button kind="quiet" label="Cancel" onPress={sheet.onClose} />
    </Sheet>
  )
}
