import type { FarperchError } from '@farperch/protocol'
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus'
import { StyleSheet, View } from 'react-native'

import { useAskInProject } from '../../hooks/projects/useAskInProject'
import { splitFailure, toFailureTitle } from '../../services/git/describeGit'
import { codeSurface, space } from '../../theme'
import { Button } from '../ui/Button'
import { LongText } from '../ui/LongText'
import { Sheet } from '../ui/Sheet'
import { TextWithCode } from '../ui/TextWithCode'

interface Props {
  projectPath: string
  error?: FarperchError
  /** The failed action, which completes "I tried to…" in the prompt to the agent. */
  attempt: string
  /** Closes the enclosing sheet before the chat opens. */
  onClose: () => void
}

/** Git's output or a list of files, as wrapped and selectable text. */
export function GitOutput({ children }: { children: string }) {
  return (
    <View style={styles.output}>
      <LongText variant="code" tone="secondary" selectable>
        {children}
      </LongText>
    </View>
  )
}

/** Shows why a git action failed, with git's output. Renders nothing without an error. */
export function GitFailure({ projectPath, error, attempt, onClose }: Props) {
  const ask = useAskInProject(projectPath)
  if (!error) return null

  const { sentence, output } = splitFailure(error)

  function askAgent(): void {
    const prompt = `I tried to ${attempt}, and got: “${sentence}” Fix the cause. Don’t force-push, skip hooks or drop my changes.`
    onClose()
    ask.run(prompt, ...(output === '' ? [] : [{ source: 'git', text: output }]))
  }

  return (
    <>
      <TextWithCode role="alert" tone="failed">
        {sentence}
      </TextWithCode>
      {error.code === 'rejected' && (
        <Button kind="primary" label="Ask the agent" icon={MessageSquarePlus} onPress={askAgent} />
      )}
      {output !== '' && <GitOutput>{output}</GitOutput>}
    </>
  )
}

/** GitFailure in a sheet, for an action that has no sheet of its own. */
export function GitFailureSheet(props: Required<Props>) {
  return (
    <Sheet title={toFailureTitle(props.attempt, props.error)} onClose={props.onClose}>
      <GitFailure {...props} />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  output: { ...codeSurface, paddingHorizontal: space.md, paddingVertical: 10 },
})
