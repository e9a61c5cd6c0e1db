import type { SheetProps } from '../ui/Sheet'
import { TextInputSheet } from '../ui/TextInputSheet'

interface Props extends Omit<SheetProps, 'children'> {
  explanation: string
  initialText?: string
  onSubmit: (typedName: string) => Promise<void>
}

export function BranchNameSheet(props: Props) {
  return (
    <TextInputSheet
      field={{
        label: 'Branch name',
        placeholder: 'fix-login',
        autoCapitalize: 'none',
        autoCorrect: false,
      }}
      submitLabel="Create branch"
      {...props}
    />
  )
}
