import { join } from 'node:path'

import { startBuilds } from '../support/testBuilds'

const TOOLS = join(__dirname, '../../node_modules/.bin')

/** Runs a package.json script through the bridge's builds, npm and this repository's own tools. */
async function runScript(body, files) {
  const bridge = await startBuilds({
    files: {
      ...files,
      '.npmrc': 'update-notifier=false',
      'package.json': JSON.stringify({ scripts: { check: `"${TOOLS}"/${body}` } }),
    },
  })
  const [{ command }] = await bridge.phone.call('script.list', { projectPath: bridge.root })

  await bridge.startScript(command)
  const ending = await bridge.untilEnded()
  const places = bridge.lines().flatMap(({ location }) => location ?? [])
  return { ending, places, root: bridge.root }
}

test.each(['false', 'true'])(
  'a real tsc failure opens at its line, with --pretty %s',
  async (pretty) => {
    const { ending, places, root } = await runScript(`tsc --noEmit --pretty ${pretty}`, {
      'tsconfig.json': JSON.stringify({ compilerOptions: { lib: ['es5'], types: [] } }),
      'src/high tide.ts': "export {}\nconst height: number = 'high'\n",
    })

    expect(ending).toMatchObject({ status: 'failed', errors: 1 })
    expect(places[0]).toEqual({ path: join(root, 'src/high tide.ts'), line: 2 })
  },
)

test('a real Jest failure is counted, and opens at its line', async () => {
  const { ending, places, root } = await runScript('jest', {
    'src/tide.test.js': "test('rises', () => {})\ntest('falls', () => expect(1).toBe(2))\n",
  })

  expect(ending).toMatchObject({ status: 'failed', errors: 1, tests: { passed: 1, failed: 1 } })
  expect(places).toEqual([{ path: join(root, 'src/tide.test.js'), line: 2 }])
})
