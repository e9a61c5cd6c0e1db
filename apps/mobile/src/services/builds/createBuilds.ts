import { isBuildActive } from '@farperch/protocol'

import { createBuildChoiceTable } from '../../db/buildChoiceTable'
import { createBuildRunTable } from '../../db/buildRunTable'
import type { Database } from '../../device/database'
import type { PlayHaptic } from '../../device/haptics'
import { createBuildStore } from '../../stores/buildStore'
import { createLiveLogStore } from '../../stores/liveLogStore'
import type { OnClose } from '../common/cleanups'
import type { RunInBackground } from '../common/toasts'
import type { Connection } from '../connection/connection'
import type { Outbox } from '../connection/outbox'
import { createBuildService } from './buildService'
import { createChoiceService } from './choiceService'
import { createLiveRun } from './liveRun'
import { createRunFollower } from './runFollower'

interface Dependencies {
  database: Database
  macId: string
  connection: Connection
  outbox: Outbox
  createId: () => string
  playHaptic: PlayHaptic
  runInBackground: RunInBackground
  onClose: OnClose
}

export async function createBuilds(dependencies: Dependencies) {
  const { database, macId, connection, outbox, createId, playHaptic, runInBackground, onClose } =
    dependencies
  const runTable = createBuildRunTable(database, macId)
  const choiceTable = createBuildChoiceTable(database, macId)
  const buildStore = createBuildStore(await runTable.list(), await choiceTable.readAll())
  const liveLogStore = createLiveLogStore()

  const follower = createRunFollower({
    connection,
    openLiveRun: (run, savedLines) =>
      createLiveRun(run, savedLines, {
        runTable,
        buildStore,
        liveLogStore,
        playHaptic,
        runInBackground,
      }),
    runInBackground,
    onClose,
  })
  const choices = createChoiceService({ connection, choiceTable, buildStore })
  const { start, startRemembered, stop, readLog } = createBuildService({
    connection,
    outbox,
    runTable,
    buildStore,
    follower,
    buildChoices: choices,
    createId,
    runInBackground,
  })

  const unfinished = buildStore.getState().runs.find(isBuildActive)
  if (unfinished) follower.watch(unfinished, await runTable.readLog(unfinished.id))

  return { store: buildStore, liveLogStore, choices, start, startRemembered, stop, readLog }
}
