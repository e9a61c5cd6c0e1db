import type { FlashListRef } from '@shopify/flash-list'
import { useEffect, useRef } from 'react'

/** A ref for a list of matches, which takes it back to the best one when the query changes. */
export function useScrollToTopOn<Item>(query: string) {
  const listRef = useRef<FlashListRef<Item>>(null)
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query])
  return listRef
}
