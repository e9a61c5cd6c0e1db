import { join } from 'node:path'

import { startBridge } from '@farperch/bridge/src/startBridge'
import { scriptProgram } from '@farperch/bridge/src/system/scriptProgram'

import { createDemoDesktop } from './desktop/demoDesktop'
import { layOutScratchProjects } from './scratchProjects'
import { createStandInHost } from './standInHost'
import { createDemoXcode } from './xcode/demoXcode'

export type DemoMac = Awaited<ReturnType<typeof startDemoMac>>

/** The real bridge on loopback, with a home folder of its own and a stand-in for each tool. */
export async function startDemoMac(homeFolder: string, name: string, port: number) {
  const projectsFolder = join(homeFolder, 'Developer')
  await layOutScratchProjects(projectsFolder)

  const agent = (memory: string) =>
    scriptProgram(join(__dirname, 'agent/main.ts'), join(homeFolder, memory), projectsFolder)
  // Cursor is left out, to show an agent that is unavailable.
  const programs = {
    'claude-agent-acp': agent('.terminal-agent'),
    'codex-acp': agent('.cli-agent'),
    copilot: agent('.editor-assistant'),
    ...createDemoXcode(homeFolder),
  }
  const { desktop, controls: desktopControls } = createDemoDesktop()

  const bridge = await startBridge(createStandInHost(homeFolder, programs, desktop), {
    listenHost: '127.0.0.1',
    port,
    name,
    roots: [projectsFolder],
    dataFolder: join(homeFolder, '.farperch'),
    say: (line) => console.log(`${name}: ${line}`),
  })

  /** What the preview can ask of this Mac, by name. */
  const controls: Record<string, () => unknown> = {
    ...desktopControls,
    'show-code': () => bridge.invite().pairingString,
    'reset-key': () => Promise.all(bridge.phones().map(({ id }) => bridge.revoke(id))),
  }
  return { bridge, controls }
}
