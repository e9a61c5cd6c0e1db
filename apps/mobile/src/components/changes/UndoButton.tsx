import Redo2 from 'lucide-react-native/icons/redo-2'
import Undo2 from 'lucide-react-native/icons/undo-2'
import { useState } from 'react'

import { Button, type ButtonProps } from '../ui/Button'
import { UndoSheet, type UndoSheetProps } from './UndoSheet'

interface Props extends Omit<UndoSheetProps, 'isRedo' | 'onClose'>, Pick<ButtonProps, 'style'> {
  isUndone: boolean
}

/** Undo or, once the turn is undone, Redo. Either opens its preview first. */
export function UndoButton({ isUndone, style, ...turn }: Props) {
  // The sheet keeps the direction that it opened with, while the turn's state changes under it.
  const [sheet, setSheet] = useState<{ isRedo: boolean }>()

  return (
    <>
      <Button
        label={isUndone ? 'Redo' : 'Undo'}
        icon={isUndone ? Redo2 : Undo2}
        onPress={() => setSheet({ isRedo: isUndone })}
        style={style}
      />
      {sheet && <UndoSheet {...turn} isRedo={sheet.isRedo} onClose={() => setSheet(undefined)} />}
    </>
  )
}
