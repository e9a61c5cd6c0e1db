import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { useScaledSize } from '../../../hooks/common/useScaledSize'
import { useAskInProject } from '../../../hooks/projects/useAskInProject'
import type { Quote } from '../../../types/draft'
import { Button } from '../../ui/Button'
import { BottomBar } from './BottomBar'

/** Below this width, the icon is hidden so that the label fits. */
const MIN_WIDTH_FOR_ICON = 375

interface Props {
  projectPath: string
  /** Completes the button's label, as in "Ask about lines 8–10". */
  subject: string
  /** Returns the text or quote to add to the draft. */
  getMention: () => string | Quote
  hint?: ReactNode
  /** Icon buttons, rendered before the Ask button. */
  children?: ReactNode
}

export function AskBar({ projectPath, subject, getMention, hint, children }: Props) {
  const hasRoomForIcon = useScaledSize().width >= MIN_WIDTH_FOR_ICON
  const ask = useAskInProject(projectPath)

  return (
    <BottomBar hint={hint}>
      {children}
      <Button
        kind="primary"
        icon={hasRoomForIcon ? MessageSquarePlus : undefined}
        label={`Ask about ${subject}`}
        onPress={() => ask.run(getMention())}
        style={styles.ask}
      />
    </BottomBar>
  )
}

const styles = StyleSheet.create({
  ask: { flex: 1 },
})
