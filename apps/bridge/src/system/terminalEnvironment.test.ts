import { execFileSync } from 'node:child_process'
import { chmodSync } from 'node:fs'
import { dirname, join } from 'node:path'

import { afterTest } from '../../../../test/support/afterTest'
import { makeTempFolder } from '../../../../test/support/tempFolder'
import { findProgram } from '../realHost'
import { createProcesses } from './processes'

const TERMINAL = { PATH: `${dirname(process.execPath)}:/usr/bin:/bin`, EDITOR: 'ed', TEAM: 'tides' }
const PRINT_ENVIRONMENT = 'JSON.stringify(process.env)'

function useEnvironment(environment) {
  afterTest(jest.replaceProperty(process, 'env', environment).restore)
}

function makeProgram(path) {
  const folder = makeTempFolder({ [path]: '' })
  chmodSync(join(folder, path), 0o755)
  return folder
}

test('a child of `npm run bridge` gets the terminal’s environment', async () => {
  const folder = makeTempFolder({
    'package.json': JSON.stringify({ scripts: { bridge: `node -p "${PRINT_ENVIRONMENT}"` } }),
    '.npmrc': 'save-exact=true\nupdate-notifier=false',
  })
  const terminal = { ...TERMINAL, HOME: folder }
  const printed = execFileSync('npm', ['run', '-s', 'bridge'], { cwd: folder, env: terminal })
  useEnvironment(JSON.parse(String(printed)))

  const node = { command: process.execPath, args: ['-p', PRINT_ENVIRONMENT] }
  const { stdout } = await createProcesses().run(node, [])

  const { PWD, SHLVL, _, ...notFromTheShell } = JSON.parse(String(stdout))
  expect(notFromTheShell).toEqual(terminal)
})

test('a program among Farperch’s own packages is not found', async () => {
  const folder = makeProgram('node_modules/.bin/prettier')
  useEnvironment({
    npm_lifecycle_event: 'bridge',
    PATH: `${folder}/node_modules/.bin:/npm/node-gyp-bin:${folder}/bin`,
  })

  expect(await findProgram('prettier')).toBeUndefined()
})

test('a program can be named from the home folder', async () => {
  const home = makeProgram('bin/agent')

  expect(await findProgram('~/bin/agent', home)).toMatchObject({ command: `${home}/bin/agent` })
})
