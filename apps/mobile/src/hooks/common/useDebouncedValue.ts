import { useEffect, useState } from 'react'

const TYPING_PAUSE_MS = 100

/** Updates after a pause in typing, so that a search does not run on every keystroke. */
export function useDebouncedValue(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text)

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), TYPING_PAUSE_MS)
    return () => clearTimeout(timer)
  }, [text])

  return debouncedText
}
