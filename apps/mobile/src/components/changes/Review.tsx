import { type ChangedFile, countOf, type FileDiff } from '@farperch/protocol'
import { useNavigation } from '@react-navigation/native'
import CheckCheck from 'lucide-react-native/icons/check-check'
import FileCode from 'lucide-react-native/icons/file-code'
import TextWrap from 'lucide-react-native/icons/text-wrap'
import X from 'lucide-react-native/icons/x'
import { useState } from 'react'
import { useStore } from 'zustand'

import { useChanges, useDiff } from '../../hooks/changes/useChanges'
import { useApp } from '../../hooks/common/useApp'
import { usePane } from '../../hooks/common/usePane'
import { toFileChange } from '../../services/changes/changeService'
import {
  countFiles,
  describeSource,
  hasTextDiff,
  isLive,
} from '../../services/changes/describeChanges'
import { fileNameOf } from '../../services/common/paths'
import { shownData } from '../../services/connection/queries'
import type { ChangeListing, ChangeSource } from '../../types/changes'
import { QueryView } from '../connection/QueryView'
import { Button } from '../ui/Button'
import { IconButton } from '../ui/IconButton'
import { IconSwitch } from '../ui/IconSwitch'
import { Notice } from '../ui/Notice'
import { ScreenHeader } from '../ui/ScreenHeader'
import { FilePicker } from './ChangeSidebar'
import { FileChangeView } from './FileChangeView'
import { ReviewBar } from './ReviewBar'
import { SendCommentsButton } from './SendCommentsButton'

export interface ReviewProps {
  projectPath: string
  source: ChangeSource
  /** The file to show. Defaults to the first. */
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

function FileReview({ projectPath, source, listing, file }: FileProps) {
  const { path, mark, note } = file
  const navigation = useNavigation()
  const { settings } = useApp()
  const { wrapsLines } = useStore(settings.store)
  const change = toFileChange(projectPath, source, listing, file)
  const diff = shownData(useDiff(change, file))

  const position = `file ${listing.files.indexOf(file) + 1} of ${countFiles(listing).toLocaleString('en-US')}`
  const isFolder = note === 'submodule' || note === 'repository'
  const canOpen = !isFolder && (mark !== 'deleted' || note === 'untracked')
  const openFile = (line?: number) => navigation.navigate('File', { path, line, projectPath })
  // A commit's or a turn's line numbers may be out of date, so the file opens at the top.
  const firstLine = diff && isLive(source) ? findFirstChangedLine(diff) : undefined

  return (
    <>
      <ScreenHeader
        title={fileNameOf(path)}
        subtitle={`${describeSource(source, listing)} · ${position}`}
      >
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

/** Shows a source's diffs one file at a time, with a bar for sending review comments. */
export function Review(props: ReviewProps) {
  const { projectPath, source, path, sessionId, onPathChange } = props
  const query = useChanges(projectPath, source)
  const listing = shownData(query)
  const file = listing?.files.find((each) => path === undefined || each.path === path)
  const { hasSidebar } = usePane()
  const [isPicking, setIsPicking] = useState(false)

  function pick(chosenPath: string): void {
    setIsPicking(false)
    onPathChange(chosenPath)
  }

  if (listing && isPicking && !hasSidebar) {
    return (
      <>
        <ScreenHeader
          title={describeSource(source, listing)}
          subtitle={countOf(countFiles(listing), 'changed file')}
          hasBackButton={false}
        >
          <IconButton label="Close the list" icon={X} onPress={() => setIsPicking(false)} />
        </ScreenHeader>
        <FilePicker
          projectPath={projectPath}
          files={listing.files}
          path={path}
          onPathChange={pick}
        />
      </>
    )
  }
  if (listing && file) {
    return (
      <>
        <FileReview key={file.path} {...props} listing={listing} file={file} />
        <ReviewBar
          {...props}
          listing={listing}
          file={file}
          onShowFiles={() => setIsPicking(true)}
        />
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
