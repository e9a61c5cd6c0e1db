import { countCharacters, FarperchError, MAX_PROMPT_LENGTH } from '@farperch/protocol'

import { createReviewCommentTable } from '../../db/reviewCommentTable'
import type { Session } from '../../db/sessionTable'
import type { Database } from '../../device/database'
import { createReviewStore } from '../../stores/reviewStore'
import type { CommentAnchor, ReviewComment } from '../../types/changes'
import type { Prompt } from '../../types/chat'
import type { Quote } from '../../types/draft'
import { joinQuotes, quoteLines } from '../code/quotes'
import { relativeTo } from '../common/paths'
import type { SessionService } from '../sessions/sessionService'

interface Dependencies {
  database: Database
  macId: string
  sessions: SessionService
  sendPrompt: (session: Session, prompt: Prompt) => Promise<void>
  createId: () => string
}

const isWritten = ({ text }: ReviewComment) => text.trim() !== ''

/** A project's comments that are ready to send, by file and line. */
export function listWritten(comments: ReviewComment[], projectPath: string): ReviewComment[] {
  return comments
    .filter((comment) => comment.projectPath === projectPath && isWritten(comment))
    .sort((one, other) => one.path.localeCompare(other.path) || one.line - other.line)
}

export function toQuote({ projectPath, path, line, isRemoved, code, text }: ReviewComment): Quote {
  const quote = quoteLines(relativeTo(projectPath, path), line, line, code)
  return { ...quote, source: isRemoved ? `${quote.source} (removed)` : quote.source, comment: text }
}

function writePrompt(comments: ReviewComment[]): Prompt {
  const request =
    comments.length === 1 ? 'Address this review comment.' : 'Address these review comments.'
  const text = joinQuotes({ text: request, quotes: comments.map(toQuote) })
  if (countCharacters(text) > MAX_PROMPT_LENGTH) {
    throw new FarperchError(
      'too_large',
      'These comments are too long for one prompt. Shorten or delete some.',
    )
  }

  return { text, images: [], filePaths: [] }
}

/** Stores comments on diff lines as they are typed, until they are sent as one prompt. */
export async function createReviewService({
  database,
  macId,
  sessions,
  sendPrompt,
  createId,
}: Dependencies) {
  const table = createReviewCommentTable(database, macId)
  const store = createReviewStore(await table.list())

  /** Adds an empty comment, replacing any other empty one, and returns its id. */
  function begin(projectPath: string, anchor: CommentAnchor): string {
    const comment = { ...anchor, id: createId(), projectPath, text: '' }
    store.setState(({ comments }) => ({ comments: [...comments.filter(isWritten), comment] }))
    return comment.id
  }

  function dropEmpty(): void {
    store.setState(({ comments }) => ({ comments: comments.filter(isWritten) }))
  }

  /** The store changes first, because the text field cannot wait for the database. */
  async function write(comment: ReviewComment, text: string): Promise<void> {
    const changed = { ...comment, text }
    store.setState(({ comments }) => ({
      comments: comments.map((each) => (each.id === comment.id ? changed : each)),
    }))
    await (isWritten(changed) ? table.save(changed) : table.remove(comment.id))
  }

  async function remove({ id }: ReviewComment): Promise<void> {
    await table.remove(id)
    store.setState(({ comments }) => ({ comments: comments.filter((each) => each.id !== id) }))
  }

  /** Sends the comments in the session, or in a new one, and deletes them once that succeeds. */
  async function send(projectPath: string, sessionId?: string): Promise<void> {
    const comments = listWritten(store.getState().comments, projectPath)
    const prompt = writePrompt(comments)

    await (sessionId ? sessions.open(sessionId) : sessions.startNew({ projectPath }))
    await sendPrompt(sessions.store.getState().current, prompt)
    await Promise.all(comments.map(remove))
  }

  return { store, begin, dropEmpty, write, remove, send }
}
