import { countOf } from '@farperch/protocol'

import type { Fact } from '../../device/widget'
import type { Activity } from '../../stores/activityStore'
import type { XcodeRun } from '../../types/builds'
import { isXcodeRun } from '../builds/runStates'
import { describeStatus } from '../builds/runWords'
import { describeConnection } from '../connection/describeConnection'
import type { OpenMac } from '../openMac'

const capitalise = (text: string) => text.charAt(0).toUpperCase() + text.slice(1)

function describeLastBuild(run: XcodeRun | undefined): Fact {
  if (!run) return { text: 'No builds yet', tone: 'faint' }

  const { label, tone } = describeStatus(run)
  const errors = run.status === 'failed' && run.errors > 0 ? [countOf(run.errors, 'error')] : []
  return { text: [run.request.scheme, label, ...errors].join(' · '), tone }
}

function describeReply(activities: (Activity | undefined)[]): Fact {
  if (activities.includes('waiting')) return { text: 'An agent needs you', tone: 'warning' }
  if (activities.includes('working')) return { text: 'Reply pending', tone: 'accent' }

  return { text: 'No reply pending', tone: 'faint' }
}

export function describeMac(mac: OpenMac, macName: string) {
  const { summary, tone } = describeConnection(mac.connectionStore.getState(), macName)
  return {
    macName,
    connection: { text: capitalise(summary), tone },
    lastBuild: describeLastBuild(mac.builds.store.getState().runs.find(isXcodeRun)),
    reply: describeReply(Object.values(mac.chat.activityStore.getState().bySession)),
  }
}
