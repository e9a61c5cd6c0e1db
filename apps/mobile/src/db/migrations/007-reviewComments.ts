import { sql } from '../sql'

export const createReviewComments = [
  sql`CREATE TABLE reviewComments (
    id TEXT PRIMARY KEY,
    macId TEXT NOT NULL REFERENCES macs ON DELETE CASCADE,
    json TEXT NOT NULL
  )`,
]
