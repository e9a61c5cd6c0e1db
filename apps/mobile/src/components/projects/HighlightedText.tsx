import { toMarkedRuns } from '../../services/projects/searchRows'
import { Highlight } from '../ui/Highlight'

interface Props {
  text: string
  isMarkedAt: (index: number) => boolean
}

/** Highlights the characters that a search matched. Nest it in a Text, whose font it inherits. */
export function HighlightedText({ text, isMarkedAt }: Props) {
  return toMarkedRuns(text, isMarkedAt).map((run, index) =>
    run.isMarked ? <Highlight key={index}>{run.text}</Highlight> : run.text,
  )
}
