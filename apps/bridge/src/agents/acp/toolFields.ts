// Agents report a tool call's command, output, exit code and edits in different fields.
import type { Diff, SessionUpdate, ToolCallUpdate, ToolKind } from '@agentclientprotocol/sdk'
import type { EditKind, ToolAction } from '@farperch/protocol'
import * as v from 'valibot'

import { quoteForShell } from '../../system/quoteForShell'
import { revealHidden } from './revealHidden'

const WHOLE_CODE_FENCE = /^(`{3,})\w*\n([\s\S]*)\n\1$/
const COPILOT_EXIT_NOTE = /<shellId: \w+ completed with exit code \d+>$/
/** Matches only the system's shells, since any other program is part of what the user approves. */
const SHELL_CALL = /^(?:\/usr)?\/bin\/(?:ba|z)?sh -l?c ([^]+)$/
/** A piece of a shell word in which nothing expands: quoted, escaped or plain. */
const LITERAL_PIECES = /'[^']*'|"[^"\\$`]*(?:\\.[^"\\$`]*)*"|\\.|[\w./-]+/gy

export const ACTIONS: Record<ToolKind, ToolAction> = {
  read: 'read',
  search: 'search',
  edit: 'edit',
  delete: 'edit',
  move: 'edit',
  execute: 'command',
  fetch: 'fetch',
  think: 'other',
  switch_mode: 'other',
  other: 'other',
}

const dataSchema = v.object({ data: v.string() })
const textSchema = v.object({ text: v.string() })
const commandSchema = v.object({ command: v.union([v.string(), v.array(v.string())]) })
const terminalDeltaSchema = v.object({ terminal_output_delta: dataSchema })
const terminalOutputSchema = v.object({ terminal_output: dataSchema })
const terminalExitSchema = v.object({ terminal_exit: v.object({ exit_code: v.number() }) })
const subAgentSchema = v.object({ claudeCode: v.object({ parentToolUseId: v.string() }) })
const copilotExitSchema = v.object({ contents: v.looseTuple([v.object({ exitCode: v.number() })]) })
const cursorResultSchema = v.object({
  exitCode: v.number(),
  stdout: v.nullish(v.string()),
  stderr: v.nullish(v.string()),
})
const mcpProgressSchema = v.object({ mcp_output_delta: dataSchema })
const mcpErrorSchema = v.object({ error: v.object({ message: v.string() }) })
const mcpResultSchema = v.object({
  result: v.object({ content: v.array(v.unknown()), structuredContent: v.optional(v.unknown()) }),
})

function unquote(piece: string): string {
  if (piece.startsWith("'")) return piece.slice(1, -1)
  if (piece.startsWith('"')) return piece.slice(1, -1).replace(/\\(["\\$`])/g, '$1')

  return piece.replace(/^\\/, '')
}

/** Codex runs each command as `/bin/zsh -lc SCRIPT`. The unquoted script is easier to read. */
function unwrapShell(command: string): string {
  const word = SHELL_CALL.exec(command)?.[1]
  const pieces = word?.match(LITERAL_PIECES)

  return pieces && pieces.join('') === word ? pieces.map(unquote).join('') : command
}

/** Reads the raw input, since a title can be the model's wording and not what will run. */
export function readCommand({ rawInput }: ToolCallUpdate): string | undefined {
  if (!v.is(commandSchema, rawInput)) return undefined

  const { command } = rawInput
  const line = Array.isArray(command) ? command.map(quoteForShell).join(' ') : command
  return revealHidden(unwrapShell(line))
}

export function readExitCode({ _meta, rawOutput }: ToolCallUpdate): number | undefined {
  if (v.is(terminalExitSchema, _meta)) return _meta.terminal_exit.exit_code
  if (v.is(cursorResultSchema, rawOutput)) return rawOutput.exitCode

  return v.is(copilotExitSchema, rawOutput) ? rawOutput.contents[0].exitCode : undefined
}

/** For a sub-agent's update, returns the id of the tool call that started the sub-agent. */
export function readParentToolId({ _meta }: SessionUpdate | ToolCallUpdate): string | undefined {
  return v.is(subAgentSchema, _meta) ? _meta.claudeCode.parentToolUseId : undefined
}

export function readAddedOutput({ _meta }: ToolCallUpdate): string {
  if (v.is(terminalDeltaSchema, _meta)) return _meta.terminal_output_delta.data

  // Codex strips the newline from each progress line.
  return v.is(mcpProgressSchema, _meta) ? `${_meta.mcp_output_delta.data}\n` : ''
}

export function readText({ content }: ToolCallUpdate): string {
  return (content ?? [])
    .flatMap((each) =>
      each.type === 'content' && each.content.type === 'text' ? [each.content.text] : [],
    )
    .join('\n')
}

/** Cursor's commands and Codex's MCP tools report their results only in `rawOutput`. */
function readRawOutput({ rawOutput }: ToolCallUpdate): string {
  if (v.is(cursorResultSchema, rawOutput)) {
    return [rawOutput.stdout?.trimEnd(), rawOutput.stderr].filter(Boolean).join('\n')
  }
  if (v.is(mcpErrorSchema, rawOutput)) return rawOutput.error.message
  if (!v.is(mcpResultSchema, rawOutput)) return ''

  const { content, structuredContent } = rawOutput.result
  const texts = content.flatMap((each) => (v.is(textSchema, each) ? [each.text] : []))
  return texts.join('\n') || (structuredContent ? JSON.stringify(structuredContent, null, 2) : '')
}

export function readWholeOutput(update: ToolCallUpdate): string {
  if (v.is(terminalOutputSchema, update._meta)) return update._meta.terminal_output.data

  const text = readText(update).replace(WHOLE_CODE_FENCE, '$2').replace(COPILOT_EXIT_NOTE, '')
  return text || readRawOutput(update)
}

export function readEdits({ content }: ToolCallUpdate): Diff[] | undefined {
  const edits = (content ?? []).filter((each) => each.type === 'diff')
  return edits.length > 0 ? edits : undefined
}

/** Codex reports every change as an edit, and flags a deletion on its diff. */
export const deletesFile = ({ _meta }: Diff) => _meta?.kind === 'delete'

export function readEditKind(update: ToolCallUpdate): EditKind | undefined {
  if (update.kind === 'delete' || update.kind === 'move') return update.kind

  return readEdits(update)?.every(deletesFile) ? 'delete' : undefined
}
