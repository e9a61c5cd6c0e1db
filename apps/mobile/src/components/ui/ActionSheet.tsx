import { useRef } from 'react'

import { useAction } from '../../hooks/common/useAction'
import { type Glyph, Icon } from './Icon'
import { Row } from './Row'
import { RowGroup } from './RowGroup'
import { Sheet, type SheetControl, type SheetProps } from './Sheet'

export interface SheetAction {
  label: string
  icon: Glyph
  isDestructive?: boolean
  onPress: () => void
}

/** A menu. It closes before the chosen action runs, so that the action may open another sheet. */
export function ActionSheet({
  actions,
  ...sheet
}: Omit<SheetProps, 'children'> & { actions: SheetAction[] }) {
  const control = useRef<SheetControl>(null)

  // On iOS, a view presented over a closing sheet is dismissed along with it.
  const choose = useAction(async (action: SheetAction) => {
    await control.current?.dismiss()
    sheet.onClose()
    action.onPress()
  })

  function closeUnlessChosen(): void {
    if (!choose.isRunning) sheet.onClose()
  }

  return (
    <Sheet ref={control} title={sheet.title} onClose={closeUnlessChosen}>
      <RowGroup>
        {actions.map((action) => {
          const tone = action.isDestructive ? 'failed' : undefined
          const icon = <Icon glyph={action.icon} tone={tone} />
          return (
            <Row
              key={action.label}
              title={action.label}
              tone={tone}
              leading={icon}
              trailing={null}
              onPress={() => choose.run(action)}
            />
          )
        })}
      </RowGroup>
    </Sheet>
  )
}
