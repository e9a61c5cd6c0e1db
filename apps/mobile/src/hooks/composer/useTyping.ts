import { useMemo, useState } from 'react'
import type { TextInputProps } from 'react-native'

import { followEdit, type Typing } from '../../services/composer/autocomplete'
import { useApp } from '../common/useApp'
import { useMac } from '../common/useMac'

interface FieldState extends Typing {
  /** The app placed the cursor, and the field has yet to follow. */
  isPlaced?: boolean
}

/** Ties a text field to a session's draft, and follows its cursor. */
export function useTyping(sessionId: string, text: string) {
  const { runInBackground } = useApp().toasts
  const { drafts } = useMac().composer
  const [seen, setSeen] = useState<FieldState>()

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
    // Held all the time, it would fight the keyboard for the cursor.
    selection: isPlaced ? selection : undefined,
    onChangeText(typed) {
      setSeen(followEdit(typing, typed))
      runInBackground(drafts.change(sessionId, { text: typed }))
    },
    onSelectionChange({ nativeEvent }) {
      setSeen({ text: drafts.read(sessionId).text, cursor: nativeEvent.selection.end })
    },
  }

  return { typing, edit, fieldProps }
}
