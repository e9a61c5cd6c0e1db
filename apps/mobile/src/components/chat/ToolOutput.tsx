import { countOf } from '@farperch/protocol'
import { use, useState } from 'react'

import { foldOutput } from '../../services/chat/transcript/outputCuts'
import { PlainCode } from '../code/PlainCode'
import { Button } from '../ui/Button'
import { Fold } from './FoldCard'

export function ToolOutput({ output }: { output: string }) {
  const { setIsOpen } = use(Fold)
  const [showsAll, setShowsAll] = useState(false)
  const folded = showsAll ? undefined : foldOutput(output)
  if (!folded) return <PlainCode tone="secondary">{output}</PlainCode>

  function showAll(): void {
    // The list holds still for a card that is being opened.
    setIsOpen?.(true)
    setShowsAll(true)
  }

  return (
    <>
      <PlainCode tone="secondary">{folded.start}</PlainCode>
      <Button
        kind="quiet"
        label={`Show ${countOf(folded.foldedCount, 'more line')}`}
        onPress={showAll}
      />
      <PlainCode tone="secondary">{folded.end}</PlainCode>
    </>
  )
}
