import type { Statement } from '../../device/database'

export const createProjectTables: Statement[] = []
