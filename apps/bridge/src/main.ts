import { toFarperchError } from '@farperch/protocol'

import { HELP, parseCommandLine } from './commandLine'
import { realHost } from './realHost'
import { startBridge } from './startBridge'
import { closeOnSignals } from './system/closeOnSignals'
import { runTerminal } from './terminal/runTerminal'

async function main(): Promise<void> {
  // npm runs scripts from the repository's root, and keeps the user's own folder in INIT_CWD.
  const folders = { home: realHost.homeFolder, current: process.env.INIT_CWD ?? process.cwd() }
  const { wantsHelp, wantsPairing, ...options } = parseCommandLine(process.argv.slice(2), folders)
  if (wantsHelp) return console.log(HELP)

  const bridge = await startBridge(realHost, { ...options, log: console.log })
  closeOnSignals(bridge.close)
  await runTerminal({
    bridge,
    wantsPairing,
    log: console.log,
    keyboard: process.stdin.isTTY ? process.stdin : undefined,
  })
}

main().catch((error: unknown) => {
  console.error(toFarperchError(error).message)
  process.exit(1)
})
