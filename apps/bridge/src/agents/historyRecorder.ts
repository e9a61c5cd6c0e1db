import { randomUUID } from 'node:crypto'

import type { ContentChunk, SessionUpdate } from '@agentclientprotocol/sdk'
import {
  FarperchError,
  MAX_PROMPT_LENGTH,
  type Result,
  shorten,
  toFarperchError,
} from '@farperch/protocol'

import type { KeepImage } from './acp/images'
import { readContent } from './acp/prose'
import { createTranslator } from './acp/translator'
import type { Turn } from './turn'
import type { TurnArchive } from './turnArchive'

export type ImportedTurn = Result<'agent.import'>['turns'][number]

interface Recording {
  turn: Turn
  prompt: string
  promptId?: ContentChunk['messageId']
  hasReply: boolean
}

/** A prompt that was stopped has no reply, so only its id sets the next one apart. */
function startsNextPrompt({ hasReply, promptId }: Recording, { messageId }: ContentChunk): boolean {
  return hasReply || Boolean(messageId && promptId && messageId !== promptId)
}

/** Writes down an agent's replay of a chat as ended turns, one for each of the user's prompts. */
export function createHistoryRecorder(
  archive: TurnArchive,
  sessionId: string,
  remoteSessionId: string,
  keepImage: KeepImage,
) {
  const translator = createTranslator(keepImage)
  const imported: ImportedTurn[] = []
  let current: Recording | undefined
  let failure: FarperchError | undefined

  function noteWriteFailure(): void {
    failure = new FarperchError(
      'unavailable',
      'The bridge could not save that chat. Is the Mac’s disk full?',
    )
  }

  function beginTurn(promptId?: Recording['promptId']): Recording {
    const turn = archive.begin({ sessionId, turnId: randomUUID() }, noteWriteFailure)
    turn.noteChat(remoteSessionId)
    return { turn, prompt: '', promptId, hasReply: false }
  }

  function endTurn(): void {
    if (!current) return

    const { turn, prompt } = current
    translator.finishTurn().forEach(turn.append)
    turn.end({ status: 'complete' })
    turn.close()
    imported.push({ turnId: turn.id, prompt: shorten(prompt.trim(), MAX_PROMPT_LENGTH) })
    current = undefined
  }

  function addToPrompt(piece: ContentChunk): void {
    if (current && startsNextPrompt(current, piece)) endTurn()

    current ??= beginTurn(piece.messageId)
    current.prompt += readContent(piece.content)
  }

  function addToReply(update: SessionUpdate): void {
    for (const chunk of translator.translate(update).filter(({ kind }) => kind !== 'title')) {
      // A history that the agent has shortened can begin with a reply.
      current ??= beginTurn()
      current.turn.append(chunk)
      current.hasReply = true
    }
  }

  /** A throw would only be logged by the SDK, and leave a hole, so it is kept for `listTurns`. */
  function record(update: SessionUpdate): void {
    if (failure) return

    try {
      if (update.sessionUpdate === 'user_message_chunk') addToPrompt(update)
      else addToReply(update)
    } catch (error) {
      failure = toFarperchError(error)
    }
  }

  function listTurns(): ImportedTurn[] {
    if (failure) throw failure

    return imported
  }

  return { record, endTurn, listTurns }
}
