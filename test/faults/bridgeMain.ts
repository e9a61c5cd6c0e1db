// The real bridge with stand-in tools, in a process that a test can kill. See bridgeProcess.ts.
import { type BridgeOptions, startBridge } from '@farperch/bridge/src/startBridge'
import type { Program } from '@farperch/bridge/src/system/processes'

import { createDemoDesktop } from '../../dev/mac/desktop/demoDesktop'
import { createStandInHost } from '../../dev/mac/standInHost'

export interface BridgeSetup extends Omit<BridgeOptions, 'log'> {
  programs: Record<string, Program>
}

export type Question = 'port' | 'pairingString' | 'memoryBytes'

function measureMemory(): number {
  // V8 frees array buffers on another thread, and a second collection waits for that.
  gc?.()
  gc?.()
  const { heapUsed, arrayBuffers } = process.memoryUsage()
  return heapUsed + arrayBuffers
}

async function main(): Promise<void> {
  const { programs, ...options } = JSON.parse(process.argv[2] ?? '') as BridgeSetup
  const host = createStandInHost(options.dataFolder, programs, createDemoDesktop().desktop)
  const bridge = await startBridge(host, { ...options, log: () => undefined })

  const answers: Record<Question, () => unknown> = {
    port: () => bridge.port,
    pairingString: () => bridge.invite().pairingString,
    memoryBytes: measureMemory,
  }
  process.on('message', (question: Question) => process.send?.(answers[question]()))
}

// A full disk fails the write and sends no signal, so the size limit must not either.
process.on('SIGXFSZ', () => undefined)
void main()
