import type { Database, Statement } from '../device/database'
import type { Attachment, Failure, Part, Reply, Turn } from '../types/chat'
import { type Flag, sql } from './sql'
import { insertTurn, saveReply } from './turnWrites'

interface TurnRow {
  id: string
  sessionId: string
  createdAt: number
  text: string
  filePaths: string
  images: string
  status: Reply['status']
  lastSeq: number
  isSettled: Flag
  lateWork: NonNullable<Reply['lateWork']> | null
  failure: string
  parts: string
}

const SELECT_TURNS = `
  SELECT reply.turnId AS id, reply.sessionId, reply.createdAt, prompt.text, prompt.filePaths,
    reply.status, reply.lastSeq, reply.isSettled, reply.lateWork,
    ifnull(reply.failure, 'null') AS failure,
    (SELECT '[' || ifnull(group_concat(json), '') || ']'
      FROM (SELECT json FROM parts WHERE messageId = reply.id ORDER BY position)) AS parts,
    (SELECT json_group_array(json_object('id', id, 'path', path, 'width', width, 'height', height, 'bytes', bytes))
      FROM (SELECT * FROM attachments WHERE messageId = prompt.id ORDER BY position)) AS images
  FROM messages AS reply
  CROSS JOIN messages AS prompt ON prompt.turnId = reply.turnId AND prompt.role = 'user'
  WHERE reply.role = 'agent' AND `

function toTurn(row: TurnRow): Turn {
  const { id, sessionId, createdAt, text, status, lastSeq } = row
  const images = JSON.parse(row.images) as Attachment[]
  const filePaths = JSON.parse(row.filePaths) as string[]
  const parts = JSON.parse(row.parts) as Part[]
  const failure = JSON.parse(row.failure) as Failure | null
  const lateWork = row.lateWork ?? undefined

  const reply = { status, parts, lastSeq, isSettled: row.isSettled === 1, lateWork, failure }
  return { id, sessionId, createdAt, prompt: { text, images, filePaths }, reply }
}

const moveToEnd = ({ id }: { id: string }) =>
  sql`UPDATE messages SET position = (SELECT max(position) + 1 FROM messages) WHERE id = ${id}`

export type TurnTable = ReturnType<typeof createTurnTable>

/** A turn is stored as two messages, with attachments and parts. Lists are oldest first. */
export function createTurnTable({ query, transact }: Database, macId: string) {
  async function select(condition: Statement): Promise<Turn[]> {
    const rows = await query<TurnRow>({ ...condition, sql: SELECT_TURNS + condition.sql })
    return rows.map(toTurn)
  }

  async function listLatest(sessionId: string, count: number): Promise<Turn[]> {
    const turns = await select(
      sql`reply.sessionId = ${sessionId} ORDER BY reply.position DESC LIMIT ${count}`,
    )
    return turns.reverse()
  }

  async function listBefore({ id, sessionId }: Turn, count: number): Promise<Turn[]> {
    const turns = await select(sql`reply.sessionId = ${sessionId}
      AND reply.position < (SELECT min(position) FROM messages WHERE turnId = ${id})
      ORDER BY reply.position DESC LIMIT ${count}`)
    return turns.reverse()
  }

  /** The list includes the given turn. */
  function listFrom(
    { id, sessionId }: Pick<Turn, 'id' | 'sessionId'>,
    count: number,
  ): Promise<Turn[]> {
    return select(sql`reply.sessionId = ${sessionId}
      AND reply.position > (SELECT min(position) FROM messages WHERE turnId = ${id})
      ORDER BY reply.position LIMIT ${count}`)
  }

  async function find(turnId: string): Promise<Turn | undefined> {
    const [turn] = await select(sql`reply.turnId = ${turnId}`)
    return turn
  }

  /** Lists the turns that are still running, or whose late work is. */
  function listUnsettled(): Promise<Turn[]> {
    return select(sql`reply.position IN (
      SELECT position FROM messages INDEXED BY unsettledMessages
      WHERE (isSettled = 0 OR lateWork IS NOT NULL)
        AND sessionId IN (SELECT id FROM sessions WHERE macId = ${macId}))`)
  }

  function listAll(sessionId: string): Promise<Turn[]> {
    return select(sql`reply.sessionId = ${sessionId} ORDER BY reply.position`)
  }

  /** Rows can only be appended, so this appends the turns and moves the later ones after them. */
  async function insertBefore(nextTurnId: string, turns: Turn[]): Promise<void> {
    const rest = await query<{ id: string }>(sql`
      SELECT later.id FROM messages AS next
      JOIN messages AS later ON later.sessionId = next.sessionId AND later.position >= next.position
      WHERE next.turnId = ${nextTurnId} AND next.role = 'user'
      ORDER BY later.position`)

    await transact([...turns.flatMap(insertTurn), ...rest.map(moveToEnd)])
  }

  return {
    listLatest,
    listBefore,
    listFrom,
    find,
    listUnsettled,
    listAll,
    insertBefore,
    remove: (turnId: string) => transact([sql`DELETE FROM messages WHERE turnId = ${turnId}`]),
    insert: (turns: Turn[]) => transact(turns.flatMap(insertTurn)),
    saveReply: (turn: Turn, savedParts: Part[]) => transact(saveReply(turn, savedParts)),
  }
}
