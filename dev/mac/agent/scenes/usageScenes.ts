import { RequestError } from '@agentclientprotocol/sdk'

import type { Chosen } from '../options'
import type { Stage } from '../stage'

const CONTEXT_TOKENS = 200_000
const TOKENS_A_PROMPT = 14_200
const DOLLARS_A_PROMPT = 0.07
const HOUR_MS = 3_600_000
const QUOTA_EXCEEDED = -32003

/** What this process's prompts have used so far. */
export const spent = { tokens: 0, dollars: 0 }

const inHours = (hours: number) => new Date(Date.now() + hours * HOUR_MS).toISOString()

function reportLimits({ client }: Stage, usedPercent: number): Promise<void> {
  const meters = [
    { meterId: 'short', label: '5-hour limit', usedPercent, resetsAt: inHours(3) },
    { meterId: 'long', label: 'Weekly limit', usedPercent: 31, resetsAt: inHours(80) },
  ]
  return client.notify('quota/status_update', { pools: [{ poolId: 'plan', meters }] })
}

export async function reportUsage(stage: Stage, chosen: Chosen): Promise<void> {
  spent.tokens += TOKENS_A_PROMPT * (chosen.thought_level === 'high' ? 3 : 1)
  spent.dollars += DOLLARS_A_PROMPT * (chosen.speed === 'fast' ? 2 : 1)

  await stage.send({
    sessionUpdate: 'usage_update',
    used: Math.min(spent.tokens, CONTEXT_TOKENS),
    size: CONTEXT_TOKENS,
    cost: { amount: spent.dollars, currency: 'USD' },
  })
  await reportLimits(stage, 42)
}

export async function reachLimit(stage: Stage): Promise<void> {
  await reportLimits(stage, 100)
  throw new RequestError(QUOTA_EXCEEDED, 'Quota exceeded', { resetsAt: inHours(3) })
}
