import { useState } from 'react'

import { ChoiceRows } from '../ui/ChoiceRows'
import { type Glyph, Icon } from '../ui/Icon'
import { Row } from '../ui/Row'
import { Sheet } from '../ui/Sheet'
import { Text } from '../ui/Text'

interface Props<Id extends string> {
  title: string
  icon: Glyph
  explanation: string
  choices: { id: Id; label: string; description?: string }[]
  selectedId: Id
  onPick: (id: Id) => void
}

/** Shows a setting's value, and opens a sheet to pick another. */
export function PickerRow<Id extends string>(props: Props<Id>) {
  const { title, icon, explanation, choices, selectedId, onPick } = props
  const [isPicking, setIsPicking] = useState(false)
  const value = choices.find(({ id }) => id === selectedId)?.label ?? ''

  function pick(id: Id): void {
    setIsPicking(false)
    onPick(id)
  }

  return (
    <>
      <Row
        aria-label={`${title}, ${value}`}
        title={title}
        value={value}
        leading={<Icon glyph={icon} />}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <Sheet title={title} onClose={() => setIsPicking(false)}>
          <Text tone="secondary">{explanation}</Text>
          <ChoiceRows choices={choices} selectedIds={[selectedId]} onPick={pick} />
        </Sheet>
      )}
    </>
  )
}
