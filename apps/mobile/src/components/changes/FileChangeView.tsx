import type { ChangedFile, ExplainedDiff } from '@farperch/protocol'
import Equal from 'lucide-react-native/icons/equal'
import FileX from 'lucide-react-native/icons/file-x'
import FolderGit2 from 'lucide-react-native/icons/folder-git-2'

import { useDiff } from '../../hooks/changes/useChanges'
import { usePushScreen } from '../../hooks/common/usePushScreen'
import type { FileChange } from '../../services/changes/changeService'
import { hasTextDiff } from '../../services/changes/describeChanges'
import { relativeTo } from '../../services/common/paths'
import { FileQueryView } from '../projects/viewer/FileQueryView'
import { Button } from '../ui/Button'
import { Notice } from '../ui/Notice'
import { DiffList } from './DiffList'
import { ImageDiff } from './ImageDiff'

interface Props {
  change: FileChange
  file: ChangedFile
  onOpenLine?: (line: number) => void
}

function explainNoLines(
  { mark, oldPath }: ChangedFile,
  { notes = [] }: ExplainedDiff,
  projectPath: string,
) {
  if (notes.length > 0) return notes.join(' ')
  if (oldPath) return `The file was only moved, from ${relativeTo(projectPath, oldPath)}.`

  return mark === 'added' || mark === 'deleted' ? 'The file is empty.' : 'Its text is as it was.'
}

function TextDiff({ change, file, onOpenLine }: Props) {
  const { projectPath } = change

  return (
    <FileQueryView query={useDiff(change, file)} subject="the diff">
      {(diff) =>
        diff.hunks.length > 0 ? (
          <DiffList projectPath={projectPath} diff={diff} onOpenLine={onOpenLine} />
        ) : (
          <Notice
            icon={Equal}
            title="No lines changed"
            message={explainNoLines(file, diff, projectPath)}
          />
        )
      }
    </FileQueryView>
  )
}

/** Renders a file's text diff or image diff, or explains why it has neither. */
export function FileChangeView(props: Props) {
  const { path, note } = props.file
  const push = usePushScreen()

  if (hasTextDiff(props.file)) return <TextDiff {...props} />

  if (note === 'skipped') {
    return (
      <Notice
        icon={FileX}
        title="Not in the snapshot"
        message="The turn changed it, but the Mac keeps no copy of what is over 5 MB, ignored, stored by a git filter, or in another repository."
      />
    )
  }
  if (note === 'submodule' || note === 'repository') {
    const inside = { projectPath: path, source: { scope: 'uncommitted' } }

    return (
      <Notice
        icon={FolderGit2}
        title="A repository of its own"
        message="Its files are committed there, not in this project."
      >
        <Button label="Show its changes" onPress={() => push('Diff', inside)} />
      </Notice>
    )
  }

  return <ImageDiff change={props.change} file={props.file} />
}
