import { useEffect, useMemo, useState } from 'react'
import type { TextInputProps } from 'react-native'

import { followEdit, type Typing } from '../../services/composer/autocomplete'
import { useApp } from '../common/useApp'
import { useMac } from '../common/useMac'

/** Roughly the length of the keyboard's closing animation. */
const BLUR_DELAY_MS = 250

interface FieldState extends Typing {
  /** True when the app moved the cursor, so the field's `selection` must be set. */
  setsCursor?: boolean
}

/** Binds a text field to a session's draft, and tracks its cursor and focus. */
export function useDraftField(sessionId: string, text: string) {
  const { runInBackground } = useApp().toasts
  const { drafts } = useMac().composer
  const [field, setField] = useState<FieldState>()
  const [focus, setFocus] = useState<'focused' | 'leaving' | 'blurred'>('blurred')

  // Blur is delayed, so that the composer does not move under the tap that caused it.
  useEffect(() => {
    if (focus !== 'leaving') return

    const timer = setTimeout(() => setFocus('blurred'), BLUR_DELAY_MS)
    return () => clearTimeout(timer)
  }, [focus])

  // When the text changes from outside the field, as with dictation, the cursor goes to the end.
  const { cursor, setsCursor } =
    field?.text === text ? field : { cursor: text.length, setsCursor: true }
  const typing: Typing = { text, cursor }
  // Memoised, because a new object on each render would reset the user's selection.
  const selection = useMemo(() => ({ start: cursor, end: cursor }), [cursor])

  function edit(next: Typing, mentionedPath?: string): void {
    setField({ ...next, setsCursor: true })
    runInBackground(
      mentionedPath
        ? drafts.addMention(sessionId, next.text, mentionedPath)
        : drafts.change(sessionId, { text: next.text }),
    )
  }

  const fieldProps: TextInputProps = {
    value: text,
    // A permanently controlled `selection` would conflict with the keyboard's cursor moves.
    selection: setsCursor ? selection : undefined,
    onFocus: () => setFocus('focused'),
    onBlur: () => setFocus('leaving'),
    onChangeText(typed) {
      setField(followEdit(typing, typed))
      runInBackground(drafts.change(sessionId, { text: typed }))
    },
    onSelectionChange({ nativeEvent }) {
      setField({ text: drafts.read(sessionId).text, cursor: nativeEvent.selection.end })
    },
  }

  return { typing, isFocused: focus !== 'blurred', edit, fieldProps }
}
