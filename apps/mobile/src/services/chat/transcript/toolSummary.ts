import { countOf } from '@farperch/protocol'

import type { ApprovalPart, ToolPart } from '../../../types/chat'
import { fileNameOf } from '../../common/paths'

/** One file by its name, and several by their count. */
export function summariseFiles(files: { path: string }[]): string | undefined {
  const paths = [...new Set(files.map(({ path }) => path))]
  return paths.length > 1 ? countOf(paths.length, 'file') : paths.map(fileNameOf)[0]
}

/** What a tool call acts on, in one line. */
export function summariseTool({
  diffs = [],
  command,
  title = '',
}: ToolPart | ApprovalPart): string {
  // Codex wraps each command in a shell, and titles it with the command alone.
  const isTitledWithCommand = title !== '' && command?.includes(title)
  return summariseFiles(diffs) ?? (isTitledWithCommand ? title : (command ?? title))
}
