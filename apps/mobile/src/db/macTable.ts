import type { Database } from '../device/database'
import { type Row, sql, updateById } from './sql'

export type Route = 'lan' | 'vpn'

export interface Mac {
  id: string
  bridgeId: string
  name: string
  host: string
  port: number
  vpnHost: string | null
  /** The user has set or cleared `vpnHost`. */
  isVpnHostChosen: boolean
  pairedAt: number
  lastSeenAt: number | null
  lastRoute: Route | null
  needsPairing: boolean
  isActive: boolean
}

export type MacChanges = Partial<Omit<Mac, 'id' | 'bridgeId' | 'isActive'>>
export type NewMac = Pick<Mac, 'id' | 'bridgeId' | 'name' | 'host' | 'port'>

export function createMacTable({ query }: Database) {
  async function list(): Promise<Mac[]> {
    const rows = await query<Row<Mac>>(sql`SELECT * FROM macs ORDER BY rowid`)
    return rows.map((row) => ({
      ...row,
      isVpnHostChosen: row.isVpnHostChosen === 1,
      needsPairing: row.needsPairing === 1,
      isActive: row.isActive === 1,
    }))
  }

  /** A Mac that is paired again keeps its name and its history. */
  async function savePaired({ id, bridgeId, name, host, port }: NewMac): Promise<void> {
    await query(sql`
      INSERT INTO macs (id, bridgeId, name, host, port, pairedAt)
      VALUES (${id}, ${bridgeId}, ${name}, ${host}, ${port}, ${Date.now()})
      ON CONFLICT (id) DO UPDATE
      SET host = excluded.host, port = excluded.port, pairedAt = excluded.pairedAt, needsPairing = 0`)
  }

  return {
    list,
    savePaired,
    update: (id: string, changes: MacChanges) => query(updateById('macs', id, changes)),
    fillInVpnHost: (id: string, vpnHost: string) =>
      query(sql`UPDATE macs SET vpnHost = ${vpnHost} WHERE id = ${id} AND NOT isVpnHostChosen`),
    markActive: (id: string) => query(sql`UPDATE macs SET isActive = (id = ${id})`),
    remove: (id: string) => query(sql`DELETE FROM macs WHERE id = ${id}`),
  }
}
