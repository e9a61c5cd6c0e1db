import type { Statement } from '../device/database'
import type { Part, Turn } from '../types/chat'
import { foldForSearch } from './foldForSearch'
import { listChangedPositions } from './partList'
import { readProse } from './readProse'
import { sql } from './sql'

const promptIdOf = (turn: Turn) => `${turn.id}/prompt`
const replyIdOf = (turn: Turn) => `${turn.id}/reply`

/** A steering message is stored in its turn's reply, so search indexes it as reply text. */
const steerAsText = (part: Part): Part =>
  part.kind === 'steer' ? { kind: 'text', text: `\n\n${part.text}`, isClosed: true } : part

/** Writes the reply's row, and only the parts that differ from `savedParts`. */
export function saveReply(turn: Turn, savedParts: Part[]): Statement[] {
  const { status, parts, lastSeq, isSettled, lateWork, failure } = turn.reply
  const id = replyIdOf(turn)
  // Search text is built only once streaming stops, because folding a long reply is slow.
  const text = status === 'streaming' ? '' : readProse(parts.map(steerAsText))

  const savePart = (position: number) =>
    sql`REPLACE INTO parts VALUES (${id}, ${position}, ${JSON.stringify(parts[position])})`

  return [
    sql`UPDATE messages
      SET status = ${status}, lastSeq = ${lastSeq}, isSettled = ${isSettled},
        lateWork = ${lateWork}, failure = ${failure && JSON.stringify(failure)},
        text = ${text}, searchText = ${foldForSearch(text)}
      WHERE id = ${id}`,
    ...listChangedPositions(savedParts, parts).map(savePart),
  ]
}

export function insertTurn(turn: Turn): Statement[] {
  const { id, sessionId, createdAt } = turn
  const { text, images, filePaths } = turn.prompt

  const attachments = images.map(
    (image, position) => sql`
      INSERT INTO attachments (messageId, position, id, path, width, height, bytes)
      VALUES (${promptIdOf(turn)}, ${position}, ${image.id}, ${image.path},
        ${image.width}, ${image.height}, ${image.bytes})`,
  )

  return [
    sql`INSERT INTO messages (id, sessionId, turnId, role, status, createdAt, filePaths, text, searchText)
      VALUES (${promptIdOf(turn)}, ${sessionId}, ${id}, 'user', 'complete', ${createdAt},
        ${JSON.stringify(filePaths)}, ${text}, ${foldForSearch(text)})`,
    sql`INSERT INTO messages (id, sessionId, turnId, role, status, createdAt)
      VALUES (${replyIdOf(turn)}, ${sessionId}, ${id}, 'agent', 'sending', ${createdAt})`,
    ...attachments,
    ...saveReply(turn, []),
  ]
}
