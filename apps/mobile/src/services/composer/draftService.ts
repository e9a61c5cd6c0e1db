import type { DraftTable } from '../../db/draftTable'
import type { DraftStore } from '../../stores/draftStore'
import type { SessionStore } from '../../stores/sessionStore'
import type { Prompt } from '../../types/chat'
import type { Draft, Quote } from '../../types/draft'
import { isSameQuote, joinQuotes, splitQuotes } from '../code/quotes'
import type { SessionService, SessionStart } from '../sessions/sessionService'
import type { ImageFiles } from './imageFiles'
import { listMentioned } from './mentions'

export const EMPTY_DRAFT: Draft = { text: '', images: [], filePaths: [], quotes: [] }

interface Dependencies {
  draftTable: DraftTable
  draftStore: DraftStore
  sessionStore: SessionStore
  sessions: SessionService
  imageFiles: ImageFiles
}

export type DraftService = ReturnType<typeof createDraftService>

const hasContent = ({ text, images, quotes = [] }: Draft) =>
  text !== '' || images.length > 0 || quotes.length > 0

function addOnce(draft: Draft, addition: string | Quote): Draft {
  if (typeof addition === 'string') {
    const written = draft.text.trimEnd()
    if (written.includes(addition.trim())) return draft

    return { ...draft, text: written ? `${written}\n\n${addition}` : addition }
  }

  const others = draft.quotes?.filter((quote) => !isSameQuote(quote, addition)) ?? []
  return { ...draft, quotes: [...others, addition] }
}

export function createDraftService(dependencies: Dependencies) {
  const { draftTable, draftStore, sessionStore, sessions, imageFiles } = dependencies
  const read = (sessionId: string) => draftStore.getState()[sessionId] ?? EMPTY_DRAFT
  const currentId = () => sessionStore.getState().current.id

  /** The store changes first, because the text field cannot wait for the database. */
  async function change(sessionId: string, changes: Partial<Draft>): Promise<void> {
    const before = read(sessionId)
    const draft = { ...before, ...changes }
    const isKept = hasContent(draft)
    draftStore.setState({ [sessionId]: isKept ? draft : undefined })

    await (isKept ? draftTable.save(sessionId, draft) : draftTable.remove(sessionId))
    if (isKept) await sessions.pinProject(sessionId)
    if (isKept !== hasContent(before)) await sessions.refresh(sessionId)
  }

  /** Adds text and quotes to a draft, without duplicates. A repeated quote replaces the old one. */
  function add(sessionId: string, ...additions: (string | Quote)[]): Promise<void> {
    return change(sessionId, additions.reduce(addOnce, read(sessionId)))
  }

  /** Opens the project's latest session, or a new one, and adds to its draft. */
  async function addToProject(
    projectPath: string,
    ...additions: (string | Quote)[]
  ): Promise<void> {
    await sessions.openLatestIn(projectPath)
    await add(currentId(), ...additions)
  }

  function removeQuote(sessionId: string, quote: Quote): Promise<void> {
    return change(sessionId, { quotes: read(sessionId).quotes?.filter((held) => held !== quote) })
  }

  /** Saves `text`, which now mentions the file, and records the file's path. */
  function addMention(sessionId: string, text: string, filePath: string): Promise<void> {
    const filePaths = new Set([...listMentioned(read(sessionId)), filePath])
    return change(sessionId, { text, filePaths: [...filePaths] })
  }

  /**
   * Puts a prompt into the session's draft, ahead of what is typed there. The draft gets copies of
   * the images, so removing one never takes it from the prompt.
   */
  async function restore(sessionId: string, prompt: Draft): Promise<void> {
    const images = await Promise.all(
      prompt.images.map((image) => imageFiles.copy(image, sessionId)),
    )

    const { text: promptText, quotes } = splitQuotes(prompt.text)
    const draft = [...quotes, ...(prompt.quotes ?? [])].reduce(addOnce, read(sessionId))
    await change(sessionId, {
      ...draft,
      text: [promptText, draft.text].filter((text) => text.trim() !== '').join('\n\n'),
      images: [...images, ...draft.images],
      filePaths: [...new Set([...prompt.filePaths, ...draft.filePaths])],
    })
  }

  /** Like `sessions.switchTo`, but moves the draft if the switch starts a new session. */
  async function switchTo(start: SessionStart): Promise<void> {
    const fromId = currentId()
    await sessions.switchTo(start)

    const toId = currentId()
    if (toId === fromId) return

    const draft = read(fromId)
    await restore(toId, draft)
    await change(fromId, EMPTY_DRAFT)
    await Promise.all(draft.images.map(imageFiles.remove))
  }

  /** The draft is cleared only after `send` has saved the prompt. */
  async function submit(sessionId: string, send: (prompt: Prompt) => Promise<void>): Promise<void> {
    const draft = read(sessionId)
    const session = sessions.find(sessionId)
    const filePaths = listMentioned(draft, session && sessions.projectPathOf(session))
    await send({ text: joinQuotes(draft), images: draft.images, filePaths })

    // The user may have kept typing while the prompt was being saved.
    const { text } = read(sessionId)
    const typedSince = text.startsWith(draft.text) ? text.slice(draft.text.length) : ''
    await change(sessionId, { ...EMPTY_DRAFT, text: typedSince })
  }

  /** Clears a deleted session's draft from the store. The database deletes it by cascade. */
  function forget(sessionId: string): void {
    draftStore.setState({ [sessionId]: undefined })
  }

  return {
    read,
    change,
    add,
    addToProject,
    removeQuote,
    addMention,
    restore,
    switchTo,
    submit,
    forget,
  }
}
