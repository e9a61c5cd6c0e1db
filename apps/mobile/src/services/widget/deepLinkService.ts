import { FarperchError } from '@farperch/protocol'

import { type ConnectionState, isDialling } from '../../stores/connectionStore'
import type { DeepLinkStore } from '../../stores/deepLinkStore'
import type { MacStore } from '../../stores/macStore'
import type { Project } from '../../stores/projectStore'
import { isXcodeRun } from '../builds/runStates'
import type { Toasts } from '../common/toasts'
import { describeConnection } from '../connection/describeConnection'
import type { ActiveMac } from '../macs/activeMac'
import type { OpenMac } from '../openMac'
import { readLink, type WidgetUrls } from './deepLinks'

/** This is longer than any dial, so it is exceeded only if the app was suspended meanwhile. */
const MAX_WAIT_MS = 120_000

interface Dependencies {
  activeMac: ActiveMac
  macStore: MacStore
  deepLinkStore: DeepLinkStore
  toasts: Toasts
  widgetUrls: WidgetUrls
}

type MacConnection = Pick<OpenMac, 'connection' | 'connectionStore'>

function tryOnce({ connection, connectionStore }: MacConnection): Promise<ConnectionState> {
  return new Promise((resolve) => {
    const stopWatching = connectionStore.subscribe((state) => {
      if (isDialling(state)) return

      stopWatching()
      resolve(state)
    })
    // A dial that is under way starts over, because its time may have run out in the background.
    connection.tryNow()
  })
}

/** Tries to connect now, even if auto-reconnect is off, and returns the resulting state. */
async function reachMac(mac: MacConnection): Promise<ConnectionState> {
  const seemedConnected = mac.connection.isConnected()
  const state = await tryOnce(mac)

  // A socket often dies while the app is suspended, and the first try only finds that out.
  return seemedConnected && state.status === 'offline' ? tryOnce(mac) : state
}

/** The project of the build that the widget shows or, with none, the one last used. */
function findLastProject(mac: OpenMac): Project {
  const { projects } = mac.projects.store.getState()
  const lastRun = mac.builds.store.getState().runs.find(isXcodeRun)
  const project = projects.find(({ path }) => path === lastRun?.request.projectPath) ?? projects[0]
  if (!project) throw new FarperchError('not_found', 'There is no project to build yet.')

  return project
}

function notBuiltError(project: Project, reason: string): FarperchError {
  return new FarperchError('offline', `${reason}, so ${project.name} wasn’t built.`)
}

export function createDeepLinkService(dependencies: Dependencies) {
  const { activeMac, macStore, deepLinkStore, toasts, widgetUrls } = dependencies

  function requireMac(): OpenMac {
    const { open } = activeMac.store.getState()
    if (!open) throw new FarperchError('not_found', 'Pair a Mac first.')

    return open
  }

  async function waitForConnection(mac: OpenMac, project: Project): Promise<void> {
    const macName = macStore.getState().macs.find(({ id }) => id === mac.macId)?.name ?? 'Your Mac'
    const deadline = Date.now() + MAX_WAIT_MS
    toasts.show(`${project.name} builds as soon as ${macName} answers.`)

    const { offlineReason } = describeConnection(await reachMac(mac), macName)
    if (offlineReason) throw notBuiltError(project, offlineReason)
    if (Date.now() > deadline) throw notBuiltError(project, `You left before ${macName} answered`)

    // A build may have ended in the background. Its result arrives before this ping's answer.
    await mac.connection.call('ping', {})
  }

  async function build(project: Project): Promise<void> {
    const mac = requireMac()
    deepLinkStore.setState({ destination: { screen: 'Project', path: project.path } })
    await waitForConnection(mac, project)

    const runId = await mac.builds.startRemembered(project.path, 'build')
    toasts.dismiss()
    deepLinkStore.setState({ destination: { screen: 'BuildLog', runId } })
  }

  async function follow(url: string): Promise<void> {
    const link = readLink(url)
    if (!link) throw new FarperchError('not_found', 'Farperch doesn’t know that link.')

    const mac = requireMac()
    dismissConfirmation()
    if (link === 'chat') return deepLinkStore.setState({ destination: { screen: 'Chat' } })
    if (url === widgetUrls.buildUrl) return build(findLastProject(mac))

    deepLinkStore.setState({ projectToConfirm: findLastProject(mac) })
  }

  function dismissConfirmation(): void {
    deepLinkStore.setState({ projectToConfirm: undefined })
  }

  function confirmBuild(project: Project): void {
    dismissConfirmation()
    build(project).catch(toasts.showFailure)
  }

  return {
    follow: (url: string) => void follow(url).catch(toasts.showFailure),
    clearDestination: () => deepLinkStore.setState({ destination: undefined }),
    confirmBuild,
    dismissConfirmation,
  }
}
