import GitBranchPlus from 'lucide-react-native/icons/git-branch-plus'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'

import { useMac } from '../../hooks/common/useMac'
import { useBranchState } from '../../hooks/git/useBranchState'
import { useChatProjectPath } from '../../hooks/sessions/useChatProjectPath'
import { shownData } from '../../services/connection/queries'
import { suggestBranchName } from '../../services/git/describeGit'
import { space, TOUCH_TARGET } from '../../theme'
import { Button } from '../ui/Button'
import { Text } from '../ui/Text'
import { BranchNameSheet } from './BranchNameSheet'

const NO_IGNORED_FILES = 'Ignored files, such as .env and installed packages,'

function NewBranchButton({ projectPath }: { projectPath: string }) {
  const { git, sessions, composer } = useMac()
  const headId = shownData(useBranchState(projectPath))?.headId
  const [suggestion, setSuggestion] = useState<string>()
  if (!headId) return null

  function askForName(): void {
    const draft = composer.drafts.read(sessions.store.getState().current.id)
    setSuggestion(suggestBranchName(draft.text))
  }

  async function moveChat(typedName: string): Promise<void> {
    await composer.drafts.switchTo({ projectPath: await git.addWorktree(projectPath, typedName) })
  }

  return (
    <>
      <Button
        label="On a new branch"
        icon={GitBranchPlus}
        onPress={askForName}
        style={styles.offer}
      />
      {suggestion !== undefined && (
        <BranchNameSheet
          title="On a new branch"
          explanation={`This chat gets a git worktree: its own copy of the last commit, so it can work beside other chats. ${NO_IGNORED_FILES} and uncommitted changes won’t be in it.`}
          initialText={suggestion}
          onSubmit={moveChat}
          onClose={() => setSuggestion(undefined)}
        />
      )}
    </>
  )
}

/** Offers to move an empty chat to a worktree. Inside one, notes that ignored files are missing. */
export function NewBranchOffer() {
  const projectPath = useChatProjectPath()
  const isInWorktree = useStore(useMac().projects.store, ({ projects }) =>
    projects.some(({ path, worktree }) => path === projectPath && worktree),
  )
  if (!projectPath) return null
  if (!isInWorktree) return <NewBranchButton projectPath={projectPath} />

  return (
    <Text variant="small" tone="faint" style={styles.note}>
      This is a worktree. {NO_IGNORED_FILES} aren’t copied into it.
    </Text>
  )
}

const styles = StyleSheet.create({
  offer: { alignSelf: 'center', minHeight: TOUCH_TARGET, marginTop: space.xs },
  note: { textAlign: 'center' },
})
