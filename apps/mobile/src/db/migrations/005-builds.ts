import { sql } from '../sql'

export const createBuildTables = [
  sql`CREATE TABLE buildRuns (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    macId TEXT NOT NULL REFERENCES macs ON DELETE CASCADE,
    projectPath TEXT NOT NULL,
    scheme TEXT NOT NULL,
    simulatorId TEXT NOT NULL,
    simulatorName TEXT NOT NULL,
    action TEXT NOT NULL,
    status TEXT NOT NULL,
    step TEXT,
    isStopping INTEGER NOT NULL DEFAULT 0,
    errors INTEGER NOT NULL DEFAULT 0,
    warnings INTEGER NOT NULL DEFAULT 0,
    reason TEXT,
    startedAt INTEGER NOT NULL,
    endedAt INTEGER
  )`,
  sql`CREATE TABLE logLines (
    runId TEXT NOT NULL REFERENCES buildRuns (id) ON DELETE CASCADE,
    seq INTEGER NOT NULL,
    level TEXT NOT NULL,
    json TEXT NOT NULL,
    PRIMARY KEY (runId, seq)
  )`,
  sql`CREATE TABLE buildChoices (
    macId TEXT NOT NULL REFERENCES macs ON DELETE CASCADE,
    projectPath TEXT NOT NULL,
    scheme TEXT,
    simulatorId TEXT,
    simulatorName TEXT,
    PRIMARY KEY (macId, projectPath)
  )`,
]
