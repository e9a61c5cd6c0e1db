import { isBuildActive } from '@farperch/protocol'

import { createBuildChoiceTable } from '../../db/buildChoiceTable'
import { createBuildRunTable } from '../../db/buildRunTable'
import { createCommandTable } from '../../db/commandTable'
import type { Database } from '../../device/database'
import type { PlayHaptic } from '../../device/haptics'
import { createBuildStore, createLiveLogStore } from '../../stores/buildStore'
import type { ProjectStore } from '../../stores/projectStore'
import type { OnClose } from '../common/cleanups'
import type { RunInBackground } from '../common/toasts'
import type { Connection } from '../connection/connection'
import type { Outbox } from '../connection/outbox'
import type { Queries } from '../connection/queries'
import { createBuildService } from './buildService'
import { createChoiceService } from './choiceService'
import { createLiveRun } from './liveRun'
import { createRunFollower } from './runFollower'
import { createScriptService } from './scriptService'

interface Dependencies {
  database: Database
  macId: string
  connection: Connection
  outbox: Outbox
  queries: Queries
  projectStore: ProjectStore
  createId: () => string
  playHaptic: PlayHaptic
  runInBackground: RunInBackground
  onClose: OnClose
}

export async function createBuilds(dependencies: Dependencies) {
  const { database, macId, connection, outbox, queries, projectStore } = dependencies
  const { createId, playHaptic, runInBackground, onClose } = dependencies
  const runTable = createBuildRunTable(database, macId)
  const choiceTable = createBuildChoiceTable(database, macId)
  const commandTable = createCommandTable(database, macId)
  const buildStore = createBuildStore({
    runs: await runTable.list(),
    choices: await choiceTable.readAll(),
    commands: await commandTable.list(),
  })
  const liveLogStore = createLiveLogStore()

  const follower = createRunFollower({
    connection,
    openLiveRun: (run, savedLines) =>
      createLiveRun(run, savedLines, {
        runTable,
        buildStore,
        liveLogStore,
        queries,
        playHaptic,
        runInBackground,
      }),
    runInBackground,
    onClose,
  })
  const choices = createChoiceService({ connection, choiceTable, buildStore, projectStore })
  const { start, startRemembered, stop, markOutdated, fetchLines } = createBuildService({
    connection,
    outbox,
    runTable,
    buildStore,
    follower,
    choices,
    createId,
    runInBackground,
  })
  const scripts = createScriptService({ connection, commandTable, buildStore, projectStore, start })

  for (const unfinished of buildStore.getState().runs.filter(isBuildActive)) {
    follower.watch(unfinished, await runTable.readLog(unfinished.id))
  }

  return {
    store: buildStore,
    liveLogStore,
    choices,
    scripts,
    start,
    startRemembered,
    stop,
    markOutdated,
    readLog: runTable.readLog,
    fetchLines,
  }
}
