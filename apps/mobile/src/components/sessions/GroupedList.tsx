import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list'
import type { ReactNode, Ref } from 'react'
import { StyleSheet } from 'react-native'

import { space } from '../../theme'
import { GroupCell } from '../ui/GroupCell'
import { SectionLabel } from '../ui/SectionLabel'

/** Maintaining the scroll position would hide new rows, which are added at the top. */
const LET_ROWS_MOVE = { disabled: true }

interface Props<Item> extends Omit<FlashListProps<Item>, 'renderItem'> {
  ref?: Ref<FlashListRef<Item>>
  data: Item[]
  /** Consecutive items with the same heading share a card. */
  headingOf: (item: Item) => string
  renderRow: (item: Item) => ReactNode
}

export function GroupedList<Item>({ data, headingOf, renderRow, ...list }: Props<Item>) {
  function renderItem({ item, index }: { item: Item; index: number }) {
    const heading = headingOf(item)
    const isInGroup = (other?: Item) => other !== undefined && headingOf(other) === heading
    const isFirst = !isInGroup(data[index - 1])

    return (
      <>
        {isFirst && <SectionLabel>{heading}</SectionLabel>}
        <GroupCell isFirst={isFirst} isLast={!isInGroup(data[index + 1])}>
          {renderRow(item)}
        </GroupCell>
      </>
    )
  }

  return (
    <FlashList
      data={data}
      renderItem={renderItem}
      maintainVisibleContentPosition={LET_ROWS_MOVE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...list}
    />
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: space.lg },
})
