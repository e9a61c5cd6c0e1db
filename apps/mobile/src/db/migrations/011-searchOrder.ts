import { sql } from '../sql'

export const indexMessagesByTime = [sql`CREATE INDEX messagesByTime ON messages (createdAt)`]
