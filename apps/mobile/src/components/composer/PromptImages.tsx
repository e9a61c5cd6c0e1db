import type { Attachment } from '../../db/turnShapes'

export function PromptImages(_props: { turnId: string; images: Attachment[] }) {
  return null
}
