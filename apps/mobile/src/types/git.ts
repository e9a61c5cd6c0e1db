/** A commit that the user is putting together. */
export interface CommitDraft {
  message: string
  /** The files that the user has ticked or unticked, by path. The others go by the default. */
  ticks: Record<string, boolean | undefined>
}
