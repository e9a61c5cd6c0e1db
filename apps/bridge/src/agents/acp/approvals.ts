// An approval must show all that it grants, and each agent reports that in different fields.
import { resolve } from 'node:path'

import type { Diff, ToolCallUpdate, ToolKind } from '@agentclientprotocol/sdk'
import type { ChunkBody, Grant } from '@farperch/protocol'
import * as v from 'valibot'

import { toProposedDiffs } from './editDiffs'
import { deletesFile, readText } from './toolFields'

export type ApprovalSubject = Omit<ChunkBody<'approval'>, 'kind' | 'requestId' | 'options'>

/** A permission request, merged with the tool call that has the same id. */
export interface RequestedCall {
  tool: ChunkBody<'tool'>
  kind?: ToolKind
  rawInput: unknown
  edits?: Diff[]
}

/** `resolvePath` rejects for a file outside the roots. */
export interface ChatPaths {
  cwd: string
  resolvePath: (path: string) => Promise<string>
}

type Input = Record<string, unknown>

const CODEX_NETWORK_TITLE = /^(\w+) network access to (\S+)$/

/** Command inputs that the approval shows elsewhere, or that grant nothing. */
const SHOWN_COMMAND_INPUTS = ['command', 'commands', 'description', 'cwd', 'url', 'timeout']

const PATH_LABELS: Record<string, string> = {
  read: 'Reads',
  search: 'Searches',
  edit: 'Changes, with no diff given',
  delete: 'Deletes',
  move: 'Moves',
}

const ACCESS_LABELS: Record<string, string> = { read: 'Can read', write: 'Can write to' }

const inputSchema = v.record(v.string(), v.unknown())
const pathsSchema = v.nullish(v.array(v.string()))
const entrySchema = v.object({
  access: v.string(),
  path: v.object({
    path: v.optional(v.string()),
    pattern: v.optional(v.string()),
    value: v.optional(v.unknown()),
  }),
})

/** Strict, so that a permission we don't know shows as raw input and is not dropped. */
const permissionsSchema = v.strictObject({
  network: v.nullish(v.strictObject({ enabled: v.nullish(v.boolean()) })),
  fileSystem: v.nullish(
    v.object({ read: pathsSchema, write: pathsSchema, entries: v.nullish(v.array(entrySchema)) }),
  ),
})

type Permissions = v.InferOutput<typeof permissionsSchema>

function grant(label: string, values: (string | false | undefined)[] | null = []): Grant[] {
  return (values ?? []).flatMap((value) => (value ? [{ label, value }] : []))
}

/** Lists the access that Codex requests beyond its sandbox. */
function listPermissions({ network, fileSystem }: Permissions): Grant[] {
  return [
    ...grant('Connects to', [network?.enabled === true && 'Any host']),
    ...grant('Can write to', fileSystem?.write),
    ...grant('Can read', fileSystem?.read),
    ...(fileSystem?.entries ?? []).flatMap(({ access, path }) =>
      grant(ACCESS_LABELS[access] ?? `Access: ${access}`, [
        path.path ?? path.pattern ?? JSON.stringify(path.value),
      ]),
    ),
  ]
}

/** Merges grants that share a label, and makes paths inside the project relative. */
function mergeGrants(grants: Grant[], cwd: string): Grant[] {
  return [...new Set(grants.map(({ label }) => label))].map((label) => {
    const values = grants
      .filter((each) => each.label === label)
      .map(({ value }) => (value.startsWith(`${cwd}/`) && value.slice(cwd.length + 1)) || value)
    return { label, value: [...new Set(values)].join('\n') }
  })
}

function listGrants(
  { tool, edits = [] }: RequestedCall,
  input: Input,
  permissions: Permissions,
  cwd: string,
): Grant[] {
  const [, protocol, host] = CODEX_NETWORK_TITLE.exec(tool.title) ?? []
  const runsIn = typeof input.cwd === 'string' && resolve(cwd, input.cwd)
  const deleted = edits.filter((edit) => tool.editKind === 'delete' || deletesFile(edit))

  const grants = [
    ...grant('Connects to', [host && `${host} (${protocol})`]),
    ...listPermissions(permissions),
    ...grant('Runs in', [runsIn !== resolve(cwd) && runsIn]),
    ...grant(
      'Deletes',
      deleted.map(({ path }) => path),
    ),
  ]
  const shown = [...grants.map(({ value }) => value), ...edits.map(({ path }) => path)]
  const otherPaths = tool.files.map(({ path }) => !shown.includes(path) && path)

  return mergeGrants(
    [...grants, ...grant(PATH_LABELS[tool.editKind ?? tool.action] ?? 'Touches', otherPaths)],
    cwd,
  )
}

function toJsonBlock(input: Input, shownKeys: string[]): string | undefined {
  const rest = Object.entries(input).filter(([key]) => !shownKeys.includes(key))
  if (rest.length === 0) return undefined

  return `\`\`\`json\n${JSON.stringify(Object.fromEntries(rest), null, 2)}\n\`\`\``
}

/** Returns the agent's reason for a request, and any input that is not shown elsewhere. */
function explain(
  { tool, kind, edits }: RequestedCall,
  text: string,
  input: Input,
): Pick<ApprovalSubject, 'reason' | 'detail' | 'isPlan'> {
  if (edits) return { reason: text || undefined }

  const plan = typeof input.plan === 'string' ? input.plan : text
  if (kind === 'switch_mode' && plan) return { detail: plan, isPlan: true }

  // Only a real command has inputs hidden, since any tool can have an input named `command`.
  if (tool.action === 'command' && tool.command !== undefined) {
    return { reason: text || undefined, detail: toJsonBlock(input, SHOWN_COMMAND_INPUTS) }
  }
  return {
    detail:
      [text, toJsonBlock(input, ['cwd', 'environmentId'])].filter(Boolean).join('\n\n') ||
      undefined,
  }
}

/** Separates Codex's permissions from the rest of the input, if they have a known shape. */
function splitInput(rawInput: unknown): { input: Input; permissions: Permissions } {
  if (!v.is(inputSchema, rawInput)) {
    return { input: rawInput ? { input: rawInput } : {}, permissions: {} }
  }

  const { permissions: alone, additionalPermissions: withCommand, ...input } = rawInput
  const permissions = withCommand ?? alone
  return v.is(permissionsSchema, permissions)
    ? { input, permissions }
    : { input: rawInput, permissions: {} }
}

export async function describeApproval(
  request: ToolCallUpdate,
  call: RequestedCall,
  { cwd, resolvePath }: ChatPaths,
): Promise<ApprovalSubject> {
  const { toolId, action, editKind, title, command } = call.tool
  const { input, permissions } = splitInput(call.rawInput)
  const grants = listGrants(call, input, permissions, cwd)
  const replacesAll = input.replace_all === true

  return {
    toolId,
    action,
    editKind,
    title,
    command,
    diffs: call.edits && (await toProposedDiffs(call.edits, { cwd, replacesAll, resolvePath })),
    grants: grants.length > 0 ? grants : undefined,
    ...explain(call, readText(request), input),
  }
}
