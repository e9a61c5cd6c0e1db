import type { FarperchError } from '@farperch/protocol'
import { useEffect } from 'react'
import { Keyboard } from 'react-native'

import { OpenSettingsButton } from '../ui/OpenSettingsButton'
import { Sheet, type SheetProps } from '../ui/Sheet'
import { TextWithCode } from '../ui/TextWithCode'

/** Explains why the microphone or the camera can't be used. */
export function ErrorSheet({ error, ...sheet }: SheetProps & { error: FarperchError }) {
  // The composer's keyboard would cover the sheet.
  useEffect(() => Keyboard.dismiss(), [])

  return (
    <Sheet {...sheet}>
      <TextWithCode>{error.message}</TextWithCode>
      {error.code === 'permission_missing' && <OpenSettingsButton />}
    </Sheet>
  )
}
