import { join } from 'node:path'

import type { Host } from '@farperch/bridge/src/host'
import { type BridgeOptions, startBridge } from '@farperch/bridge/src/startBridge'
import type { Program } from '@farperch/bridge/src/system/processes'

import { createDemoDesktop } from '../../dev/mac/desktop/demoDesktop'
import { createStandInHost } from '../../dev/mac/standInHost'
import { afterTest } from './afterTest'
import { type FileTree, makeTempFolder } from './tempFolder'
import { connectWireClient, readIdentity } from './wireClient'

interface Setup extends Partial<BridgeOptions> {
  /** Written into the root. */
  files?: FileTree
  /** The only programs that the bridge can find, besides git. Mutations take effect at once. */
  programs?: Record<string, Program | undefined>
  host?: Partial<Host>
}

/** The real bridge, in this process, on loopback and on temporary folders. */
export async function startTestBridge({
  files,
  programs = {},
  host: hostChanges,
  ...changes
}: Setup = {}) {
  const home = makeTempFolder()
  const root = makeTempFolder(files)
  const logged: string[] = []
  const host = { ...createStandInHost(home, programs, createDemoDesktop().desktop), ...hostChanges }
  const options: BridgeOptions = {
    listenHost: '127.0.0.1',
    port: 0,
    name: 'Studio Mac',
    roots: [root],
    dataFolder: join(home, 'data'),
    log: (line) => logged.push(line),
    ...changes,
  }

  let bridge = await startBridge(host, options)
  afterTest(() => bridge.close())

  async function restart(): Promise<void> {
    await bridge.close()
    bridge = await startBridge(host, { ...options, port: bridge.port })
  }

  /** Pairs a new phone, or connects again as a known one. */
  function connect(identity = readIdentity(bridge.invite().pairingString)) {
    return connectWireClient(bridge.port, identity)
  }

  return {
    get bridge() {
      return bridge
    },
    root,
    dataFolder: options.dataFolder,
    logged,
    restart,
    connect,
  }
}
