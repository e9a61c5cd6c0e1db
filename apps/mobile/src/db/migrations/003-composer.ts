import { sql } from '../sql'

export const createComposerTables = [
  // Only a draft with something in it has a row.
  sql`CREATE TABLE drafts (
    sessionId TEXT PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    json TEXT NOT NULL
  )`,
]
