import { type BuildStatus, countOf } from '@farperch/protocol'

import type { Fact } from '../../device/widget'
import type { Activity } from '../../stores/activityStore'
import type { BuildRun } from '../../stores/buildStore'
import { describeConnection } from '../connection/describeConnection'
import type { OpenMac } from '../openMac'

const BUILD_FACTS: Record<BuildStatus, Fact> = {
  queued: { text: 'building', tone: 'warning' },
  running: { text: 'building', tone: 'warning' },
  succeeded: { text: 'build succeeded', tone: 'good' },
  failed: { text: 'build failed', tone: 'failed' },
  stopped: { text: 'build stopped', tone: 'faint' },
}

function describeLastBuild(run: BuildRun | undefined): Fact {
  if (!run) return { text: 'no builds yet', tone: 'faint' }

  const { text, tone } = BUILD_FACTS[run.status]
  const errors = run.status === 'failed' && run.errors > 0 ? [countOf(run.errors, 'error')] : []
  return { text: [text, ...errors, run.scheme].join(' · '), tone }
}

function describeReply(activities: (Activity | undefined)[]): Fact {
  if (activities.includes('waiting')) return { text: 'an agent needs you', tone: 'warning' }
  if (activities.includes('working')) return { text: 'reply pending', tone: 'accent' }

  return { text: 'no reply pending', tone: 'faint' }
}

export function describeMac(mac: OpenMac, macName: string) {
  const { summary, tone } = describeConnection(mac.connectionStore.getState(), macName)
  return {
    macName,
    connection: { text: summary, tone },
    lastBuild: describeLastBuild(mac.buildStore.getState().runs[0]),
    reply: describeReply(Object.values(mac.activityStore.getState().bySession)),
  }
}
