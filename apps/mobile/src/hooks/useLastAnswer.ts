import { useState } from 'react'

import type { Loaded } from './useLoad'

/** The last answer stays until the next comes, so a list does not blink at each key. */
export function useLastAnswer<Data>(loaded: Loaded<Data>): Data | undefined {
  const [answer, setAnswer] = useState<Data>()
  if (loaded.status === 'ready' && loaded.data !== answer) setAnswer(loaded.data)

  return answer
}
