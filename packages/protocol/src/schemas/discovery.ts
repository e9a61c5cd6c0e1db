import * as v from 'valibot'

import { emptySchema } from './common'

/** The bridge is advertised as `_macbridge._tcp`. */
export const SERVICE_TYPE = 'macbridge'

/** 100.64.0.0/10, the range that Tailscale, Headscale and NetBird assign addresses from. */
export const MESH_IPV4 = /^100\.(6[4-9]|[7-9]\d|1[01]\d|12[0-7])\.\d+\.\d+$/

export const TAILSCALE_IPV6 = /^fd7a:115c:a1e0:/

export const ipAddressSchema = v.pipe(v.string(), v.ip())

const txtValueSchema = v.pipe(v.string(), v.trim(), v.nonEmpty(), v.maxLength(255))

/** The TXT record. Anyone on the network can read one, or forge one. */
export const serviceTxtSchema = v.object({
  id: txtValueSchema,
  name: txtValueSchema,
  v: v.pipe(txtValueSchema, v.digits(), v.transform(Number)),
})

export type ServiceTxt = v.InferInput<typeof serviceTxtSchema>

export const discoveryCalls = {
  // The Mac's address on a mesh VPN, if it has one and the bridge listens there.
  'bridge.vpn': { params: emptySchema, result: v.object({ host: v.optional(ipAddressSchema) }) },
}
