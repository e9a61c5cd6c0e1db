import type { Mac } from '../db/macTable'
import { createActivityStore } from '../stores/activityStore'
import { openBuilds } from './builds/openBuilds'
import { openChanges } from './changes/openChanges'
import { openWithCleanUps } from './cleanUps'
import { type ConnectionDependencies, openConnection } from './connection/openConnection'
import type { MacContext } from './contexts'
import { openComposer } from './drafts/openComposer'
import { openFiles } from './files/openFiles'
import { openHistory } from './history/openHistory'
import { openMirror } from './mirror/openMirror'
import { openProjects } from './projects/openProjects'
import { openSessions } from './sessions/openSessions'
import { openTurns } from './turns/openTurns'
import { openViewer } from './viewer/openViewer'

export type OpenMac = Awaited<ReturnType<typeof openMac>>

async function openFeatures(mac: Mac, dependencies: ConnectionDependencies) {
  const link = openConnection(mac, dependencies)
  const context: MacContext = { ...dependencies, ...link, macId: mac.id }
  const activityStore = createActivityStore()

  const projects = await openProjects(context)
  const sessions = await openSessions({ ...context, ...projects })
  const composer = await openComposer({ ...context, ...projects, ...sessions })
  const turns = await openTurns({ ...context, ...sessions, ...composer, activityStore })
  const history = openHistory({ ...context, ...sessions, ...composer, ...turns })
  const files = await openFiles({ ...context, activityStore })
  const viewer = openViewer(context)
  const changes = openChanges({ ...context, activityStore })
  const builds = await openBuilds(context)
  const mirror = openMirror(context)

  link.connection.tryNow()
  return {
    macId: mac.id,
    activityStore,
    ...link,
    ...projects,
    ...sessions,
    ...composer,
    ...turns,
    ...history,
    ...files,
    ...viewer,
    ...changes,
    ...builds,
    ...mirror,
  }
}

/** Builds one Mac's connection, services and stores. Nothing in them is shared with another Mac. */
export function openMac(mac: Mac, dependencies: ConnectionDependencies) {
  return openWithCleanUps((onClose) => openFeatures(mac, { ...dependencies, onClose }))
}
