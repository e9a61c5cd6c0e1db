import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list'
import { type RefObject, useRef, useState } from 'react'
import { useWindowDimensions } from 'react-native'

type ListProps<Row> = FlashListProps<Row> & { ref?: RefObject<FlashListRef<Row> | null> }
type Place = Pick<FlashListProps<unknown>, 'initialScrollIndex' | 'initialScrollIndexParams'>

function ListAtPlace<Row>({ readPlace, ...props }: ListProps<Row> & { readPlace: () => Place }) {
  const [place] = useState(readPlace)
  return <FlashList {...props} {...place} />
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
  const place = useRef<Place>({ initialScrollIndex, initialScrollIndexParams })

  function notePlace(): void {
    place.current = { initialScrollIndex: list.current?.getFirstVisibleIndex() }
  }

  return (
    <ListAtPlace
      key={[width, fontScale, layoutKey].join()}
      {...props}
      ref={list}
      readPlace={() => place.current}
      onScroll={notePlace}
    />
  )
}
