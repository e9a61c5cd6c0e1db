import { useFocusEffect } from '@react-navigation/native'
import { type ReactNode, useCallback } from 'react'
import { useStore } from 'zustand'

import { useMac } from '../../hooks/common/useMac'
import { TranscriptList } from './TranscriptList'

export function Transcript({ whenEmpty }: { whenEmpty: ReactNode }) {
  const { transcriptStore, attention } = useMac().chat
  const loadCount = useStore(transcriptStore, (state) => state.loadCount)
  const isEmpty = useStore(transcriptStore, ({ turns }) => turns.length === 0)

  useFocusEffect(
    useCallback(() => {
      attention.setChatShown(true)
      return () => attention.setChatShown(false)
    }, [attention]),
  )

  return isEmpty ? whenEmpty : <TranscriptList key={loadCount} />
}
