import { sql } from '../sql'

export const createProjectTables = [
  sql`CREATE TABLE projectLists (
    macId TEXT PRIMARY KEY REFERENCES macs ON DELETE CASCADE,
    json TEXT NOT NULL
  )`,
  sql`CREATE TABLE projectUses (
    seq INTEGER PRIMARY KEY,
    macId TEXT NOT NULL REFERENCES macs ON DELETE CASCADE,
    path TEXT NOT NULL,
    UNIQUE (macId, path)
  )`,
  sql`CREATE TABLE treePlaces (
    macId TEXT NOT NULL REFERENCES macs ON DELETE CASCADE,
    projectPath TEXT NOT NULL,
    json TEXT NOT NULL,
    PRIMARY KEY (macId, projectPath)
  )`,
]
