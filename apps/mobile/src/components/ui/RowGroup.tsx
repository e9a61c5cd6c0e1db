import { Children, isValidElement, type ReactNode } from 'react'
import { View } from 'react-native'

import { GroupCell } from './GroupCell'

/** A card of rows, with a line between each. */
export function RowGroup({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement)

  return (
    <View>
      {rows.map((row, index) => (
        <GroupCell key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </GroupCell>
      ))}
    </View>
  )
}
