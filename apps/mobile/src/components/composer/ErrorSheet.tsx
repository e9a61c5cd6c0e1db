import type { FarperchError } from '@farperch/protocol'
import { useEffect } from 'react'
import { Keyboard } from 'react-native'

import { OpenSettingsButton } from '../ui/OpenSettingsButton'
import { Sentence } from '../ui/Sentence'
import { Sheet, type SheetProps } from '../ui/Sheet'

/** Explains why the microphone or the camera can't be used. */
export function ErrorSheet({ error, ...sheet }: SheetProps & { error: FarperchError }) {
  // The composer's keyboard would cover the sheet.
  useEffect(() => Keyboard.dismiss(), [])

  return (
    <Sheet {...sheet}>
      <Sentence>{error.message}</Sentence>
      {error.code === 'permission_missing' && <OpenSettingsButton />}
    </Sheet>
  )
}
