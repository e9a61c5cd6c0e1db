import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list'
import { type RefObject, useRef, useState } from 'react'

type ListProps<Row> = FlashListProps<Row> & { ref: RefObject<FlashListRef<Row> | null> }
type Place = Pick<FlashListProps<unknown>, 'initialScrollIndex' | 'initialScrollIndexParams'>

function ListAtPlace<Row>({ readPlace, ...list }: ListProps<Row> & { readPlace: () => Place }) {
  const [place] = useState(readPlace)
  return <FlashList {...list} {...place} />
}

/**
 * For rows that all change their height when `layoutKey` does. Deep in a long list, FlashList never
 * settles after that and throws, so a new list takes over at the row that was on top.
 */
export function ReflowingList<Row>({
  layoutKey,
  initialScrollIndex,
  initialScrollIndexParams,
  ...list
}: ListProps<Row> & { layoutKey: string }) {
  const place = useRef<Place>({ initialScrollIndex, initialScrollIndexParams })

  function notePlace(): void {
    place.current = { initialScrollIndex: list.ref.current?.getFirstVisibleIndex() }
  }

  return (
    <ListAtPlace key={layoutKey} {...list} readPlace={() => place.current} onScroll={notePlace} />
  )
}
