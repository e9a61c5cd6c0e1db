import { useEffect, useEffectEvent, useState } from 'react'

const REPEAT_MS = 70

/** Repeats the action between `start` and `stop`, as a held key does. */
export function useRepeatWhileHeld(action: () => void) {
  const [isHeld, setIsHeld] = useState(false)
  const act = useEffectEvent(action)

  useEffect(() => {
    if (!isHeld) return undefined

    act()
    const timer = setInterval(() => act(), REPEAT_MS)
    return () => clearInterval(timer)
  }, [isHeld])

  return { start: () => setIsHeld(true), stop: () => setIsHeld(false) }
}
