import { finished } from 'node:stream/promises'
import { stripVTControlCharacters } from 'node:util'

import { FarperchError, takeEnd } from '@farperch/protocol'

import type { Processes, Program } from '../system/processes'

/** Transfers print progress, so only a stuck command or a quiet hook is silent this long. */
export const MAX_SILENCE_MS = 120_000
/** Time for git to remove its lock files. */
const EXIT_GRACE_MS = 2000
/** A daemon that a hook started can hold the pipes open after git has exited. */
const PIPE_GRACE_MS = 1000
const MAX_OUTPUT_LENGTH = 8000

const OVERWRITTEN_PROGRESS = /^.*\r(?!\n)/gm
const HINT = /^hint:.*\n?/gm

const STALLED =
  'Git was silent for two minutes, so it was stopped. It may have been waiting for a password on the Mac.'

const ENVIRONMENT = {
  // The Mac is unattended, so password prompts and editors are disabled.
  GIT_TERMINAL_PROMPT: '0',
  GIT_ASKPASS: '',
  SSH_ASKPASS_REQUIRE: 'never',
  GCM_INTERACTIVE: 'never',
  GPG_TTY: undefined,
  GIT_EDITOR: ':',
  // Failures are matched by their English text. `LC_ALL=C` would also change hooks' encoding.
  LANGUAGE: 'en',
  // The shell that started the bridge may have pointed these at another repository.
  GIT_DIR: undefined,
  GIT_WORK_TREE: undefined,
  GIT_CONFIG: undefined,
}

/** The first pattern that git's output matches explains the failure. */
export type Explanations = [pattern: RegExp, sentence: string][]

const COMMON_EXPLANATIONS: Explanations = [
  [/\.lock': File exists/, 'Another git command is working in this repository. Try again.'],
]

interface Options {
  input?: string | Buffer
  /** Used instead of the repository's own index. */
  indexFile?: string
  explanations?: Explanations
  /** The message for a failure that matches no explanation. */
  failure?: string
}

export type UserGit = (args: string[], options?: Options) => Promise<Buffer>

/** A `rejected` error's message is one sentence, then a blank line and what git printed. */
function rejection(sentence: string, output: string): FarperchError {
  const shown = stripVTControlCharacters(output).replace(OVERWRITTEN_PROGRESS, '').trim()
  return new FarperchError('rejected', `${sentence}\n\n${shown}`.trim())
}

function explain(output: string, { explanations = [], failure }: Options): FarperchError {
  const known = [...COMMON_EXPLANATIONS, ...explanations].find(([pattern]) => pattern.test(output))

  // Git's hints suggest commands to type, which only repeat the explanation.
  return known
    ? rejection(known[1], output.replace(HINT, ''))
    : rejection(failure ?? 'Git stopped on the Mac.', output)
}

/**
 * Runs git with the user's identity, hooks, filters, signing and credentials. It is only for
 * changes that the user asked for. Read-only commands go through `safeGit`.
 */
export function createUserGit(processes: Processes, program: Program, folder: string): UserGit {
  return async function run(args, options = {}) {
    const env = { ...ENVIRONMENT, GIT_INDEX_FILE: options.indexFile }
    const child = processes.start(program, ['-C', folder, ...args], { env })
    const stdout: Buffer[] = []
    const errorText = new TextDecoder()
    const outputText = new TextDecoder()
    const state = { output: '', hasStalled: false }

    const silence = setTimeout(() => {
      state.hasStalled = true
      void child.end(EXIT_GRACE_MS)
    }, MAX_SILENCE_MS)

    function record(text: string): void {
      state.output = takeEnd(state.output + text, MAX_OUTPUT_LENGTH)
      silence.refresh()
    }

    child.stderr.on('data', (piece: Buffer) => record(errorText.decode(piece, { stream: true })))
    child.stdout.on('data', (piece: Buffer) => {
      stdout.push(piece)
      record(outputText.decode(piece, { stream: true }))
    })
    child.stdin.end(options.input)

    const exitCode = await child.exited
    const pipes = [child.stdout, child.stderr]
    const signal = AbortSignal.timeout(PIPE_GRACE_MS)
    await Promise.allSettled(pipes.map((pipe) => finished(pipe, { signal })))
    for (const pipe of pipes) pipe.destroy()
    clearTimeout(silence)
    if (exitCode === 0) return Buffer.concat(stdout)

    throw state.hasStalled ? rejection(STALLED, state.output) : explain(state.output, options)
  }
}
