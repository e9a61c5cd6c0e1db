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

import { useAction } from '../../hooks/common/useAction'
import { useFollowEnd } from '../../hooks/common/useFollowEnd'
import { useMac } from '../../hooks/common/useMac'
import { useSlidingHeader } from '../../hooks/common/useSlidingHeader'
import type { Block } from '../../services/chat/transcript/blocks'
import { findLandingBlock } from '../../services/chat/transcript/landing'
import { createTranscriptReader } from '../../services/chat/transcript/transcriptBlocks'
import { space } from '../../theme'
import { JumpToEndButton } from '../ui/JumpToEndButton'
import { SLIDING_HEADER_HEIGHT, SlidingHeader } from '../ui/SlidingHeader'
import { BlockRow } from './BlockRow'
import { MessageMenu } from './MessageMenu'

const keyOf = (block: Block) => block.key
const typeOf = (block: Block) => (block.kind === 'prose' ? block.markdown.type : block.kind)

/** Shows a little of what comes before a search result. */
const LANDING_PLACE = { viewOffset: -96 }

export function TranscriptList({ header }: { header?: ReactNode }) {
  const { transcriptStore, transcript } = useMac().chat
  const { turns, hasLater, landing } = useStore(transcriptStore)
  const [readBlocks] = useState(createTranscriptReader)
  const blocks = useMemo(() => readBlocks({ turns, hasLater }), [readBlocks, turns, hasLater])
  const [foundKey] = useState(() => landing && findLandingBlock(blocks, landing)?.key)
  // FlashList goes back to this index during its first moments, so it must follow a page that loads then.
  const firstIndex = landing ? blocks.findIndex(({ key }) => key === foundKey) : blocks.length - 1
  const markedKey = landing && foundKey

  const list = useRef<FlashListRef<Block>>(null)
  const { isAwayFromEnd, jumpToEnd, stopFollowing, listProps } = useFollowEnd(list, !landing)
  const slidingHeader = useSlidingHeader()
  const [folds, setFolds] = useState<Record<string, boolean>>({})
  const [menuBlock, setMenuBlock] = useState<Block>()

  const loadEarlier = useAction(transcript.loadEarlier)
  const loadEnd = useAction(() => transcript.load())
  const loadLater = useAction(() => {
    stopFollowing()
    return transcript.loadLater()
  })

  const showNewPrompt = useEffectEvent(jumpToEnd)
  const isSending = turns.at(-1)?.reply.status === 'sending'
  useEffect(() => {
    if (isSending) showNewPrompt()
  }, [isSending])

  const onFold = useCallback(
    (key: string, isOpen: boolean) => {
      // Following would push the top of the opened card off the screen.
      if (isOpen) stopFollowing()
      setFolds((all) => ({ ...all, [key]: isOpen }))
    },
    [stopFollowing],
  )
  const renderItem = useCallback(
    ({ item }: { item: Block }) => (
      <BlockRow
        block={item}
        isOpen={folds[item.key]}
        isFound={item.key === markedKey}
        onFold={onFold}
        onLongPress={setMenuBlock}
      />
    ),
    [folds, markedKey, onFold],
  )

  return (
    <View style={styles.transcript}>
      <FlashList
        {...listProps}
        ref={list}
        onScroll={(event) => {
          listProps.onScroll(event)
          slidingHeader.onScroll(event)
        }}
        testID="transcript"
        data={blocks}
        renderItem={renderItem}
        keyExtractor={keyOf}
        getItemType={typeOf}
        initialScrollIndex={firstIndex}
        initialScrollIndexParams={landing && LANDING_PLACE}
        onStartReached={loadEarlier.run}
        onEndReached={hasLater ? loadLater.run : undefined}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      <SlidingHeader place={slidingHeader.place}>{header}</SlidingHeader>
      {(isAwayFromEnd || hasLater) && (
        <JumpToEndButton onPress={hasLater ? loadEnd.run : jumpToEnd} />
      )}
      <MessageMenu block={menuBlock} onClose={() => setMenuBlock(undefined)} />
    </View>
  )
}

const styles = StyleSheet.create({
  transcript: { flex: 1 },
  content: { paddingTop: SLIDING_HEADER_HEIGHT, paddingBottom: space.lg },
})
