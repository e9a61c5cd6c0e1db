import { useEffect, useState } from 'react'

/** About as long as the keyboard takes to slide away. */
const BLUR_DELAY_MS = 250

/** A field's focus. A blur counts a moment late, so that nothing moves under the tap that caused it. */
export function useFieldFocus() {
  const [state, setState] = useState<'focused' | 'leaving' | 'blurred'>('blurred')

  useEffect(() => {
    if (state !== 'leaving') return

    const timer = setTimeout(() => setState('blurred'), BLUR_DELAY_MS)
    return () => clearTimeout(timer)
  }, [state])

  return {
    isFocused: state !== 'blurred',
    focusProps: { onFocus: () => setState('focused'), onBlur: () => setState('leaving') },
  }
}
