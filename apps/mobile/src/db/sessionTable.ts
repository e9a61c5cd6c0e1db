import type { AgentId, Choice, Usage } from '@farperch/protocol'

import type { Database, Statement } from '../device/database'
import { type Row, sql, updateById } from './sql'

/** A chat's chosen options, keyed by option id, such as `model`, `mode` or `effort`. */
export type ChatChoices = Record<string, Pick<Choice, 'id' | 'label'>>

export interface Session {
  id: string
  agentId: AgentId
  title: string
  /** Where the title came from. A later source in this list may replace an earlier one's title. */
  titleSource: 'none' | 'prompt' | 'agent' | 'user'
  projectPath: string | null
  /** True if the user picked the project, and false if the app defaulted to it. */
  isProjectPicked: boolean
  remoteSessionId: string | null
  /** The chat's options, as its agent last reported them. */
  choices: ChatChoices
  usage: Usage
  isUnread: boolean
  isEmpty: boolean
  hasDraft: boolean
  createdAt: number
  updatedAt: number
}

type NewSession = Pick<Session, 'id' | 'agentId' | 'title' | 'projectPath'> &
  Partial<Pick<Session, 'titleSource' | 'remoteSessionId'>>
export type SessionChanges = Partial<
  Pick<
    Session,
    | 'agentId'
    | 'title'
    | 'titleSource'
    | 'projectPath'
    | 'isProjectPicked'
    | 'remoteSessionId'
    | 'choices'
    | 'isUnread'
  >
>
export type SessionTable = ReturnType<typeof createSessionTable>

type SessionRow = Omit<Row<Session>, 'choices' | 'usage'> & { choices: string; usage: string }

export interface LastMessage {
  role: 'user' | 'agent'
  text: string
}

const SELECT_SESSIONS = `
  SELECT id, agentId, title, titleSource, projectPath, isProjectPicked, remoteSessionId, isUnread,
    choices, usage, createdAt, updatedAt,
    NOT EXISTS (SELECT 1 FROM messages WHERE sessionId = sessions.id) AS isEmpty,
    EXISTS (SELECT 1 FROM drafts WHERE sessionId = sessions.id) AS hasDraft
  FROM sessions WHERE `

function toSession(row: SessionRow): Session {
  return {
    ...row,
    choices: JSON.parse(row.choices) as ChatChoices,
    usage: JSON.parse(row.usage) as Usage,
    isProjectPicked: row.isProjectPicked === 1,
    isUnread: row.isUnread === 1,
    isEmpty: row.isEmpty === 1,
    hasDraft: row.hasDraft === 1,
  }
}

const moveToTop = (id: string) => sql`
  UPDATE sessions
  SET updatedAt = ${Date.now()}, updatedRank = (SELECT max(updatedRank) + 1 FROM sessions)
  WHERE id = ${id}`

export function createSessionTable({ query, transact }: Database, macId: string) {
  async function select(condition: Statement): Promise<Session[]> {
    const rows = await query<SessionRow>({ ...condition, sql: SELECT_SESSIONS + condition.sql })
    return rows.map(toSession)
  }

  async function read(id: string): Promise<Session | undefined> {
    const [session] = await select(sql`id = ${id} AND macId = ${macId}`)
    return session
  }

  /** Returns the last reply, or the last prompt if its reply has no text yet. */
  async function readLastMessage(id: string): Promise<LastMessage | undefined> {
    const [message] = await query<LastMessage>(sql`
      SELECT role, text FROM messages WHERE position IN (
        (SELECT max(position) FROM messages WHERE sessionId = ${id} AND role = 'user'),
        (SELECT max(position) FROM messages WHERE sessionId = ${id} AND role = 'agent'))
      AND (role = 'user' OR text != '') ORDER BY position DESC LIMIT 1`)
    return message
  }

  async function update(id: string, { choices, ...columns }: SessionChanges): Promise<void> {
    const changes = choices ? { ...columns, choices: JSON.stringify(choices) } : columns
    await query(updateById('sessions', id, changes))
  }

  async function mergeUsage(id: string, usage: Usage): Promise<void> {
    await query(
      sql`UPDATE sessions SET usage = json_patch(usage, ${JSON.stringify(usage)}) WHERE id = ${id}`,
    )
  }

  async function insert(session: NewSession): Promise<void> {
    const { id, agentId, title, titleSource = 'none', projectPath, remoteSessionId } = session
    const now = Date.now()
    await transact([
      sql`INSERT INTO sessions (id, macId, agentId, title, titleSource, projectPath,
          isProjectPicked, remoteSessionId, createdAt, updatedAt)
        VALUES (${id}, ${macId}, ${agentId}, ${title}, ${titleSource}, ${projectPath},
          ${projectPath !== null}, ${remoteSessionId}, ${now}, ${now})`,
      moveToTop(id),
    ])
  }

  /** Also retitles the chat when its only prompt was taken back and another one was sent. */
  async function titleFromPrompt(id: string, title: string): Promise<void> {
    await query(sql`UPDATE sessions SET title = ${title}, titleSource = 'prompt'
      WHERE id = ${id} AND (titleSource = 'none' OR (titleSource = 'prompt'
        AND (SELECT count(*) FROM messages WHERE sessionId = ${id} AND role = 'user') = 1))`)
  }

  async function titleFromAgent(id: string, title: string): Promise<void> {
    await query(sql`UPDATE sessions SET title = ${title}, titleSource = 'agent'
      WHERE id = ${id} AND titleSource != 'user'`)
  }

  async function markOpened(id: string): Promise<void> {
    await query(
      sql`UPDATE sessions SET openedRank = (SELECT max(openedRank) + 1 FROM sessions) WHERE id = ${id}`,
    )
  }

  async function findLastOpenedId(): Promise<string | undefined> {
    const [row] = await query<{ id: string }>(
      sql`SELECT id FROM sessions WHERE macId = ${macId} ORDER BY openedRank DESC LIMIT 1`,
    )
    return row?.id
  }

  return {
    /** Lists the sessions, most recently updated first. */
    list: () => select(sql`macId = ${macId} ORDER BY updatedRank DESC`),
    read,
    readLastMessage,
    insert,
    titleFromPrompt,
    titleFromAgent,
    markOpened,
    findLastOpenedId,
    update,
    mergeUsage,
    markUpdated: (id: string) => query(moveToTop(id)),
    remove: (id: string) => query(sql`DELETE FROM sessions WHERE id = ${id}`),
  }
}
