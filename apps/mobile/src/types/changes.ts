import type { ChangedFile } from '@farperch/protocol'

export type GitMark = ChangedFile['mark']

export interface GitSummary {
  branch: string
  /** It includes any files past those that `marks` holds. */
  changeCount: number
  /** Each changed file, by its absolute path in NFC: git and the disk may spell accents apart. */
  marks: Map<string, GitMark>
}
