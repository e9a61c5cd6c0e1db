import { sql } from '../sql'

export const createChatTables = [
  sql`CREATE TABLE agents (
    macId TEXT PRIMARY KEY REFERENCES macs ON DELETE CASCADE,
    json TEXT NOT NULL
  )`,
  // `updatedRank` and `openedRank` are counters, so that order never depends on the clock.
  sql`CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    macId TEXT NOT NULL REFERENCES macs ON DELETE CASCADE,
    agentId TEXT NOT NULL,
    title TEXT NOT NULL,
    titleSource TEXT NOT NULL,
    projectPath TEXT,
    remoteSessionId TEXT,
    isUnread INTEGER NOT NULL DEFAULT 0,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    updatedRank INTEGER NOT NULL DEFAULT 0,
    openedRank INTEGER NOT NULL DEFAULT 0
  )`,
  // A turn is two rows: the user's prompt, then the agent's reply.
  sql`CREATE TABLE messages (
    position INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    sessionId TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
    turnId TEXT NOT NULL,
    role TEXT NOT NULL,
    status TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    lastSeq INTEGER NOT NULL DEFAULT 0,
    isSettled INTEGER NOT NULL DEFAULT 1,
    failure TEXT,
    filePaths TEXT NOT NULL DEFAULT '[]',
    searchText TEXT NOT NULL DEFAULT '',
    text TEXT NOT NULL DEFAULT ''
  )`,
  sql`CREATE INDEX messagesBySession ON messages (sessionId, role, position)`,
  sql`CREATE UNIQUE INDEX messagesByTurn ON messages (turnId, role)`,
  sql`CREATE INDEX unsettledMessages ON messages (sessionId) WHERE isSettled = 0`,
  sql`CREATE TABLE parts (
    messageId TEXT NOT NULL REFERENCES messages (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    json TEXT NOT NULL,
    PRIMARY KEY (messageId, position)
  )`,
  sql`CREATE TABLE attachments (
    messageId TEXT NOT NULL REFERENCES messages (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    id TEXT NOT NULL,
    path TEXT NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    bytes INTEGER NOT NULL,
    PRIMARY KEY (messageId, position)
  )`,
]
