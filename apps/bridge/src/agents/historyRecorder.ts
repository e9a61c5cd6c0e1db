import { randomUUID } from 'node:crypto'

import type { SessionUpdate } from '@agentclientprotocol/sdk'
import { FarperchError, MAX_PROMPT_LENGTH, type Result, shorten } from '@farperch/protocol'

import { readContent } from './acp/prose'
import { createTranslator } from './acp/translator'
import type { Turn } from './turn'
import type { TurnArchive } from './turnArchive'

export type ImportedTurn = Result<'agent.import'>['turns'][number]

/** Writes down an agent's replay of a chat as ended turns, one for each of the user's prompts. */
export function createHistoryRecorder(
  archive: TurnArchive,
  sessionId: string,
  remoteSessionId: string,
) {
  const translator = createTranslator()
  const imported: ImportedTurn[] = []
  let current: { turn: Turn; prompt: string; hasReply: boolean } | undefined
  let hasFailed = false

  function endTurn(): void {
    if (!current) return

    const { turn, prompt } = current
    translator.finishTurn().forEach(turn.append)
    turn.end({ status: 'complete' })
    turn.close()
    imported.push({ turnId: turn.id, prompt: shorten(prompt.trim(), MAX_PROMPT_LENGTH) })
    current = undefined
  }

  function addToPrompt(text: string): void {
    if (current?.hasReply) endTurn()
    if (!current) {
      const turn = archive.begin({ sessionId, turnId: randomUUID() }, () => (hasFailed = true))
      turn.noteChat(remoteSessionId)
      current = { turn, prompt: '', hasReply: false }
    }
    current.prompt += text
  }

  function record(update: SessionUpdate): void {
    if (update.sessionUpdate === 'user_message_chunk')
      return addToPrompt(readContent(update.content))
    if (!current) return

    for (const chunk of translator.translate(update)) {
      current.turn.append(chunk)
      current.hasReply = true
    }
  }

  function listTurns(): ImportedTurn[] {
    if (hasFailed)
      throw new FarperchError(
        'unavailable',
        'The bridge could not save that chat. Is the Mac’s disk full?',
      )
    return imported
  }

  return { record, endTurn, listTurns }
}
