import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { useScaledSize } from '../../../hooks/common/useScaledSize'
import { useAskInProject } from '../../../hooks/projects/useAskInProject'
import type { Quote } from '../../../types/draft'
import { Button, type ButtonProps } from '../../ui/Button'
import { BottomBar } from './BottomBar'

/** Below this width, the icon is hidden so that the label fits. */
const MIN_WIDTH_FOR_ICON = 375

interface AskButtonProps extends Pick<ButtonProps, 'style'> {
  projectPath: string
  /** Completes the button's label, as in "Ask about lines 8–10". */
  subject: string
  /** Returns the text or quote to add to the draft. */
  getMention: () => string | Quote
}

interface AskBarProps extends AskButtonProps {
  hint?: ReactNode
  /** Icon buttons, rendered before the Ask button. */
  children?: ReactNode
}

export function AskButton({ projectPath, subject, getMention, style }: AskButtonProps) {
  const hasRoomForIcon = useScaledSize().width >= MIN_WIDTH_FOR_ICON
  const ask = useAskInProject(projectPath)

  return (
    <Button
      kind="primary"
      icon={hasRoomForIcon ? MessageSquarePlus : undefined}
      label={`Ask about ${subject}`}
      onPress={() => ask.run(getMention())}
      style={style}
    />
  )
}

export function AskBar({ hint, children, ...button }: AskBarProps) {
  return (
    <BottomBar hint={hint}>
      {children}
      <AskButton {...button} style={styles.ask} />
    </BottomBar>
  )
}

const styles = StyleSheet.create({
  ask: { flex: 1 },
})
