import { sql } from '../sql'

export const createMacTables = [
  sql`CREATE TABLE macs (
    id TEXT PRIMARY KEY,
    bridgeId TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    host TEXT NOT NULL,
    port INTEGER NOT NULL,
    vpnHost TEXT,
    isVpnHostChosen INTEGER NOT NULL DEFAULT 0,
    pairedAt INTEGER NOT NULL,
    lastSeenAt INTEGER,
    lastRoute TEXT,
    needsPairing INTEGER NOT NULL DEFAULT 0,
    isActive INTEGER NOT NULL DEFAULT 0
  )`,
  sql`CREATE TABLE owedCalls (
    macId TEXT NOT NULL REFERENCES macs ON DELETE CASCADE,
    call TEXT NOT NULL,
    PRIMARY KEY (macId, call)
  )`,
]
