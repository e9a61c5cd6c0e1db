import type { FlashListRef } from '@shopify/flash-list'
import { useEffect, useRef } from 'react'

/** Returns a list ref. The list scrolls to the top, its best match, when the query changes. */
export function useScrollToTopOn<Item>(query: string) {
  const listRef = useRef<FlashListRef<Item>>(null)
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query])
  return listRef
}
