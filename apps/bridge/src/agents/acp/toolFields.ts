// Where each agent puts a tool call's command, output, exit code and diff.
import type { ToolCallUpdate, ToolKind } from '@agentclientprotocol/sdk'
import { type FileDiff, MAX_PIECE_BYTES, type ToolAction } from '@farperch/protocol'
import { structuredPatch } from 'diff'
import * as v from 'valibot'

import { fitDiff, type UnifiedHunk } from '../../changes/fitDiff'
import { markLines } from '../../changes/lines'

const DIFF_TIMEOUT_MS = 50
const DIFF_OPTIONS = { context: 3, timeout: DIFF_TIMEOUT_MS }
const WHOLE_CODE_FENCE = /^(`{3,})\w*\n([\s\S]*)\n\1$/
const COPILOT_EXIT_NOTE = /<shellId: \w+ completed with exit code \d+>$/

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

const commandLineSchema = v.object({ command: v.string() })
const commandWordsSchema = v.object({ command: v.array(v.string()) })
const codexOutputSchema = v.object({ terminal_output_delta: v.object({ data: v.string() }) })
const codexExitSchema = v.object({ terminal_exit: v.object({ exit_code: v.number() }) })
const copilotExitSchema = v.object({ contents: v.looseTuple([v.object({ exitCode: v.number() })]) })

/** From the input, since a title can be the model's own wording and not what will run. */
export function readCommand({ rawInput }: ToolCallUpdate): string | undefined {
  if (v.is(commandWordsSchema, rawInput)) return rawInput.command.join(' ')

  return v.is(commandLineSchema, rawInput) ? rawInput.command : undefined
}

export function readExitCode({ _meta, rawOutput }: ToolCallUpdate): number | undefined {
  if (v.is(codexExitSchema, _meta)) return _meta.terminal_exit.exit_code

  return v.is(copilotExitSchema, rawOutput) ? rawOutput.contents[0].exitCode : undefined
}

export function readAddedOutput({ _meta }: ToolCallUpdate): string {
  return v.is(codexOutputSchema, _meta) ? _meta.terminal_output_delta.data : ''
}

export function readText({ content }: ToolCallUpdate): string {
  return (content ?? [])
    .flatMap((each) =>
      each.type === 'content' && each.content.type === 'text' ? [each.content.text] : [],
    )
    .join('\n')
}

export function readWholeOutput(update: ToolCallUpdate): string {
  return readText(update).replace(WHOLE_CODE_FENCE, '$2').replace(COPILOT_EXIT_NOTE, '')
}

/** A fragment ends in mid-file, so a missing last newline is no change. */
function endLastLine(text: string): string {
  return text === '' || text.endsWith('\n') ? text : `${text}\n`
}

function compare(oldText: string, newText: string): UnifiedHunk[] {
  const before = endLastLine(oldText)
  const after = endLastLine(newText)
  const patch = structuredPatch('', '', before, after, '', '', DIFF_OPTIONS)
  if (!patch) return [{ lines: [...markLines('-', before), ...markLines('+', after)] }]

  // A fragment's line numbers are not the file's, so they are left out.
  return patch.hunks.map(({ lines }) => ({ lines }))
}

export function readDiffs({ content }: ToolCallUpdate): FileDiff[] | undefined {
  const diffs = (content ?? []).filter((each) => each.type === 'diff')
  if (diffs.length === 0) return undefined

  const bytesEach = MAX_PIECE_BYTES / diffs.length
  return diffs.map(({ path, oldText, newText }) =>
    fitDiff(path, compare(oldText ?? '', newText), bytesEach),
  )
}
