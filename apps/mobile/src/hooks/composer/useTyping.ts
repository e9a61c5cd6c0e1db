import { useEffect, useMemo, useState } from 'react'
import type { TextInputProps } from 'react-native'

import { followEdit, type Typing } from '../../services/composer/autocomplete'
import { useApp } from '../common/useApp'
import { useMac } from '../common/useMac'

/** About as long as the keyboard takes to slide away. */
const BLUR_DELAY_MS = 250

interface FieldState extends Typing {
  /** The app placed the cursor, and the field has yet to follow. */
  isPlaced?: boolean
}

/** Ties a text field to a session's draft, and follows its cursor and its focus. */
export function useTyping(sessionId: string, text: string) {
  const { runInBackground } = useApp().toasts
  const { drafts } = useMac().composer
  const [seen, setSeen] = useState<FieldState>()
  const [focus, setFocus] = useState<'focused' | 'leaving' | 'blurred'>('blurred')

  // A blur counts a moment late, so that the composer does not move under the tap that caused it.
  useEffect(() => {
    if (focus !== 'leaving') return

    const timer = setTimeout(() => setFocus('blurred'), BLUR_DELAY_MS)
    return () => clearTimeout(timer)
  }, [focus])

  // Text that came from elsewhere, as dictation does, leaves the cursor at its end.
  const { cursor, isPlaced } = seen?.text === text ? seen : { cursor: text.length, isPlaced: true }
  const typing: Typing = { text, cursor }
  // A new object at each render would place the cursor again, over a selection just made.
  const selection = useMemo(() => ({ start: cursor, end: cursor }), [cursor])

  function edit(next: Typing, mentionedPath?: string): void {
    setSeen({ ...next, isPlaced: true })
    runInBackground(
      mentionedPath
        ? drafts.addMention(sessionId, next.text, mentionedPath)
        : drafts.change(sessionId, { text: next.text }),
    )
  }

  const fieldProps: TextInputProps = {
    value: text,
    // A selection that is always set would fight the keyboard for the cursor.
    selection: isPlaced ? selection : undefined,
    onFocus: () => setFocus('focused'),
    onBlur: () => setFocus('leaving'),
    onChangeText(typed) {
      setSeen(followEdit(typing, typed))
      runInBackground(drafts.change(sessionId, { text: typed }))
    },
    onSelectionChange({ nativeEvent }) {
      setSeen({ text: drafts.read(sessionId).text, cursor: nativeEvent.selection.end })
    },
  }

  return { typing, isFocused: focus !== 'blurred', edit, fieldProps }
}
