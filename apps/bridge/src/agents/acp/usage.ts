import type { UsageUpdate } from '@agentclientprotocol/sdk'
import type { ChunkBody, UsageLimit } from '@farperch/protocol'
import * as v from 'valibot'

/** An RFC 3339 time, read as milliseconds. */
export const timeSchema = v.pipe(v.string(), v.transform(Date.parse), v.finite())

const poolSchema = v.object({
  label: v.nullish(v.string()),
  meters: v.array(
    v.object({
      label: v.nullish(v.string(), 'Usage limit'),
      usedPercent: v.nullish(v.number()),
      status: v.nullish(v.string()),
      resetsAt: v.nullish(timeSchema),
    }),
  ),
})

/** The params of `quota/status_update`, which the SDK's stable types do not have yet. */
export const quotaSchema = v.object({ pools: v.array(poolSchema) })

function listLimits(pool: v.InferOutput<typeof poolSchema>): UsageLimit[] {
  return pool.meters.flatMap((meter) => {
    const usedPercent = meter.status === 'exceeded' ? 100 : meter.usedPercent
    // A credit balance has no percentage to show.
    if (typeof usedPercent !== 'number') return []

    const label = pool.label ? `${pool.label}: ${meter.label}` : meter.label
    return [{ label, usedPercent, resetsAt: meter.resetsAt ?? undefined }]
  })
}

export function translateQuota({ pools }: v.InferOutput<typeof quotaSchema>): ChunkBody {
  return { kind: 'usage', limits: pools.flatMap(listLimits) }
}

export function translateUsage({ used, size, cost }: UsageUpdate): ChunkBody {
  return {
    kind: 'usage',
    context: size > 0 ? { used, size } : undefined,
    cost: cost ? { amount: cost.amount, currency: cost.currency } : undefined,
  }
}
