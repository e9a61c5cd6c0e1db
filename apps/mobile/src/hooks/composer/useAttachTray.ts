import type { FarperchError } from '@farperch/protocol'
import { useState } from 'react'
import { Keyboard } from 'react-native'

import type { ImageSource } from '../../services/composer/draftImageService'
import { useAction } from '../common/useAction'
import { useMac } from '../common/useMac'

export interface AttachTrayState {
  /** True while the tray shows the image sources, or the errors from the last pick. */
  isOpen: boolean
  isRunning: boolean
  rejections: string[]
  error?: FarperchError
  pickFrom: (source: ImageSource) => void
  toggle: () => void
  close: () => void
}

type Step = 'closed' | 'choosing' | 'picked'

/** The attach tray's state: choosing a source, adding the images and reporting rejected ones. */
export function useAttachTray(sessionId: string): AttachTrayState {
  const { draftImages } = useMac().composer
  const [step, setStep] = useState<Step>('closed')
  const [rejections, setRejections] = useState<string[]>([])

  function goTo(next: Step): void {
    setStep(next)
    setRejections([])
  }

  function toggle(): void {
    // Above a small phone's keyboard there is no room for both the sources and the thumbnails.
    Keyboard.dismiss()
    goTo(step === 'choosing' ? 'closed' : 'choosing')
  }

  const pick = useAction(
    async (source: ImageSource) => {
      goTo('closed')
      try {
        setRejections(await draftImages.attach(sessionId, source))
      } finally {
        setStep('picked')
      }
    },
    { showsOwnError: true },
  )
  const error = step === 'picked' ? pick.error : undefined

  return {
    isOpen: step === 'choosing' || rejections.length > 0 || error !== undefined,
    isRunning: pick.isRunning,
    rejections,
    error,
    pickFrom: pick.run,
    toggle,
    close: () => goTo('closed'),
  }
}
