import { join, resolve } from 'node:path'
import { parseArgs } from 'node:util'

import { DEFAULT_PORT, FarperchError } from '@farperch/protocol'

import type { BridgeOptions } from './startBridge'

const MAX_PORT = 65_535
const MAX_NAME_LENGTH = 60
const LEADING_TILDE = /^~(?=\/|$)/

export const HELP = `The Farperch bridge lets your phone work this Mac.

Usage: npm run bridge -- [options]

  --host ADDRESS     Listen on this address only (default: every interface)
  --port N           Listen on this port (default: ${DEFAULT_PORT}; 0 takes a free one)
  --name NAME        What the phone calls this Mac (default: its computer name)
  --root FOLDER      A folder that the phone may see; repeat for more
                     (default: ~/Developer and the other usual code folders)
  --data-dir FOLDER  Where keys, turns and config.json live (default: ~/.farperch)
  --pair             Show a pairing code even though a phone is already paired
  --help             Show this text`

interface CommandLine extends Omit<BridgeOptions, 'log'> {
  wantsHelp: boolean
  wantsPairing: boolean
}

function refuse(problem: string): never {
  throw new FarperchError('bad_request', `${problem} See --help.`)
}

function readFlags(args: string[]) {
  const options = {
    host: { type: 'string' },
    port: { type: 'string', default: String(DEFAULT_PORT) },
    name: { type: 'string' },
    root: { type: 'string', multiple: true },
    'data-dir': { type: 'string' },
    pair: { type: 'boolean', default: false },
    help: { type: 'boolean', short: 'h', default: false },
  } as const

  try {
    return parseArgs({ args, options }).values
  } catch (error) {
    const [firstSentence] = (error as Error).message.split(/\.\s/)
    return refuse(`${firstSentence}.`)
  }
}

function parsePort(text: string): number {
  if (/^\d+$/.test(text.trim()) && Number(text) <= MAX_PORT) return Number(text)

  return refuse(`--port takes a number from 0 to ${MAX_PORT}, not "${text}".`)
}

function parseName(text: string): string {
  const name = text.trim()
  return name && name.length <= MAX_NAME_LENGTH
    ? name
    : refuse(`--name takes 1 to ${MAX_NAME_LENGTH} characters.`)
}

/** An empty host would silently mean every interface. */
function parseHost(text: string): string {
  return text.trim() || refuse('--host takes an address.')
}

export function parseCommandLine(
  args: string[],
  folders: { home: string; current: string },
): CommandLine {
  const flags = readFlags(args)
  const toFolder = (text: string) =>
    text
      ? resolve(
          folders.current,
          text.replace(LEADING_TILDE, () => folders.home),
        )
      : refuse('A folder cannot be empty.')

  return {
    listenHost: flags.host === undefined ? undefined : parseHost(flags.host),
    port: parsePort(flags.port),
    name: flags.name === undefined ? undefined : parseName(flags.name),
    roots: flags.root?.map(toFolder),
    dataFolder: toFolder(flags['data-dir'] ?? join(folders.home, '.farperch')),
    wantsHelp: flags.help,
    wantsPairing: flags.pair,
  }
}
