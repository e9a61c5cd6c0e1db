import { useState } from 'react'
import type { TextInputProps } from 'react-native'

import type { Typing } from '../services/suggestions/typedCue'
import { useApp } from './useApp'
import { useMac } from './useMac'

/** Ties a text field to a session's draft, and follows its cursor. */
export function useTyping(sessionId: string, text: string) {
  const { runInBackground } = useApp().toasts
  const { drafts } = useMac()
  const [seen, setSeen] = useState<Typing>({ text, cursor: text.length })

  // Text that came from elsewhere, as dictation does, leaves the cursor at its end.
  const typing = seen.text === text ? seen : { text, cursor: text.length }

  function edit(next: Typing, mentionedPath?: string): void {
    setSeen(next)
    runInBackground(
      mentionedPath
        ? drafts.addMention(sessionId, next.text, mentionedPath)
        : drafts.change(sessionId, { text: next.text }),
    )
  }

  const fieldProps: TextInputProps = {
    value: text,
    // The two events come in either order, so neither undoes what the other reported.
    onChangeText(typed) {
      setSeen(({ cursor }) => ({ text: typed, cursor }))
      runInBackground(drafts.change(sessionId, { text: typed }))
    },
    onSelectionChange({ nativeEvent }) {
      setSeen({ text: drafts.read(sessionId).text, cursor: nativeEvent.selection.end })
    },
  }

  return { typing, edit, fieldProps }
}
