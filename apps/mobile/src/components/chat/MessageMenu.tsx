import Copy from 'lucide-react-native/icons/copy'
import Share from 'lucide-react-native/icons/share'

import { useAction } from '../../hooks/common/useAction'
import { useApp } from '../../hooks/common/useApp'
import { useMac } from '../../hooks/common/useMac'
import type { Block } from '../../services/chat/transcript/blocks'
import { ActionSheet } from '../ui/ActionSheet'

/** Acts on the whole message that the pressed block is part of. */
export function MessageMenu({ block, onClose }: { block: Block; onClose: () => void }) {
  const { device, settings } = useApp()
  const { transcript } = useMac().chat
  const isPrompt = block.kind === 'prompt'
  const readText = () => (isPrompt ? block.prompt.text : transcript.readReplyText(block.turnId))
  const share = useAction(() => device.share(readText()))

  function copy(): void {
    device.clipboard.write(readText())
    settings.playHaptic('tap')
  }

  return (
    <ActionSheet
      title={isPrompt ? 'Your prompt' : 'Reply'}
      onClose={onClose}
      actions={[
        { label: 'Copy', icon: Copy, onPress: copy },
        { label: 'Share', icon: Share, onPress: share.run },
      ]}
    />
  )
}
