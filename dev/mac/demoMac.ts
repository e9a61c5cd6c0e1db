import { join } from 'node:path'

import { BUILT_IN_SLOTS } from '@farperch/bridge/src/agents/slots'
import { startBridge } from '@farperch/bridge/src/startBridge'
import { scriptProgram } from '@farperch/bridge/src/system/scriptProgram'
import type { AgentId } from '@farperch/protocol'

import { createDemoDesktop } from './desktop/demoDesktop'
import { layOutScratchProjects } from './scratchProjects'
import { createStandInHost } from './standInHost'
import { createDemoXcode } from './xcode/demoXcode'

/** Only this Mac has Cursor, so that the other shows an unavailable agent. */
const MAC_WITH_CURSOR = 'Travel MacBook'

export type DemoMac = Awaited<ReturnType<typeof startDemoMac>>

/** Starts the real bridge on loopback, with its own home folder and a stand-in for each tool. */
export async function startDemoMac(homeFolder: string, name: string, port: number) {
  const projectsFolder = join(homeFolder, 'Developer')
  await layOutScratchProjects(projectsFolder)

  const agent = (memory: string, agentId: AgentId) =>
    scriptProgram(
      join(__dirname, 'agent/main.ts'),
      join(homeFolder, memory),
      projectsFolder,
      BUILT_IN_SLOTS[agentId].askFirstModeId ?? '',
    )
  const programs = {
    'claude-agent-acp': agent('.terminal-agent', 'terminalAgent'),
    'codex-acp': agent('.cli-agent', 'cliAgent'),
    copilot: agent('.editor-assistant', 'editorAssistant'),
    ...(name === MAC_WITH_CURSOR && { 'cursor-agent': agent('.ai-editor', 'aiEditor') }),
    ...createDemoXcode(homeFolder),
  }
  const { desktop, controls: desktopControls } = createDemoDesktop(homeFolder)

  const bridge = await startBridge(createStandInHost(homeFolder, programs, desktop), {
    listenHost: '127.0.0.1',
    port,
    name,
    roots: [projectsFolder],
    dataFolder: join(homeFolder, '.farperch'),
    log: (line) => console.log(`${name}: ${line}`),
  })

  /** The actions that the preview can trigger on this Mac, by name. */
  const controls: Record<string, () => unknown> = {
    ...desktopControls,
    'show-code': () => bridge.invite().pairingString,
    'reset-key': () => Promise.all(bridge.phones().map(({ id }) => bridge.revoke(id))),
  }
  return { bridge, controls }
}
