import { type Glyph, Icon } from './Icon'
import { Row } from './Row'
import { RowGroup } from './RowGroup'
import { Sheet, type SheetProps } from './Sheet'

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
  function choose(action: SheetAction): void {
    sheet.onClose()
    action.onPress()
  }

  return (
    <Sheet {...sheet}>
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
              onPress={() => choose(action)}
            />
          )
        })}
      </RowGroup>
    </Sheet>
  )
}
