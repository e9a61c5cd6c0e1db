import Check from 'lucide-react-native/icons/check'

import { Icon } from './Icon'
import { Row } from './Row'
import { RowGroup } from './RowGroup'

interface Props<Id extends string> {
  choices: { id: Id; label: string; description?: string }[]
  selectedIds: (Id | null | undefined)[]
  onPick: (id: Id) => void
  allowsSeveral?: boolean
  disabled?: boolean
}

export function ChoiceRows<Id extends string>({
  choices,
  selectedIds,
  onPick,
  allowsSeveral,
  disabled,
}: Props<Id>) {
  return (
    <RowGroup>
      {choices.map(({ id, label, description }) => (
        <Row
          key={id}
          role={allowsSeveral ? 'checkbox' : 'radio'}
          aria-label={label}
          aria-checked={selectedIds.includes(id)}
          accessibilityHint={description}
          title={label}
          subtitle={description}
          trailing={selectedIds.includes(id) ? <Icon glyph={Check} tone="accent" /> : null}
          disabled={disabled}
          onPress={() => onPick(id)}
        />
      ))}
    </RowGroup>
  )
}
