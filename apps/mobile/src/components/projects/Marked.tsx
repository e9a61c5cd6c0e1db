import { toMarkedRuns } from '../../services/projects/searchRows'
import { Highlight } from '../ui/Highlight'

interface Props {
  text: string
  isMarkedAt: (index: number) => boolean
}

/** Goes inside a Text, whose type it takes, and picks out what a search matched. */
export function Marked({ text, isMarkedAt }: Props) {
  return toMarkedRuns(text, isMarkedAt).map((run, index) =>
    run.isMarked ? <Highlight key={index}>{run.text}</Highlight> : run.text,
  )
}
