import { useNavigation } from '@react-navigation/native'
import { type ReactNode, useState, useSyncExternalStore } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'

import { requestKey } from '../../db/partList'
import { useAnswer } from '../../hooks/chat/useAnswer'
import { useIsShortWindow } from '../../hooks/common/useIsShortWindow'
import { useMac } from '../../hooks/common/useMac'
import { useScaledSize } from '../../hooks/common/useScaledSize'
import { useTextScale } from '../../hooks/common/useTextScale'
import { listWaiting } from '../../services/chat/applyChunk'
import { readActivity } from '../../services/chat/replyStates'
import { maxTextScales } from '../../theme'
import type { RequestPart, Turn } from '../../types/chat'
import { AnswerButtons, AnswerSheet } from './AnswerButtons'
import { ApprovalBody } from './ApprovalBody'
import { QuestionBody } from './Question'
import { RequestBar, RequestCard } from './RequestCard'

/** Fits the card's heading, its buttons and three lines of the request. */
const MIN_CARD_HEIGHT = 200
const MIN_COMPACT_CARD_HEIGHT = 140
const MIN_COMPACT_CARD_WIDTH = 530
const BAR_HEIGHT = 66

function findWaiting(turns: Turn[]) {
  const turn = turns.find(({ reply }) => readActivity(reply) === 'waiting')
  const waiting = turn ? listWaiting(turn.reply.parts) : []
  const [request] = waiting

  return turn && request && { turnId: turn.id, request, count: waiting.length }
}

/**
 * Returns the current chat's oldest pending request, and the number pending. It reads the live
 * turns, because the transcript may be showing an earlier page.
 */
function useWaitingRequest() {
  const { sessions, chat } = useMac()
  const { onFrame, listIn } = chat.liveTurns
  const sessionId = useStore(sessions.store, ({ current }) => current.id)
  const select = useShallow(findWaiting)

  return useSyncExternalStore(onFrame, () => select(listIn(sessionId)))
}

interface Props {
  turnId: string
  request: RequestPart
  count: number
  hasRoom: boolean
  isCompact: boolean
}

function PinnedRequest({ turnId, request, count, hasRoom, isCompact }: Props) {
  const navigation = useNavigation()
  const form = useAnswer(turnId, request)
  // The buttons move when a queued message leaves. Remounting them ignores taps meant for it.
  const queuedCount = useStore(
    useMac().chat.queue.store,
    ({ messages }) => messages.filter(({ status }) => status !== 'joined').length,
  )

  function open(): void {
    Keyboard.dismiss()
    navigation.navigate('Step', { turnId, partKey: requestKey(request.requestId) })
  }

  return (
    <>
      {hasRoom ? (
        <RequestCard
          request={request}
          count={count}
          onOpen={open}
          isCompact={isCompact}
          buttons={<AnswerButtons key={queuedCount} request={request} form={form} />}
        >
          {request.kind === 'approval' ? (
            <ApprovalBody turnId={turnId} approval={request} />
          ) : (
            <QuestionBody question={request} form={form} />
          )}
        </RequestCard>
      ) : (
        <RequestBar request={request} count={count} onOpen={open} />
      )}
      <AnswerSheet request={request} form={form} />
    </>
  )
}

/** Renders the conversation, with the oldest pending request pinned below it. */
export function WithPinnedRequest({ children }: { children: ReactNode }) {
  const waiting = useWaitingRequest()
  const textScale = useTextScale()
  const { width } = useScaledSize()
  const isCompact = useIsShortWindow() && width >= MIN_COMPACT_CARD_WIDTH
  const cardHeight = (isCompact ? MIN_COMPACT_CARD_HEIGHT : MIN_CARD_HEIGHT) * textScale
  const barHeight = BAR_HEIGHT * Math.min(textScale, maxTextScales.tight)
  const [height, setHeight] = useState(Infinity)

  // The key remounts the buttons for each request, so they ignore taps meant for the last one.
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.fill, waiting && { minHeight: barHeight }]}
    >
      {children}
      {waiting && (
        <PinnedRequest
          key={waiting.request.requestId}
          {...waiting}
          hasRoom={height >= cardHeight}
          isCompact={isCompact}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
})
