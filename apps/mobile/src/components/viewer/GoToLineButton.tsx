import Hash from 'lucide-react-native/icons/hash'
import { useState } from 'react'

import { parseLineNumber } from '../../services/viewer/selection'
import { EntrySheet } from '../ui/EntrySheet'
import { IconButton } from '../ui/IconButton'

interface Props {
  lineCount: number
  onGo: (line: number) => void
}

export function GoToLineButton({ lineCount, onGo }: Props) {
  const [isAsking, setIsAsking] = useState(false)

  return (
    <>
      <IconButton label="Go to line" icon={Hash} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <EntrySheet
          title="Go to line"
          field={{ label: 'Line number', placeholder: `1 to ${lineCount}`, inputMode: 'numeric' }}
          submitLabel="Go"
          onSubmit={(text) => onGo(parseLineNumber(text, lineCount))}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  )
}
