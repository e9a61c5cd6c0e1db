import Copy from 'lucide-react-native/icons/copy'
import Pencil from 'lucide-react-native/icons/pencil'
import Share from 'lucide-react-native/icons/share'
import TextCursor from 'lucide-react-native/icons/text-cursor'
import { useState } from 'react'
import { Platform } from 'react-native'

import { useAction } from '../../hooks/common/useAction'
import { useApp } from '../../hooks/common/useApp'
import { useMac } from '../../hooks/common/useMac'
import type { Block } from '../../services/chat/transcript/blocks'
import { toPlainText } from '../../services/code/markdown/blocks'
import { parseMarkdown } from '../../services/code/markdown/markdownStream'
import { textVariants } from '../../theme'
import type { Prompt } from '../../types/chat'
import { ActionSheet } from '../ui/ActionSheet'
import { Input } from '../ui/Input'
import { Sheet } from '../ui/Sheet'
import { Text } from '../ui/Text'

/** iOS needs an input to select part of the text. On Android, a read-only input ignores touches. */
function SelectableText({ text }: { text: string }) {
  if (Platform.OS !== 'ios') return <Text selectable>{text}</Text>

  return <Input readOnly multiline scrollEnabled={false} value={text} style={textVariants.body} />
}

/** The menu for the whole message that contains `block`. Closed while `block` is undefined. */
export function MessageMenu({ block, onClose }: { block?: Block; onClose: () => void }) {
  const { device, settings } = useApp()
  const { chat, composer, sessions } = useMac()
  const [textToSelect, setTextToSelect] = useState<string>()
  const share = useAction((text: string) => device.share(text))
  const edit = useAction((prompt: Prompt) =>
    composer.drafts.restore(sessions.store.getState().current.id, prompt),
  )

  function copy(text: string): void {
    device.clipboard.write(text)
    settings.playHaptic('tap')
  }

  if (textToSelect !== undefined) {
    return (
      <Sheet title="Select text" onClose={() => setTextToSelect(undefined)}>
        <SelectableText text={textToSelect} />
      </Sheet>
    )
  }
  if (!block) return null

  const prompt = 'prompt' in block ? block.prompt : undefined
  const text = prompt?.text ?? chat.transcript.readReplyText(block.turnId)
  const textActions = [
    { label: 'Copy', icon: Copy, onPress: () => copy(text) },
    {
      label: 'Select text',
      icon: TextCursor,
      onPress: () => setTextToSelect(prompt ? text : toPlainText(parseMarkdown(text))),
    },
    { label: 'Share', icon: Share, onPress: () => share.run(text) },
  ]
  const actions = text === '' ? [] : textActions
  if (prompt) {
    actions.unshift({ label: 'Edit and send again', icon: Pencil, onPress: () => edit.run(prompt) })
  }

  return (
    <ActionSheet title={prompt ? 'Your prompt' : 'Reply'} onClose={onClose} actions={actions} />
  )
}
