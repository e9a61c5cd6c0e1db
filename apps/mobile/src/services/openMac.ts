import type { Mac } from '../db/macTable'
import type { Database } from '../device/database'
import type { Device } from '../device/device'
import { createBuilds } from './builds/createBuilds'
import { createChangeService } from './changes/changeService'
import { createReviewService } from './changes/reviewService'
import { createChat } from './chat/createChat'
import { openWithCleanups } from './common/cleanups'
import type { RunInBackground } from './common/toasts'
import { createComposer } from './composer/createComposer'
import { createQueries } from './connection/queries'
import { createCommitService } from './git/commitService'
import { createGitService } from './git/gitService'
import { createHistory } from './history/createHistory'
import { createMacConnection } from './macs/macConnection'
import type { MacDiscovery } from './macs/macDiscovery'
import type { MacRecords } from './macs/macRecords'
import { createMirror } from './mirror/createMirror'
import { createFileService } from './projects/fileService'
import { createFileTree } from './projects/fileTree'
import { createProjectService } from './projects/projectService'
import { createAgentService } from './sessions/agentService'
import { keepAgentCurrent } from './sessions/keepAgentCurrent'
import { createSessionService } from './sessions/sessionService'
import type { Settings } from './settings/settingsService'

interface Dependencies {
  device: Device
  database: Database
  settings: Settings
  macRecords: MacRecords
  macDiscovery: MacDiscovery
  createId: () => string
  runInBackground: RunInBackground
}

export type OpenMac = Awaited<ReturnType<typeof openMac>>

/** Builds one Mac's connection and features. Nothing in them is shared with another Mac. */
export function openMac(mac: Mac, dependencies: Dependencies) {
  const { device, database, settings, macRecords, macDiscovery, createId, runInBackground } =
    dependencies
  const { store: settingsStore, playHaptic } = settings
  const macId = mac.id

  return openWithCleanups(async (onClose) => {
    const { connection, connectionStore, outbox } = createMacConnection(mac, {
      device,
      database,
      settingsStore,
      macRecords,
      macDiscovery,
      runInBackground,
      onClose,
    })
    const queries = createQueries({ connection, lifecycle: device.lifecycle, onClose })

    const projects = await createProjectService({ database, macId, connection, queries, onClose })
    const files = createFileService({ connection, queries })
    const fileTree = await createFileTree({ database, macId, runInBackground, onClose })

    const agents = await createAgentService({ database, macId, connection, settingsStore })
    const sessions = await createSessionService({ database, macId, agents, projects, createId })
    keepAgentCurrent({
      device,
      connection,
      settingsStore,
      agents,
      sessions,
      runInBackground,
      onClose,
    })
    const composer = await createComposer({
      device,
      database,
      macId,
      connection,
      projects,
      sessions,
      createId,
      playHaptic,
      runInBackground,
      onClose,
    })

    const git = createGitService({ connection, queries, projects })
    const commits = await createCommitService({
      database,
      macId,
      connection,
      queries,
      playHaptic,
      runInBackground,
      onClose,
    })

    const builds = await createBuilds({
      database,
      macId,
      connection,
      outbox,
      queries,
      projectStore: projects.store,
      createId,
      playHaptic,
      runInBackground,
      onClose,
    })

    const changes = createChangeService({
      connection,
      queries,
      markRunsOutdated: builds.markOutdated,
    })

    const mirror = createMirror({
      connection,
      lifecycle: device.lifecycle,
      quality: settingsStore.getState().screenQuality,
      playHaptic,
      runInBackground,
      onClose,
    })

    const chat = await createChat({
      device,
      database,
      macId,
      connection,
      outbox,
      queries,
      markRunsOutdated: builds.markOutdated,
      agents,
      sessions,
      composer,
      createId,
      playHaptic,
      runInBackground,
      onClose,
    })

    const review = await createReviewService({
      database,
      macId,
      sessions,
      sendPrompt: chat.turns.send,
      createId,
    })

    const history = createHistory({
      device,
      database,
      macId,
      connection,
      outbox,
      sessions,
      composer,
      chat,
      createId,
      runInBackground,
    })

    connection.tryNow()
    return {
      macId,
      connection,
      connectionStore,
      outbox,
      queries,
      projects,
      files,
      fileTree,
      agents,
      sessions,
      composer,
      changes,
      git,
      commits,
      builds,
      mirror,
      chat,
      review,
      history,
    }
  })
}
