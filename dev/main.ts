import { join } from 'node:path'
import { createInterface } from 'node:readline'

import { closeOnSignals } from '@farperch/bridge/src/system/closeOnSignals'
import { toFarperchError } from '@farperch/protocol'

import { type DemoMacs, startDemoMacs } from './mac/demoMacs'
import { startPreview } from './preview/startPreview'

const DEMO_FOLDER = process.env.FARPERCH_DEMO_FOLDER ?? join(__dirname, '../.demo')

function printProgress(fraction: number): void {
  if (process.stdout.isTTY) process.stdout.write(`\r${Math.round(fraction * 100)}%\r`)
}

function printPairingString(macs: DemoMacs): void {
  const invitation = macs.list()[0]?.bridge.invite()
  console.log(
    `\nFor the app on a simulator, paste this within two minutes (code ${invitation?.confirmationCode}):`,
  )
  console.log(invitation?.pairingString)
  console.log('\nPress Enter for a new one, or Ctrl-C to stop.')
}

async function main(): Promise<void> {
  const macs = await startDemoMacs(DEMO_FOLDER)
  closeOnSignals(macs.close)

  const preview = await startPreview(macs, printProgress)
  console.log(`Building the app for ${preview.address}. The first time takes a minute.`)
  await preview.build()
  console.log(`The preview is ready at ${preview.address}`)

  printPairingString(macs)
  if (process.stdin.isTTY) {
    createInterface({ input: process.stdin }).on('line', () => printPairingString(macs))
  }
}

main().catch((error: unknown) => {
  console.error(toFarperchError(error).message)
  process.exit(1)
})
