import type { Program } from '@farperch/bridge/src/system/processes'
import { AGENT_IDS, type AgentId, type PairingCode } from '@farperch/protocol'

import { afterTest } from './afterTest'
import { startNpmScript } from './npmScript'
import { makeTempFolder } from './tempFolder'

const NO_AGENT = { command: '/no/such/agent' }

/** Runs `npm run bridge` on loopback. Every slot is filled, so that it finds none of this machine's agents. */
export async function startBridgeCommand(given: Partial<Record<AgentId, Program>>) {
  const agents = Object.fromEntries(AGENT_IDS.map((id) => [id, given[id] ?? NO_AGENT]))
  const dataFolder = makeTempFolder({ 'config.json': JSON.stringify({ agents }) })
  return startOnFolders(dataFolder, makeTempFolder())
}

/** Starts the bridge on existing folders, whose `config.json` must fill every slot. */
export async function startOnFolders(dataFolder: string, root: string) {
  const command = startNpmScript('bridge', [
    '--host',
    '127.0.0.1',
    '--port',
    '0',
    '--root',
    root,
    '--data-dir',
    dataFolder,
  ])
  afterTest(command.interrupt)

  const pairingString = await command.printed(/^(\{"v":.*\})$/m)
  return {
    ...command,
    dataFolder,
    root,
    pairingString,
    port: (JSON.parse(pairingString) as PairingCode).port,
  }
}
