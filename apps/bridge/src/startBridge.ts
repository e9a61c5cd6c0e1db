import { createAgentFeature } from './agents/agentFeature'
import { createBuildFeature } from './builds/buildFeature'
import { createChangeFeature } from './changes/changeFeature'
import { createRepositories } from './changes/repository'
import { openSnapshots } from './changes/snapshots/snapshots'
import { readConfig } from './config'
import { createDiscoveryFeature } from './discovery/discoveryFeature'
import { createFileFeature } from './files/fileFeature'
import { createGitFeature } from './git/gitFeature'
import type { Host } from './host'
import { createMirrorFeature } from './mirror/mirrorFeature'
import { createAdmission } from './pairing/admission'
import { openIdentity } from './pairing/identity'
import { createInvitations } from './pairing/invitations'
import { findDefaultRoots } from './projects/defaultRoots'
import { createProjectFeature } from './projects/projectFeature'
import type { Handlers } from './server/handlers'
import { listen } from './server/listen'
import { createServer } from './server/server'
import { lockFolder } from './storage/lockFolder'
import { makeOwnerOnlyFolder } from './storage/ownerOnly'
import { readMacName } from './system/macName'
import { createProcesses } from './system/processes'
import { openRoots } from './system/roots'
import { startSleepGuard } from './system/sleepGuard'

export interface BridgeOptions {
  /** The address to listen on. Without it, the bridge listens on every interface. */
  listenHost?: string
  port: number
  name?: string
  /** The folders that a phone may see. The default is the usual code folders in the home folder. */
  roots?: string[]
  dataFolder: string
  log: (line: string) => void
}

export type Bridge = Awaited<ReturnType<typeof startBridge>>

export async function startBridge(host: Host, options: BridgeOptions) {
  const { listenHost, dataFolder, log } = options

  // Command-line errors are found here, before anything is written.
  const roots = await openRoots(options.roots ?? (await findDefaultRoots(host.homeFolder)))
  const config = await readConfig(dataFolder)
  const listener = await listen(options.port, listenHost)

  makeOwnerOnlyFolder(dataFolder)
  const lock = await lockFolder(dataFolder)
  const identity = await openIdentity(dataFolder)
  const processes = createProcesses()
  const name = options.name ?? (await readMacName(processes, await host.findProgram('scutil')))
  const mac = { bridgeId: identity.bridgeId, name, port: listener.port }

  const sleepGuard = startSleepGuard(processes, await host.findProgram('caffeinate'))
  const repositories = createRepositories({ host, processes, roots })
  const snapshots = await openSnapshots(repositories, dataFolder)
  const agents = await createAgentFeature({
    host,
    config,
    dataFolder,
    roots,
    processes,
    sleepGuard,
    log,
    watchTurn: snapshots.watchTurn,
    onForgetSession: snapshots.forgetSession,
  })
  const projects = createProjectFeature({ homeFolder: host.homeFolder, roots, processes })
  const files = createFileFeature({ roots })
  const changes = createChangeFeature({
    roots,
    repositories,
    snapshots,
    isTurnWorkingIn: agents.isWorkingIn,
  })
  const builds = await createBuildFeature({ host, roots, processes, sleepGuard, dataFolder })
  const git = await createGitFeature({
    repositories,
    processes,
    roots,
    dataFolder,
    isTurnWorkingIn: agents.isWorkingIn,
    isRunActiveIn: builds.isRunActiveIn,
  })
  const mirror = createMirrorFeature({ desktop: host.createDesktop(processes) })
  const discovery = createDiscoveryFeature({ network: host.network, log }, { ...mac, listenHost })
  const features = [discovery, agents, projects, files, changes, git, builds, mirror]

  const handlers: Handlers = {
    ping: () => ({}),
    'bridge.unpair': (_params, { phoneId }) => unpair(phoneId),
    ...discovery.handlers,
    ...agents.handlers,
    ...projects.handlers,
    ...files.handlers,
    ...changes.handlers,
    ...git.handlers,
    ...builds.handlers,
    ...mirror.handlers,
  }
  const invitations = createInvitations()
  const server = createServer({
    admit: createAdmission({ macName: name, identity, invitations, log }),
    handlers,
  })
  listener.accept((socket) => void server.serve(socket))

  /** The keys are removed first, so that the phone cannot start new work after the stop. */
  async function revoke(phoneId: string): Promise<void> {
    try {
      await identity.removePhone(phoneId)
    } finally {
      // A phone that is unpairing gets its answer before its connection closes.
      setImmediate(server.disconnectUntrusted)
      builds.stopRunsOf(phoneId)
      agents.stopPhone(phoneId)
    }
  }

  async function unpair(phoneId: string) {
    await agents.forgetPhone(phoneId).finally(() => revoke(phoneId))
    return {}
  }

  async function report({ mayPrompt = false } = {}): Promise<string[]> {
    const reports = await Promise.all(
      features.map(async (feature) => (await feature.report?.({ mayPrompt })) ?? []),
    )
    return reports.flat()
  }

  async function close(): Promise<void> {
    await listener.close()
    await Promise.all(features.map(async (feature) => feature.close?.()))
    await processes.endAll()
    await identity.whenSaved()
    await lock.release()
  }

  return {
    ...mac,
    lanHost: discovery.lanHost,
    invite: () => invitations.create({ ...mac, host: discovery.lanHost() }),
    invitation: invitations.current,
    phones: identity.phones,
    isConnected: server.isConnected,
    revoke,
    report,
    close,
  }
}
