import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { join } from 'node:path'

import type { Program } from '@farperch/bridge/src/system/processes'
import { scriptProgram } from '@farperch/bridge/src/system/scriptProgram'

import { codexConfigFor, MOCK_KEY_VARIABLE } from '../../dev/mac/codex/mockAccount'
import { afterTest } from '../support/afterTest'
import { makeTempFolder } from '../support/tempFolder'
import { createNamespace } from './namespace'

/** The copy of Codex that `.ci/run` installs, shut in with a mock model and an empty environment. */
export async function prepareRealCodex(): Promise<Program> {
  const folder = process.env.FARPERCH_CODEX_FOLDER
  if (!folder) {
    throw new Error(
      'Set FARPERCH_CODEX_FOLDER to where the Codex adapter is installed. See .ci/run.',
    )
  }

  const inNamespace = ['netns', 'exec', createNamespace().name]
  const { command, args } = scriptProgram(join(__dirname, '../../dev/mac/codex/mockModel.ts'))
  const model = spawn('ip', [...inNamespace, command, ...args], {
    stdio: ['ignore', 'pipe', 'inherit'],
  })
  afterTest(() => model.kill())

  const home = makeTempFolder({
    'config.toml': codexConfigFor(String(await once(model.stdout, 'data'))),
  })
  const environment = [
    `PATH=${process.env.PATH ?? ''}`,
    `HOME=${home}`,
    `CODEX_HOME=${home}`,
    'NO_BROWSER=1',
    MOCK_KEY_VARIABLE,
  ]
  return {
    command: 'ip',
    args: [
      ...inNamespace,
      'env',
      '-i',
      ...environment,
      join(folder, 'node_modules/.bin/codex-acp'),
    ],
  }
}
