import { sql } from '../sql'

/** A run is now a build or a script, so its request becomes one JSON value of either shape. */
export const addScriptsAndTests = [
  sql`ALTER TABLE buildRuns ADD COLUMN request TEXT NOT NULL DEFAULT 'null'`,
  sql`ALTER TABLE buildRuns ADD COLUMN tests TEXT NOT NULL DEFAULT 'null'`,
  sql`ALTER TABLE buildRuns ADD COLUMN launched TEXT NOT NULL DEFAULT 'null'`,
  sql`ALTER TABLE buildRuns ADD COLUMN durationMs INTEGER`,
  sql`ALTER TABLE buildRuns ADD COLUMN isOutdated INTEGER NOT NULL DEFAULT 0`,
  sql`UPDATE buildRuns SET isOutdated = 1, durationMs = endedAt - startedAt, request = json_object(
    'action', action, 'projectPath', projectPath, 'scheme', scheme,
    'simulatorId', simulatorId, 'simulatorName', simulatorName)`,
  sql`ALTER TABLE buildRuns DROP COLUMN action`,
  sql`ALTER TABLE buildRuns DROP COLUMN projectPath`,
  sql`ALTER TABLE buildRuns DROP COLUMN scheme`,
  sql`ALTER TABLE buildRuns DROP COLUMN simulatorId`,
  sql`ALTER TABLE buildRuns DROP COLUMN simulatorName`,
  sql`CREATE TABLE commands (
    position INTEGER PRIMARY KEY,
    macId TEXT NOT NULL REFERENCES macs ON DELETE CASCADE,
    projectPath TEXT NOT NULL,
    command TEXT NOT NULL,
    UNIQUE (macId, projectPath, command)
  )`,
]
