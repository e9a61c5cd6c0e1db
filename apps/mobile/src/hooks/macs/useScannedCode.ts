import { FarperchError } from '@farperch/protocol'
import { useState } from 'react'

import type { PairingTarget, ScannedCode } from '../../services/macs/scannedCode'
import { useApp } from '../common/useApp'

/** The code that the Scanner has read, until the user accepts it or turns it down. */
export function useScannedCode(target?: PairingTarget) {
  const { pairing, settings } = useApp()
  const [code, setOffer] = useState<ScannedCode>()
  const [mismatchedDigits, setMismatchedDigits] = useState<string>()

  /** Throws if the text is not a usable code. */
  function takeCode(text: string): void {
    const read = pairing.readCode(text, target)
    if (read.confirmationCode === mismatchedDigits) {
      throw new FarperchError(
        'bad_request',
        'This code’s digits didn’t match, so it may not be from your Mac. Scan a new one.',
      )
    }

    setOffer(read)
    settings.playHaptic('success')
  }

  /** The camera is still aimed at that code, and would offer it again at once. */
  function rejectDigits(): void {
    setMismatchedDigits(code?.confirmationCode)
    setOffer(undefined)
  }

  return { code, takeCode, rejectDigits, scanAgain: () => setOffer(undefined) }
}
