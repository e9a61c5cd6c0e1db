import { isBuildActive } from '@farperch/protocol'

import { isScript } from '../../services/builds/runStates'
import type { BuildRun } from '../../types/builds'
import { useKeepAwake } from '../common/useKeepAwake'
import { useNow } from '../common/useNow'
import { useConnection } from '../connection/useConnection'

/** A script that runs longer is assumed to be a server, and no longer keeps the phone awake. */
const MAX_SCRIPT_WAIT_MS = 10 * 60_000

export function useKeepAwakeDuring(run: BuildRun | undefined): void {
  const now = useNow()
  const { offlineReason } = useConnection()
  const isWorking = run !== undefined && isBuildActive(run) && offlineReason === undefined
  const isServer = isWorking && isScript(run) && now - run.startedAt > MAX_SCRIPT_WAIT_MS

  useKeepAwake(isWorking && !isServer)
}
