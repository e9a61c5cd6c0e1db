import type { Statement } from '../../device/database'

export const createBuildTables: Statement[] = []
