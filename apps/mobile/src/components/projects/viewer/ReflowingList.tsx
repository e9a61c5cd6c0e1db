import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list'
import { type RefObject, useRef, useState } from 'react'
import { useWindowDimensions } from 'react-native'

type ListProps<Row> = FlashListProps<Row> & { ref?: RefObject<FlashListRef<Row> | null> }
type InitialScroll = Pick<
  FlashListProps<unknown>,
  'initialScrollIndex' | 'initialScrollIndexParams'
>

function ListWithInitialScroll<Row>({
  getInitialScroll,
  ...props
}: ListProps<Row> & { getInitialScroll: () => InitialScroll }) {
  const [initialScroll] = useState(getInitialScroll)
  return <FlashList {...props} {...initialScroll} />
}

/**
 * A FlashList that remounts at its top visible row when the width, font scale or `layoutKey`
 * changes. Those resize every row, and deep in a long list FlashList then can loop and throw.
 */
export function ReflowingList<Row>({
  ref,
  layoutKey,
  initialScrollIndex,
  initialScrollIndexParams,
  ...props
}: ListProps<Row> & { layoutKey?: string }) {
  const { width, fontScale } = useWindowDimensions()
  const ownRef = useRef<FlashListRef<Row>>(null)
  const list = ref ?? ownRef
  const initialScroll = useRef<InitialScroll>({ initialScrollIndex, initialScrollIndexParams })

  function recordTopRow(): void {
    initialScroll.current = { initialScrollIndex: list.current?.getFirstVisibleIndex() }
  }

  return (
    <ListWithInitialScroll
      key={[width, fontScale, layoutKey].join()}
      {...props}
      ref={list}
      getInitialScroll={() => initialScroll.current}
      onScroll={recordTopRow}
    />
  )
}
