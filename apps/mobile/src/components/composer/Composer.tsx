import AtSign from 'lucide-react-native/icons/at-sign'
import ImagePlus from 'lucide-react-native/icons/image-plus'
import { useRef } from 'react'
import { StyleSheet, type TextInput, View } from 'react-native'
import { useStore } from 'zustand'

import { useMac } from '../../hooks/common/useMac'
import { useAttaching } from '../../hooks/composer/useAttaching'
import { useTyping } from '../../hooks/composer/useTyping'
import { useConnection } from '../../hooks/connection/useConnection'
import { useAgentLabel } from '../../hooks/sessions/useAgentLabel'
import {
  completeTrigger,
  findTrigger,
  startMention,
  type Typing,
} from '../../services/composer/autocomplete'
import { EMPTY_DRAFT } from '../../services/composer/draftService'
import { describeLength, findSendBlocker, isBlankDraft } from '../../services/composer/sendRules'
import { maxTextScales, radius, row, space, TOUCH_TARGET } from '../../theme'
import { Glass } from '../ui/Glass'
import { IconButton } from '../ui/IconButton'
import { Input } from '../ui/Input'
import { AttachTray } from './AttachTray'
import { ChatOptionsButton } from './ChatOptionsButton'
import { DictateButton } from './DictateButton'
import { DraftImages } from './DraftImages'
import { DraftQuotes } from './DraftQuotes'
import { SendButton, StopButton } from './SendButton'
import { SendStatus } from './SendStatus'
import { Suggestions } from './Suggestions'

export function Composer() {
  const { sessions, composer, chat } = useMac()
  const session = useStore(sessions.store, (state) => state.current)
  const draft = useStore(composer.draftStore, (state) => state[session.id] ?? EMPTY_DRAFT)
  const acceptsImages = useStore(
    composer.chatOptionStore,
    ({ capabilities }) => capabilities?.acceptsImages,
  )
  const isWorking = useStore(chat.activityStore, ({ bySession }) => session.id in bySession)
  const agentLabel = useAgentLabel(session.agentId)
  const { offlineReason } = useConnection()

  const field = useRef<TextInput>(null)
  const { typing, edit, fieldProps } = useTyping(session.id, draft.text)
  const trigger = findTrigger(typing)
  const attaching = useAttaching(session.id)

  const blocker = findSendBlocker(draft, { agentLabel, acceptsImages, offlineReason })
  const canSend = !blocker && !isBlankDraft(draft) && !attaching.isRunning

  function editAndFocus(next: Typing, mentionedPath?: string): void {
    attaching.close()
    edit(next, mentionedPath)
    field.current?.focus()
  }

  function mention(): void {
    editAndFocus(trigger?.kind === 'file' ? typing : startMention(typing))
  }

  return (
    <Glass style={styles.composer}>
      {attaching.isOpen && (
        <AttachTray attaching={attaching} agentLabel={agentLabel} acceptsImages={acceptsImages} />
      )}
      {trigger && !attaching.isOpen ? (
        <Suggestions
          key={`${session.id} ${session.agentId}`}
          trigger={trigger}
          agentLabel={agentLabel}
          onPick={(word, path) => editAndFocus(completeTrigger(typing, trigger, word), path)}
        />
      ) : (
        <DraftImages sessionId={session.id} images={draft.images} isAdding={attaching.isRunning} />
      )}
      <DraftQuotes sessionId={session.id} />
      <View style={styles.fieldRoom}>
        <Input
          {...fieldProps}
          ref={field}
          multiline
          aria-label="Message"
          placeholder={`Message ${agentLabel}`}
          onChange={attaching.close}
          maxFontSizeMultiplier={maxTextScales.bar}
          style={styles.field}
        />
      </View>
      <SendStatus blocker={blocker} length={describeLength(draft)} />
      <View style={styles.tools}>
        <IconButton
          kind="quiet"
          label="Attach image"
          icon={ImagePlus}
          tone={attaching.isOpen ? 'accent' : undefined}
          aria-expanded={attaching.isOpen}
          onPress={attaching.toggle}
        />
        <IconButton kind="quiet" label="Mention a file" icon={AtSign} onPress={mention} />
        <ChatOptionsButton agentId={session.agentId} agentLabel={agentLabel} />
        {isWorking && <StopButton sessionId={session.id} />}
        <DictateButton sessionId={session.id} />
        <SendButton
          session={session}
          canSend={canSend}
          blocker={blocker}
          onSend={attaching.close}
        />
      </View>
    </Glass>
  )
}

const styles = StyleSheet.create({
  // Above a small phone's keyboard, the rest gives way so that the buttons stay in view.
  composer: {
    flexShrink: 1,
    marginHorizontal: space.md,
    marginBottom: 10,
    borderRadius: radius.composer,
  },
  // The text scrolls, so it gives way well before the thumbnails do.
  fieldRoom: { flexShrink: 100, minHeight: TOUCH_TARGET },
  field: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    maxHeight: 176,
    paddingHorizontal: space.inset,
    paddingTop: space.inset,
    paddingBottom: space.xs,
    textAlignVertical: 'top',
  },
  tools: { ...row, paddingLeft: 2, paddingRight: 6, paddingBottom: 6 },
})
