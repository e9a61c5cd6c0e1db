import type { ChunkBody } from '@farperch/protocol'

export interface Attachment {
  id: string
  /** Relative to the app's own folder. */
  path: string
  width: number
  height: number
  bytes: number
}

export interface Prompt {
  text: string
  images: Attachment[]
  /** Files on the Mac that the text mentions. */
  filePaths: string[]
}

export type Answer = NonNullable<ChunkBody<'resolved'>['answer']>

interface Answerable {
  /** Undefined while the agent waits for an answer. */
  outcome?: Answer | 'withdrawn'
}

type ProsePart = ChunkBody<'text' | 'thought'> & {
  /** Set when the turn ended on this part, so that later text starts a new one. */
  isClosed?: boolean
}
export type ToolPart = ChunkBody<'tool'> & { output: string }
export type ApprovalPart = ChunkBody<'approval'> & Answerable
export type QuestionPart = ChunkBody<'question'> & Answerable
export type RequestPart = ApprovalPart | QuestionPart
/** The phone adds the message's images, which the bridge does not send back. */
type SteerPart = ChunkBody<'steer'> & { images?: Attachment[] }
export type Part =
  | ProsePart
  | ToolPart
  | SteerPart
  | ApprovalPart
  | QuestionPart
  | ChunkBody<'plan' | 'notice' | 'image' | 'changes'>

/** Long text is split across parts. True if the next text part continues this one. */
export const isOpenText = (part?: Part) => part?.kind === 'text' && !part.isClosed

export type Failure =
  /** The connection dropped, and the agent may still be working. */
  | { cause: 'link' }
  /** The connection dropped before the bridge said that it had the prompt. */
  | { cause: 'unconfirmed' }
  /** The agent never got the prompt. */
  | { cause: 'unsent'; reason: string }
  /** The turn itself ended in failure. */
  | { cause: 'agent'; reason: string }

export interface Reply {
  status: 'sending' | 'streaming' | 'complete' | 'failed' | 'stopped'
  parts: Part[]
  lastSeq: number
  /** False until the bridge has sent the reply's `end`, or is known never to send it. */
  isSettled: boolean
  /** Set while work continues after the turn has ended, such as a background command. */
  lateWork?: 'working' | 'stopping'
  failure: Failure | null
}

export interface Turn {
  id: string
  sessionId: string
  createdAt: number
  prompt: Prompt
  reply: Reply
}

/** A prompt sent while the agent was busy. The turn that it starts reuses its id. */
export interface QueuedMessage {
  id: string
  sessionId: string
  prompt: Prompt
  /** The bridge has a `waiting`, `paused` or `joined` message, but not an `unsent` one. */
  status: 'sending' | 'waiting' | 'paused' | 'joined' | 'unsent'
  /** Why it is paused or unsent. */
  reason: string | null
}
