import { useEffect, useEffectEvent, useState } from 'react'

import { isRequest, requestKey } from '../../db/partList'
import { EMPTY_DRAFT } from '../../services/composer/draftService'
import type { Answer, RequestPart } from '../../types/chat'
import { useApp } from '../common/useApp'
import { useMac } from '../common/useMac'
import { readPart } from './usePart'

export type AnswerForm = ReturnType<typeof useAnswer>

/** The form state for answering a request. On unmount, an unsent note moves to the draft. */
export function useAnswer(turnId: string, { kind, requestId }: RequestPart) {
  const { sessions, composer, chat } = useMac()
  const { toasts } = useApp()
  const [sessionId] = useState(() => sessions.store.getState().current.id)
  const [pickedIds, setPickedIds] = useState<string[]>([])
  const [note, setNote] = useState('')
  const [sheet, setSheet] = useState<'note' | 'otherAnswers'>()

  async function moveNoteToDraft(): Promise<void> {
    await composer.drafts.restore(sessionId, { ...EMPTY_DRAFT, text: note })
    toasts.show('Your answer wasn’t sent. Its words are in the draft.')
  }

  const keepUnsentNote = useEffectEvent(() => {
    const request = readPart(chat, turnId, requestKey(requestId))
    const isAnswered = isRequest(request) && typeof request.outcome === 'object'
    if (note.trim() && !isAnswered) toasts.runInBackground(moveNoteToDraft())
  })
  useEffect(() => () => keepUnsentNote(), [])

  function send(answer: Answer): Promise<void> {
    if (kind === 'question') return chat.turns.choose(turnId, requestId, answer)

    const [optionId = ''] = answer.optionIds
    return chat.turns.approve(turnId, requestId, optionId, answer.note)
  }

  return { pickedIds, setPickedIds, note, setNote, sheet, setSheet, send }
}
