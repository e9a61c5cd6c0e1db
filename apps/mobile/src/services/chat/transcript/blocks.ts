import type { ChunkBody } from '@farperch/protocol'

import type { ApprovalPart, Prompt, QuestionPart, Reply, ToolPart } from '../../../types/chat'
import type { MarkdownBlock } from '../../code/markdown/blocks'
import type { Allowance } from './approvals'

export type BlockContent =
  | { kind: 'prompt'; prompt: Prompt }
  | { kind: 'prose'; markdown: MarkdownBlock }
  | { kind: 'thought'; text: string }
  /** Reads and searches that came one after another. */
  | { kind: 'lookups'; tools: ToolPart[] }
  | { kind: 'tool'; tool: ToolPart; isLive: boolean; allowance?: Allowance }
  | { kind: 'approval'; approval: ApprovalPart }
  | { kind: 'question'; question: QuestionPart }
  | ChunkBody<'plan' | 'notice'>
  | { kind: 'progress'; doing: string; since: number }
  | { kind: 'edits'; fileCount: number }
  | { kind: 'outcome'; text: string }
  | { kind: 'failure'; failure: NonNullable<Reply['failure']>; canRetry: boolean }

/** One row of the chat list. Blocks are derived from turns, and never stored. */
export type Block = BlockContent & { key: string; turnId: string }
