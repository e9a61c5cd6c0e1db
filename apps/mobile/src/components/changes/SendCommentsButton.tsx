import { countOf } from '@farperch/protocol'
import Send from 'lucide-react-native/icons/send'
import { useState } from 'react'

import { useWrittenComments } from '../../hooks/changes/useWrittenComments'
import { useAction } from '../../hooks/common/useAction'
import { useMac } from '../../hooks/common/useMac'
import { useRoomForText } from '../../hooks/common/useRoomForText'
import { useShowTab } from '../../hooks/common/useShowTab'
import { Button, type ButtonProps } from '../ui/Button'
import { SendCommentsSheet } from './SendCommentsSheet'

/** On a narrower phone, or with larger text, the label needs the icon's room. */
const MIN_WIDTH_FOR_ICON = 375

interface Props extends Pick<ButtonProps, 'kind' | 'style'> {
  projectPath: string
  /** The chat that the review began in. With none, the user chooses. */
  sessionId?: string
}

/** "Send 3 comments". It shows nothing while the project has none. */
export function SendCommentsButton({ projectPath, sessionId, ...button }: Props) {
  const { review } = useMac()
  const comments = useWrittenComments(projectPath)
  const hasRoomForIcon = useRoomForText().width >= MIN_WIDTH_FOR_ICON
  const showTab = useShowTab()
  const [isChoosing, setIsChoosing] = useState(false)

  async function sendTo(chosenId?: string): Promise<void> {
    await review.send(projectPath, chosenId)
    setIsChoosing(false)
    showTab('Chat')
  }
  const send = useAction(sendTo)

  return (
    <>
      {comments.length > 0 && (
        <Button
          label={`Send ${countOf(comments.length, 'comment')}`}
          icon={hasRoomForIcon ? Send : undefined}
          isBusy={send.isRunning}
          onPress={() => (sessionId ? send.run(sessionId) : setIsChoosing(true))}
          {...button}
        />
      )}
      {isChoosing && (
        <SendCommentsSheet
          projectPath={projectPath}
          onSend={sendTo}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  )
}
