import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { join } from 'node:path'

import { scriptProgram } from '@farperch/bridge/src/system/scriptProgram'

import { afterTest } from '../support/afterTest'
import { makeTempFolder } from '../support/tempFolder'
import { connectWireClient, readIdentity } from '../support/wireClient'
import type { BridgeSetup, Question } from './bridgeMain'

/** With `maxFileBlocks`, a write past that size fails, as it would on a full disk. */
export async function startBridgeProcess(
  programs: BridgeSetup['programs'],
  maxFileBlocks = 'unlimited',
) {
  const root = makeTempFolder({ 'Package.swift': '' })
  const setup: BridgeSetup = {
    programs,
    listenHost: '127.0.0.1',
    port: 0,
    roots: [root],
    dataFolder: makeTempFolder(),
  }
  let child = launch()

  function launch() {
    const { command, args } = scriptProgram(join(__dirname, 'bridgeMain.ts'), JSON.stringify(setup))
    const limited = [
      '-c',
      'ulimit -f "$0" && exec "$@"',
      maxFileBlocks,
      command,
      '--expose-gc',
      ...args,
    ]
    return spawn('/bin/sh', limited, { stdio: ['ignore', 'inherit', 'inherit', 'ipc'] })
  }

  async function ask<Answer>(question: Question): Promise<Answer> {
    child.send(question)
    const [answer] = (await once(child, 'message')) as [Answer]
    return answer
  }

  async function kill(): Promise<void> {
    if (child.kill('SIGKILL')) await once(child, 'exit')
  }

  async function killAndRestart(): Promise<void> {
    await kill()
    child = launch()
    await ask('port')
  }

  afterTest(kill)
  setup.port = await ask<number>('port')
  const invite = () => ask<string>('pairingString')

  return {
    root,
    dataFolder: setup.dataFolder,
    invite,
    connect: async () => connectWireClient(setup.port, readIdentity(await invite())),
    memoryBytes: () => ask<number>('memoryBytes'),
    kill,
    killAndRestart,
  }
}
