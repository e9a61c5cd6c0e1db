import type { ChangedFile } from '@farperch/protocol'
import { useNavigation } from '@react-navigation/native'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import List from 'lucide-react-native/icons/list'
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus'
import { StyleSheet } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'

import { useWrittenComments } from '../../hooks/changes/useWrittenComments'
import { useAction } from '../../hooks/common/useAction'
import { useMac } from '../../hooks/common/useMac'
import { usePane } from '../../hooks/common/usePane'
import { useScaledSize } from '../../hooks/common/useScaledSize'
import { useAskInProject } from '../../hooks/projects/useAskInProject'
import { useOpenSession } from '../../hooks/sessions/useOpenSession'
import { describeFile, hasTextDiff, mentionChange } from '../../services/changes/describeChanges'
import { relativeTo } from '../../services/common/paths'
import type { ChangeListing, ChangeSource } from '../../types/changes'
import { BottomBar } from '../projects/viewer/BottomBar'
import { Button } from '../ui/Button'
import { IconButton } from '../ui/IconButton'
import { SendCommentsButton } from './SendCommentsButton'

/** Below this height, the bar hides while the keyboard is open, to leave room for the comment. */
const MIN_HEIGHT_FOR_BAR_ON_KEYBOARD = 460
/** Above this count, an "All files" button replaces "Previous file". */
const MAX_FILES_TO_STEP_THROUGH = 5

interface Props {
  projectPath: string
  source: ChangeSource
  sessionId?: string
  listing: ChangeListing
  file: ChangedFile
  onPathChange: (path?: string) => void
  onShowFiles: () => void
}

/** The main button when there are no comments: Ask, or Commit at the end of a chat's review. */
function NextStep({ projectPath, source, sessionId, listing: { files, turn }, file }: Props) {
  const navigation = useNavigation()
  const { drafts } = useMac().composer
  const askInProject = useAskInProject(projectPath)
  const openSession = useOpenSession()

  const ask = useAction(async () => {
    const mention = mentionChange(relativeTo(projectPath, file.path), source)
    if (!sessionId) return askInProject.run(mention)

    await drafts.add(sessionId, mention)
    openSession(sessionId)
  })

  const offersCommit = sessionId !== undefined && file === files.at(-1) && !turn?.isUndone
  if (!offersCommit) {
    return <Button label="Ask about this diff" onPress={ask.run} style={styles.main} />
  }

  return (
    <>
      <IconButton label="Ask about this diff" icon={MessageSquarePlus} onPress={ask.run} />
      <Button
        kind="primary"
        label="Commit…"
        onPress={() => navigation.navigate('Project', { path: projectPath, section: 'changes' })}
        style={styles.main}
      />
    </>
  )
}

/** The controls under a diff. */
export function ReviewBar(props: Props) {
  const { projectPath, sessionId, listing, file, onPathChange, onShowFiles } = props
  const hasComments = useWrittenComments(projectPath).length > 0
  const { hasSidebar } = usePane()
  const isKeyboardOpen = useKeyboardState(({ isVisible }) => isVisible)
  const isShort = useScaledSize().height < MIN_HEIGHT_FOR_BAR_ON_KEYBOARD
  if (isKeyboardOpen && isShort) return null

  const index = listing.files.indexOf(file)
  const [previous, next] = [listing.files[index - 1], listing.files[index + 1]]
  const hint = [describeFile(projectPath, file), hasTextDiff(file) && 'Tap a line to comment']

  return (
    <BottomBar
      hint={hasComments || (isShort && hasSidebar) ? undefined : hint.filter(Boolean).join(' · ')}
    >
      {listing.files.length > MAX_FILES_TO_STEP_THROUGH && !hasSidebar ? (
        <IconButton label="All files" icon={List} onPress={onShowFiles} />
      ) : (
        <IconButton
          label="Previous file"
          icon={ChevronUp}
          disabled={!previous}
          onPress={() => onPathChange(previous?.path)}
        />
      )}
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
      {!hasComments && <NextStep {...props} />}
    </BottomBar>
  )
}

const styles = StyleSheet.create({
  main: { flex: 1 },
})
