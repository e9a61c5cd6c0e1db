import X from 'lucide-react-native/icons/x'

import type { LineSelection } from '../../../hooks/projects/useLineSelection'
import { quoteLines } from '../../../services/code/quotes'
import { relativeTo } from '../../../services/common/paths'
import { mentionFile } from '../../../services/projects/viewer/askAbout'
import type { FileLocation } from '../../../services/projects/viewer/fileLocation'
import { describeRange, readRange } from '../../../services/projects/viewer/selection'
import { CopyButton } from '../../ui/CopyButton'
import { IconButton } from '../../ui/IconButton'
import { AskBar } from './AskBar'
import { GoToLineButton } from './GoToLineButton'

interface Props {
  location: FileLocation
  text: string
  lines: string[]
  /** Undefined for rendered Markdown and for an empty file. */
  selection?: LineSelection
}

/** Copy and Ask buttons for the selected lines, or for the whole file if none are selected. */
export function TextFileBar({ location: { projectPath, path }, text, lines, selection }: Props) {
  const name = relativeTo(projectPath, path)

  if (!selection?.range) {
    return (
      <AskBar
        projectPath={projectPath}
        subject="this file"
        hint={selection && 'Tap a line to select it'}
        getMention={() => mentionFile(name)}
      >
        <CopyButton label="Copy file" kind="secondary" readText={() => text} />
        {selection && <GoToLineButton lineCount={lines.length} onGo={selection.goTo} />}
      </AskBar>
    )
  }

  const { range } = selection
  return (
    <AskBar
      projectPath={projectPath}
      subject={describeRange(range)}
      hint="Tap another line to select up to it"
      getMention={() => quoteLines(name, range.first, range.last, readRange(lines, range))}
    >
      <CopyButton
        label={`Copy ${describeRange(range)}`}
        kind="secondary"
        readText={() => readRange(lines, range)}
      />
      <IconButton label="Clear selection" icon={X} onPress={selection.clear} />
    </AskBar>
  )
}
