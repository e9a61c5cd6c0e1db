import Hash from 'lucide-react-native/icons/hash'
import { useState } from 'react'

import type { Selection } from '../../../services/projects/viewer/selection'
import { IconButton } from '../../ui/IconButton'
import { GoToLineSheet } from './GoToLineSheet'

interface Props {
  lineCount: number
  onGo: (lines: Selection) => void
}

export function GoToLineButton(props: Props) {
  const [isAsking, setIsAsking] = useState(false)

  return (
    <>
      <IconButton label="Go to line" icon={Hash} onPress={() => setIsAsking(true)} />
      {isAsking && <GoToLineSheet {...props} onClose={() => setIsAsking(false)} />}
    </>
  )
}
