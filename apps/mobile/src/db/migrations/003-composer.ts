import { sql } from '../sql'

export const createComposerTables = [
  // Only a draft with something in it has a row.
  sql`CREATE TABLE drafts (
    sessionId TEXT PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    json TEXT NOT NULL
  )`,
  // `projectPath` is empty for chats with no project, because NULLs never match in a key.
  sql`CREATE TABLE chatChoices (
    macId TEXT NOT NULL REFERENCES macs ON DELETE CASCADE,
    agentId TEXT NOT NULL,
    projectPath TEXT NOT NULL,
    setting TEXT NOT NULL,
    id TEXT NOT NULL,
    label TEXT NOT NULL,
    PRIMARY KEY (macId, agentId, projectPath, setting)
  )`,
]
