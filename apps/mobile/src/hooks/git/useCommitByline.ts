import { type Commit, shortCommitId } from '@farperch/protocol'

import { formatAgo } from '../../services/common/format'
import { useNow } from '../common/useNow'

/** Its short id, its author and how long ago it was made. */
export function useCommitByline({ id, author, committedAt }: Commit): string {
  const now = useNow()
  return [shortCommitId(id), author, formatAgo(committedAt, now)].join(' · ')
}
