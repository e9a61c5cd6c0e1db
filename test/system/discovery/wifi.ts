import { fork } from 'node:child_process'
import { once } from 'node:events'
import { symlinkSync } from 'node:fs'
import { join } from 'node:path'

import which from 'which'

import { afterTest } from '../../support/afterTest'
import { startNpmScript } from '../../support/npmScript'
import { makeTempFolder } from '../../support/tempFolder'
import { until } from '../../support/until'
import { createNamespace, type Namespace } from '../namespace'
import type { PhoneReport, PhoneRequest } from './phoneProcess'

export const MAC_HOST = '198.51.100.20'
const PHONE_HOST = '198.51.100.2'
const PAIRING_STRING = /^(\{.*\})$/m

/** A PATH on which the bridge can start, and can find no agent. */
function makeBarePath(): string {
  const folder = makeTempFolder()
  for (const name of ['node', 'npm', 'sh']) symlinkSync(which.sync(name), join(folder, name))
  return folder
}

function createMac(namespace: Namespace) {
  const under = [
    ...namespace.under,
    'env',
    '-i',
    `PATH=${makeBarePath()}`,
    `HOME=${makeTempFolder()}`,
    'npm_config_update_notifier=false',
  ]

  /** Resolves once it has printed its code. Each start has the same home folder, and so the same id. */
  async function startBridge(...args: string[]) {
    const bridge = startNpmScript('bridge', ['--pair', '--name', 'Studio Mac', ...args], { under })
    afterTest(bridge.interrupt)
    return { ...bridge, code: await bridge.printed(PAIRING_STRING) }
  }

  function moveTo(host: string): void {
    namespace.ip('address', 'flush', 'dev', 'en0')
    namespace.ip('address', 'add', `${host}/24`, 'dev', 'en0')
  }

  /** One that leads nowhere. */
  function addInterface(name: string, host: string): void {
    namespace.ip('link', 'add', name, 'up', 'type', 'veth', 'peer', `${name}-end`)
    namespace.ip('link', 'set', `${name}-end`, 'up')
    namespace.ip('address', 'add', `${host}/32`, 'dev', name)
  }

  return { startBridge, moveTo, addInterface }
}

async function startPhone({ under: [execPath, ...words] }: Namespace) {
  const execArgv = [...words, process.execPath, '--import', 'tsx']
  const child = fork(join(__dirname, 'phoneProcess.ts'), { execPath, execArgv })
  afterTest(() => child.kill())

  async function send(request: PhoneRequest): Promise<PhoneReport> {
    child.send(request)
    const [report] = (await once(child, 'message')) as [PhoneReport]
    return report
  }

  function waitFor(isWanted: (report: PhoneReport) => boolean): Promise<PhoneReport> {
    return until(async () => {
      const report = await send({ ask: 'report' })
      return isWanted(report) ? report : undefined
    })
  }

  const untilStatus = (wanted: string) => waitFor(({ status }) => status === wanted)

  await send({ ask: 'report' })
  return {
    openDiscovery: () => send({ ask: 'look' }),
    closeDiscovery: () => send({ ask: 'stopLooking' }),
    /** Resolves when the mDNS library alone has found a bridge. */
    browseWithoutApp: () => send({ ask: 'browseWithoutApp' }),
    comeToForeground: () => send({ ask: 'comeToForeground' }),
    pair: (code: string) => send({ ask: 'pair', code }).then(() => untilStatus('connected')),
    untilListed: (count: number) => waitFor(({ nearby }) => nearby.length === count),
    untilShown: (row: string) => waitFor(({ nearby }) => nearby.includes(row)),
    untilStatus,
    untilSaved: (address: string) => waitFor(({ savedAddress }) => savedAddress === address),
  }
}

/** A Mac and a phone, each in a network namespace of its own, with one link between them. */
export async function createWifi() {
  const [macSide, phoneSide] = [createNamespace(), createNamespace()]

  macSide.ip('link', 'add', 'en0', 'type', 'veth', 'peer', 'en0', 'netns', phoneSide.name)
  macSide.ip('address', 'add', `${MAC_HOST}/24`, 'dev', 'en0')
  phoneSide.ip('address', 'add', `${PHONE_HOST}/24`, 'dev', 'en0')
  for (const side of [macSide, phoneSide]) side.ip('link', 'set', 'en0', 'up')
  phoneSide.ip('route', 'add', 'default', 'dev', 'en0')

  return { mac: createMac(macSide), phone: await startPhone(phoneSide) }
}
