import type { FileMention } from '@farperch/protocol'
import { useFocusEffect, useNavigation } from '@react-navigation/native'
import { type ReactNode, useCallback, useMemo } from 'react'
import { useStore } from 'zustand'

import { useMac } from '../../hooks/common/useMac'
import { useChatProjectPath } from '../../hooks/sessions/useChatProjectPath'
import { resolvePath } from '../../services/common/paths'
import { type LinkHandler, MarkdownLinks } from '../code/markdown/Runs'
import { TranscriptList } from './TranscriptList'

interface Props {
  /** Stands above the conversation, and slides off while the user reads. */
  header?: ReactNode
  whenEmpty: ReactNode
}

function useChatLinks(): LinkHandler | undefined {
  const navigation = useNavigation()
  const projectPath = useChatProjectPath()

  // Every link on screen is drawn again when this changes.
  return useMemo(() => {
    if (!projectPath) return undefined

    const openFile = ({ path, line }: FileMention) =>
      navigation.navigate('File', { path: resolvePath(projectPath, path), line, projectPath })
    return { projectPath, openFile }
  }, [navigation, projectPath])
}

export function Transcript({ header, whenEmpty }: Props) {
  const { transcriptStore, attention } = useMac().chat
  const loadCount = useStore(transcriptStore, (state) => state.loadCount)
  const isEmpty = useStore(transcriptStore, ({ turns }) => turns.length === 0)
  const links = useChatLinks()

  useFocusEffect(
    useCallback(() => {
      attention.setChatShown(true)
      return () => attention.setChatShown(false)
    }, [attention]),
  )

  if (!isEmpty) {
    return (
      <MarkdownLinks value={links}>
        <TranscriptList key={loadCount} header={header} />
      </MarkdownLinks>
    )
  }

  return (
    <>
      {header}
      {whenEmpty}
    </>
  )
}
