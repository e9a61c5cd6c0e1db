import { sql } from '../sql'

export const addChatOptions = [
  sql`ALTER TABLE sessions ADD COLUMN choices TEXT NOT NULL DEFAULT '{}'`,
  sql`ALTER TABLE sessions ADD COLUMN usage TEXT NOT NULL DEFAULT '{}'`,
  sql`ALTER TABLE sessions ADD COLUMN isProjectPicked INTEGER NOT NULL DEFAULT 0`,
  // A model or mode applied to all chats of its agent and project. Each that has begun keeps them.
  sql`UPDATE sessions SET choices = (
      SELECT json_group_object(setting, json_object('id', choice.id, 'label', label))
      FROM chatChoices AS choice
      WHERE choice.macId = sessions.macId AND choice.agentId = sessions.agentId
        AND choice.projectPath = ifnull(sessions.projectPath, ''))
    WHERE EXISTS (SELECT 1 FROM messages WHERE sessionId = sessions.id)`,
  sql`DELETE FROM chatChoices WHERE setting = 'mode'`,
  // The next rank is read at each prompt and each opening.
  sql`CREATE INDEX sessionsByUpdate ON sessions (updatedRank)`,
  sql`CREATE INDEX sessionsByOpening ON sessions (openedRank)`,
]
