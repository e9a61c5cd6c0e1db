import { randomUUID } from 'node:crypto'

import { createBuildFeature } from '@farperch/bridge/src/builds/buildFeature'
import type { Handlers, Peer } from '@farperch/bridge/src/server/handlers'
import { createProcesses } from '@farperch/bridge/src/system/processes'
import { createRoots } from '@farperch/bridge/src/system/roots'
import { startSleepGuard } from '@farperch/bridge/src/system/sleepGuard'
import { type EventData, type EventName, isBuildActive, type Params } from '@farperch/protocol'

import { afterTest } from './afterTest'
import { type FileTree, makeTempFolder } from './tempFolder'
import { createTestXcode, type ToolScripts } from './testXcode'
import { until } from './until'
import type { WireClient } from './wireClient'

type Phone = Pick<WireClient, 'call' | 'events'>

/** Starts runs in one project, and reads what the phone is sent about them. */
export function runsOn(phone: Phone, projectPath: string) {
  async function start(changes: Partial<Params<'build.start'>> = {}): Promise<string> {
    const runId = changes.runId ?? randomUUID()
    const usual = { runId, projectPath, scheme: 'Tides', simulatorId: 'PHONE' }
    await phone.call('build.start', { ...usual, action: 'build', ...changes })
    return runId
  }

  async function startScript(command: string): Promise<string> {
    const runId = randomUUID()
    await phone.call('script.start', { runId, projectPath, command })
    return runId
  }

  const untilEnded = () =>
    until(() => phone.events('build.status').find((progress) => !isBuildActive(progress)))

  return {
    start,
    startScript,
    lines: () => phone.events('build.log').flatMap((event) => event.lines),
    untilEnded,
    /** Runs a build to its end, and returns the final status. */
    build: (changes?: Partial<Params<'build.start'>>) => start(changes).then(untilEnded),
  }
}

function callWithoutSocket(handlers: Handlers): Phone {
  const received: Partial<Record<EventName, unknown[]>> = {}
  const events = <Name extends EventName>(name: Name) =>
    (received[name] ??= []) as EventData<Name>[]
  const connection = new AbortController()
  afterTest(() => connection.abort())

  const peer: Peer = {
    phoneId: 'phone',
    signal: connection.signal,
    emit: (name, data) => Promise.resolve(void events(name).push(data)),
  }
  return { events, call: async (name, params) => handlers[name](params, peer) }
}

/** Starts only the bridge's build feature, which is far quicker than starting all of it. */
export async function startBuilds({ files, ...scripts }: ToolScripts & { files?: FileTree } = {}) {
  const { programs, toolCalls } = createTestXcode(scripts)
  const root = makeTempFolder(files ?? { 'Package.swift': '' })
  const dataFolder = makeTempFolder()
  const processes = createProcesses()
  const feature = await createBuildFeature({
    host: { findProgram: (name) => Promise.resolve(programs[name]) },
    roots: createRoots([root]),
    processes,
    sleepGuard: startSleepGuard(processes),
    dataFolder,
  })
  afterTest(async () => {
    feature.close()
    await processes.endAll()
  })

  const phone = callWithoutSocket(feature.handlers as Handlers)
  return { ...runsOn(phone, root), phone, feature, root, dataFolder, programs, toolCalls }
}
