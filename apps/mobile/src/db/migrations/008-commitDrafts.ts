import { sql } from '../sql'

export const createCommitDrafts = [
  sql`CREATE TABLE commitDrafts (
    macId TEXT NOT NULL REFERENCES macs ON DELETE CASCADE,
    projectPath TEXT NOT NULL,
    json TEXT NOT NULL,
    PRIMARY KEY (macId, projectPath)
  )`,
]
