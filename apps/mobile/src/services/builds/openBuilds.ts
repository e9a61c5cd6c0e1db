import { isBuildActive } from '@farperch/protocol'

import { createBuildChoiceTable } from '../../db/buildChoiceTable'
import { createBuildRunTable } from '../../db/buildRunTable'
import { createBuildStore } from '../../stores/buildStore'
import { createLiveLogStore } from '../../stores/liveLogStore'
import type { MacContext } from '../contexts'
import { createBuildService } from './buildService'
import { createChoiceService } from './choiceService'
import { createRunFollower } from './runFollower'

export async function openBuilds(context: MacContext) {
  const runTable = createBuildRunTable(context.database, context.macId)
  const choiceTable = createBuildChoiceTable(context.database, context.macId)
  const buildStore = createBuildStore(await runTable.list(), await choiceTable.readAll())
  const liveLogStore = createLiveLogStore()

  const shared = { ...context, runTable, choiceTable, buildStore, liveLogStore }
  const follower = createRunFollower(shared)
  const buildChoices = createChoiceService(shared)
  const builds = createBuildService({ ...shared, follower, buildChoices })

  const unfinished = buildStore.getState().runs.find(isBuildActive)
  if (unfinished) follower.watch(unfinished, await runTable.readLog(unfinished.id))

  return { buildStore, liveLogStore, builds, buildChoices }
}
