import { renderUnicodeCompact } from 'uqr'

import type { Invitation } from '../pairing/invitations'

// Fixed colours, or the QR would be inverted on a light terminal.
const WHITE_ON_BLACK = '\u001B[38;5;231;48;5;16m'
const RESET_COLOURS = '\u001B[0m'

export function drawInvitation({ pairingString, confirmationCode }: Invitation): string {
  const qrRows = renderUnicodeCompact(pairingString, { border: 2 }).split('\n')

  return [
    '',
    'Scan this with Farperch on your phone. It works once, for two minutes.',
    ...qrRows.map((row) => `${WHITE_ON_BLACK}${row}${RESET_COLOURS}`),
    `Confirmation code: ${confirmationCode}`,
    'Or paste this pairing string into the app:',
    pairingString,
  ].join('\n')
}

/** Someone who scanned at the last second must know to compare the digits, and not press Enter. */
export function describeExpiry({ confirmationCode }: Invitation): string {
  return [
    'The code has expired. Press Enter for a new one.',
    `A phone that has already scanned it has one more minute to confirm ${confirmationCode}.`,
  ].join('\n')
}
