import { sql } from '../sql'

export const addQueueAndLateWork = [
  // The rows' own order is the queue's.
  sql`CREATE TABLE queuedMessages (
    id TEXT PRIMARY KEY,
    sessionId TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
    prompt TEXT NOT NULL,
    status TEXT NOT NULL,
    reason TEXT
  )`,
  sql`ALTER TABLE messages ADD COLUMN lateWork TEXT`,
  sql`DROP INDEX unsettledMessages`,
  sql`CREATE INDEX unsettledMessages ON messages (sessionId)
    WHERE isSettled = 0 OR lateWork IS NOT NULL`,
]
