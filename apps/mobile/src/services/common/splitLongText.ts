import { takeStart } from '@farperch/protocol'

export const MAX_PIECE_LINES = 60
export const MAX_PIECE_LENGTH = 1500

/** Returns the first piece, cut at a line break if possible, and otherwise at a space. */
function takePiece(text: string): string {
  const start = takeStart(text, MAX_PIECE_LENGTH)
  const lines = start.split('\n')
  if (lines.length > MAX_PIECE_LINES) return lines.slice(0, MAX_PIECE_LINES).join('\n')
  if (text.length <= MAX_PIECE_LENGTH) return text

  const end = [start.lastIndexOf('\n'), start.lastIndexOf(' ')].find((index) => index > 0)
  return start.slice(0, end)
}

/** Splits text into pieces that render as rows. The line break or space at a cut is dropped. */
export function splitLongText(text: string): string[] {
  const pieces: string[] = []
  let rest = text
  while (rest) {
    const piece = takePiece(rest)
    pieces.push(piece)
    rest = rest.slice(piece.length).replace(/^[\n ]/, '')
  }
  return pieces
}
