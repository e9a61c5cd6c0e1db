import type { FileMention } from '@farperch/protocol'
import { useFocusEffect, useNavigation } from '@react-navigation/native'
import { FlashList, type FlashListRef } from '@shopify/flash-list'
import {
  type ReactNode,
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { useScrollAnchor } from '../../hooks/chat/useScrollAnchor'
import { useAction } from '../../hooks/common/useAction'
import { useFollowEnd } from '../../hooks/common/useFollowEnd'
import { useMac } from '../../hooks/common/useMac'
import { useSlidingHeader } from '../../hooks/common/useSlidingHeader'
import { useChatProjectPath } from '../../hooks/sessions/useChatProjectPath'
import type { Block } from '../../services/chat/transcript/blocks'
import { createTranscriptReader } from '../../services/chat/transcript/transcriptBlocks'
import { resolvePath } from '../../services/common/paths'
import { space } from '../../theme'
import { type LinkHandler, MarkdownLinks } from '../code/markdown/Runs'
import { JumpToEndButton } from '../ui/JumpToEndButton'
import { SLIDING_HEADER_HEIGHT, SlidingHeader } from '../ui/SlidingHeader'
import { BlockRow } from './BlockRow'
import { MessageMenu } from './MessageMenu'

const keyOf = (block: Block) => block.key
const typeOf = (block: Block) => (block.kind === 'prose' ? block.markdown.type : block.kind)

/** FlashList measures its recycle pool on each chunk, and the pool grows with each loaded page. */
const RECYCLE_POOL_SIZE = 8
/** The offset is clamped to the list's end. Without it, a tall last row would open at its top. */
const TO_THE_END = { viewOffset: 1_000_000 }

function TranscriptList({ header }: { header?: ReactNode }) {
  const { transcriptStore, transcript } = useMac().chat
  const { turns, hasLater, searchTarget } = useStore(transcriptStore)
  const [readBlocks] = useState(createTranscriptReader)
  const blocks = useMemo(() => readBlocks({ turns, hasLater }), [readBlocks, turns, hasLater])

  const list = useRef<FlashListRef<Block>>(null)
  const { isFollowing, isAwayFromEnd, jumpToEnd, stopFollowing, listProps } = useFollowEnd(
    list,
    !searchTarget,
  )
  const { foundKey, ...scrollAnchor } = useScrollAnchor(list, blocks, { searchTarget, isFollowing })
  const slidingHeader = useSlidingHeader()
  const [isOpenByKey, setIsOpenByKey] = useState<Record<string, boolean>>({})
  const [menuBlock, setMenuBlock] = useState<Block>()

  const loadEarlier = useAction(transcript.loadEarlier)
  const loadEnd = useAction(() => transcript.load())
  const loadLater = useAction(() => {
    stopFollowing()
    return transcript.loadLater()
  })

  function showEnd(): void {
    scrollAnchor.clearAnchor()
    jumpToEnd()
  }

  const showNewPrompt = useEffectEvent(showEnd)
  const isSending = turns.at(-1)?.reply.status === 'sending'
  useEffect(() => {
    if (isSending) showNewPrompt()
  }, [isSending])

  const onToggle = useCallback(
    (key: string, isOpen: boolean) => {
      // Following would push the top of the opened card off the screen.
      if (isOpen) stopFollowing()
      setIsOpenByKey((all) => ({ ...all, [key]: isOpen }))
    },
    [stopFollowing],
  )
  const renderItem = useCallback(
    ({ item }: { item: Block }) => (
      <BlockRow
        block={item}
        isOpen={isOpenByKey[item.key]}
        foundWords={item.key === foundKey ? searchTarget?.words : undefined}
        onToggle={onToggle}
        onLongPress={setMenuBlock}
      />
    ),
    [isOpenByKey, foundKey, searchTarget, onToggle],
  )

  return (
    <View style={styles.transcript}>
      <FlashList
        {...listProps}
        ref={list}
        onScroll={(event) => {
          listProps.onScroll(event)
          slidingHeader.onScroll(event)
          scrollAnchor.onScroll()
        }}
        testID="transcript"
        data={blocks}
        renderItem={renderItem}
        keyExtractor={keyOf}
        getItemType={typeOf}
        maxItemsInRecyclePool={RECYCLE_POOL_SIZE}
        initialScrollIndex={blocks.length - 1}
        initialScrollIndexParams={TO_THE_END}
        {...scrollAnchor.listProps}
        onStartReached={loadEarlier.run}
        onEndReached={hasLater ? loadLater.run : undefined}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      <SlidingHeader state={slidingHeader.state}>{header}</SlidingHeader>
      {(isAwayFromEnd || hasLater) && (
        <JumpToEndButton onPress={hasLater ? loadEnd.run : showEnd} />
      )}
      <MessageMenu block={menuBlock} onClose={() => setMenuBlock(undefined)} />
    </View>
  )
}

interface Props {
  /** Rendered above the conversation. It slides away on a scroll down. */
  header?: ReactNode
  whenEmpty: ReactNode
}

function useChatLinks(): LinkHandler | undefined {
  const navigation = useNavigation()
  const projectPath = useChatProjectPath()

  // Memoised, because every link on screen re-renders when this value changes.
  return useMemo(() => {
    if (!projectPath) return undefined

    const openFile = ({ path, line }: FileMention) =>
      navigation.navigate('File', { path: resolvePath(projectPath, path), line, projectPath })
    return { projectPath, openFile }
  }, [navigation, projectPath])
}

export function Transcript({ header, whenEmpty }: Props) {
  const { transcriptStore, alerts } = useMac().chat
  const loadCount = useStore(transcriptStore, (state) => state.loadCount)
  const isEmpty = useStore(transcriptStore, ({ turns }) => turns.length === 0)
  const links = useChatLinks()

  useFocusEffect(
    useCallback(() => {
      alerts.setChatShown(true)
      return () => alerts.setChatShown(false)
    }, [alerts]),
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

const styles = StyleSheet.create({
  transcript: { flex: 1 },
  content: { paddingTop: SLIDING_HEADER_HEIGHT, paddingBottom: space.lg },
})
