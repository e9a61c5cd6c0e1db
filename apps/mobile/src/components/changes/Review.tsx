import type { ChangedFile, FileDiff } from '@farperch/protocol'
import { useNavigation } from '@react-navigation/native'
import CheckCheck from 'lucide-react-native/icons/check-check'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import FileCode from 'lucide-react-native/icons/file-code'
import TextWrap from 'lucide-react-native/icons/text-wrap'
import { StyleSheet } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { useStore } from 'zustand'

import { useChanges } from '../../hooks/changes/useChanges'
import { useDiff } from '../../hooks/changes/useDiff'
import { useWrittenComments } from '../../hooks/changes/useWrittenComments'
import { useAction } from '../../hooks/common/useAction'
import { useApp } from '../../hooks/common/useApp'
import { useMac } from '../../hooks/common/useMac'
import { useRoomForText } from '../../hooks/common/useRoomForText'
import { useAskInProject } from '../../hooks/projects/useAskInProject'
import { useOpenSession } from '../../hooks/sessions/useOpenSession'
import { toFileChange } from '../../services/changes/changeService'
import {
  countFiles,
  describeFile,
  describeSource,
  hasTextDiff,
  isLive,
  mentionChange,
} from '../../services/changes/describeChanges'
import { fileNameOf, relativeTo } from '../../services/common/paths'
import { shownData } from '../../services/connection/queries'
import type { ChangeListing, ChangeSource } from '../../types/changes'
import { QueryView } from '../connection/QueryView'
import { BottomBar } from '../projects/viewer/BottomBar'
import { Button } from '../ui/Button'
import { IconButton } from '../ui/IconButton'
import { IconSwitch } from '../ui/IconSwitch'
import { Notice } from '../ui/Notice'
import { ScreenHeader } from '../ui/ScreenHeader'
import { FileChangeView } from './FileChangeView'
import { SendCommentsButton } from './SendCommentsButton'

/** With less, as on a phone on its side, the keyboard and the bar would leave a comment no room. */
const MIN_HEIGHT_FOR_BAR_ON_KEYBOARD = 460

export interface ReviewProps {
  projectPath: string
  source: ChangeSource
  /** The file to show: by default, the first. */
  path?: string
  /** The chat that the user came from, which gets the comments. */
  sessionId?: string
  onPathChange: (path?: string) => void
}

interface FileProps extends ReviewProps {
  listing: ChangeListing
  file: ChangedFile
}

function findFirstChangedLine({ hunks: [first] }: FileDiff): number | undefined {
  if (first?.newStart === undefined) return undefined

  return first.newStart + first.lines.findIndex(({ kind }) => kind !== 'context')
}

function ReviewBar({
  projectPath,
  source,
  sessionId,
  onPathChange,
  listing: { files },
  file,
}: FileProps) {
  const { drafts } = useMac().composer
  const hasComments = useWrittenComments(projectPath).length > 0
  const askInProject = useAskInProject(projectPath)
  const openSession = useOpenSession()
  const isKeyboardOpen = useKeyboardState(({ isVisible }) => isVisible)
  const isShort = useRoomForText().height < MIN_HEIGHT_FOR_BAR_ON_KEYBOARD
  const index = files.indexOf(file)
  const [previous, next] = [files[index - 1], files[index + 1]]

  const ask = useAction(async () => {
    const mention = mentionChange(relativeTo(projectPath, file.path), source)
    if (!sessionId) return askInProject.run(mention)

    await drafts.add(sessionId, mention)
    openSession(sessionId)
  })
  const hint = [describeFile(projectPath, file), hasTextDiff(file) && 'Tap a line to comment']
  if (isKeyboardOpen && isShort) return null

  return (
    <BottomBar hint={hasComments ? undefined : hint.filter(Boolean).join(' · ')}>
      <IconButton
        label="Previous file"
        icon={ChevronUp}
        disabled={!previous}
        onPress={() => onPathChange(previous?.path)}
      />
      <IconButton
        label="Next file"
        icon={ChevronDown}
        disabled={!next}
        onPress={() => onPathChange(next?.path)}
      />
      <SendCommentsButton
        kind="primary"
        projectPath={projectPath}
        sessionId={sessionId}
        style={styles.main}
      />
      {!hasComments && <Button label="Ask about this diff" onPress={ask.run} style={styles.main} />}
    </BottomBar>
  )
}

function FileReview({ projectPath, source, listing, file }: FileProps) {
  const { path, mark, note } = file
  const navigation = useNavigation()
  const { settings } = useApp()
  const { wrapsLines } = useStore(settings.store)
  const change = toFileChange(projectPath, source, listing, file)
  const diff = shownData(useDiff(change, file))

  const place = `file ${listing.files.indexOf(file) + 1} of ${countFiles(listing).toLocaleString('en-US')}`
  const isFolder = note === 'submodule' || note === 'repository'
  const canOpen = !isFolder && (mark !== 'deleted' || note === 'untracked')
  const openFile = (line?: number) => navigation.navigate('File', { path, line, projectPath })
  // The lines of a commit or of a turn may have moved since, so today's file opens at its top.
  const firstLine = diff && isLive(source) ? findFirstChangedLine(diff) : undefined

  return (
    <>
      <ScreenHeader title={fileNameOf(path)} subtitle={`${describeSource(source)} · ${place}`}>
        {canOpen && (
          <IconButton label="Open file" icon={FileCode} onPress={() => openFile(firstLine)} />
        )}
        {hasTextDiff(file) && (
          <IconSwitch
            label="Wrap lines"
            icon={TextWrap}
            isOn={wrapsLines}
            onPress={() => settings.change({ wrapsLines: !wrapsLines })}
          />
        )}
      </ScreenHeader>
      <FileChangeView
        change={change}
        file={file}
        onOpenLine={isLive(source) ? openFile : undefined}
      />
    </>
  )
}

/** The diffs of one source, a file at a time, with the way to send their comments. */
export function Review(props: ReviewProps) {
  const { projectPath, source, path, sessionId, onPathChange } = props
  const query = useChanges(projectPath, source)
  const listing = shownData(query)
  const file = listing?.files.find((each) => path === undefined || each.path === path)

  if (listing && file) {
    return (
      <>
        <FileReview key={file.path} {...props} listing={listing} file={file} />
        <ReviewBar {...props} listing={listing} file={file} />
      </>
    )
  }

  return (
    <>
      <ScreenHeader title={fileNameOf(path ?? projectPath)} subtitle={describeSource(source)} />
      <QueryView query={query} subject="the changes">
        {({ files }) => (
          <Notice
            icon={CheckCheck}
            tone="good"
            title="No changes here"
            message="They have been committed or undone."
          >
            {files.length > 0 && (
              <Button label="Show the other files" onPress={() => onPathChange()} />
            )}
            <SendCommentsButton kind="primary" projectPath={projectPath} sessionId={sessionId} />
          </Notice>
        )}
      </QueryView>
    </>
  )
}

const styles = StyleSheet.create({
  main: { flex: 1 },
})
