import type { ChunkBody } from '@farperch/protocol'

import type { Prompt, QuestionPart, Reply } from '../../../types/chat'
import type { MarkdownBlock } from '../../code/markdown/blocks'
import type { Step } from './steps'

export type BlockContent =
  | { kind: 'prompt'; prompt: Prompt }
  | { kind: 'prose'; markdown: MarkdownBlock; imageNames: string[] }
  /** One step, or several finished ones that fold into one row. */
  | { kind: 'steps'; steps: Step[] }
  | { kind: 'question'; question: QuestionPart }
  | ChunkBody<'plan' | 'notice' | 'image'>
  | { kind: 'progress'; doing: string; since: number }
  | {
      kind: 'edits'
      /** The files that the agent said it edited. */
      reportedPaths: string[]
      /** The changes that the bridge saw on disk. Undefined if it took no snapshot. */
      changes?: ChunkBody<'changes'>
    }
  | { kind: 'stopping' }
  | { kind: 'lateWork' }
  | { kind: 'outcome'; text: string }
  | { kind: 'failure'; failure: NonNullable<Reply['failure']>; canRetry: boolean }

/** One row of the chat list. Blocks are derived from turns, and never stored. */
export type Block = BlockContent & { key: string; turnId: string }
