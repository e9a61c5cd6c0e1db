import { useFocusEffect } from '@react-navigation/native'
import { type ReactNode, useCallback } from 'react'
import { useStore } from 'zustand'

import { useMac } from '../../hooks/common/useMac'
import { TranscriptList } from './TranscriptList'

interface Props {
  /** Stands above the conversation, and slides off while the user reads. */
  header?: ReactNode
  whenEmpty: ReactNode
}

export function Transcript({ header, whenEmpty }: Props) {
  const { transcriptStore, attention } = useMac().chat
  const loadCount = useStore(transcriptStore, (state) => state.loadCount)
  const isEmpty = useStore(transcriptStore, ({ turns }) => turns.length === 0)

  useFocusEffect(
    useCallback(() => {
      attention.setChatShown(true)
      return () => attention.setChatShown(false)
    }, [attention]),
  )

  if (!isEmpty) return <TranscriptList key={loadCount} header={header} />

  return (
    <>
      {header}
      {whenEmpty}
    </>
  )
}
