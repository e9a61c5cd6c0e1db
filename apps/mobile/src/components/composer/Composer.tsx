import ImagePlus from 'lucide-react-native/icons/image-plus'
import { useRef, useState } from 'react'
import { Keyboard, StyleSheet, type TextInput, View } from 'react-native'
import { useStore } from 'zustand'

import { useIsShortWindow } from '../../hooks/common/useIsShortWindow'
import { useMac } from '../../hooks/common/useMac'
import { useTextScale } from '../../hooks/common/useTextScale'
import { useAttachTray } from '../../hooks/composer/useAttachTray'
import { useDraftField } from '../../hooks/composer/useDraftField'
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
import { ChatOptionsSheet } from './ChatOptionsSheet'
import { DictateButton } from './DictateButton'
import { DraftImages } from './DraftImages'
import { DraftQuotes } from './DraftQuotes'
import { ReadOnlyBar } from './ReadOnlyBar'
import { SendButton, SendStatus, StopButton } from './SendButton'
import { Suggestions } from './Suggestions'
import { ContextMeter, UsageSheet } from './Usage'

const MIN_WIDTH_FOR_LONG_PLACEHOLDER = 360
/** Below this width, not counting the Stop button, the mode goes under the project's name. */
const MIN_WIDTH_FOR_ONE_LINE_OPTIONS = 310
const FIELD_LINE_HEIGHT = 20

type SheetName = 'options' | 'usage'

/**
 * One line while the chat is idle or a request is pinned. The buttons move to a second line while
 * the user types or the agent works, except in landscape.
 */
export function Composer() {
  const { sessions, composer, chat } = useMac()
  const session = useStore(sessions.store, (state) => state.current)
  const draft = useStore(composer.draftStore, (state) => state[session.id] ?? EMPTY_DRAFT)
  const capabilities = useStore(composer.chatOptionStore, (state) => state.capabilities)
  const activity = useStore(chat.activityStore, ({ bySession }) => bySession[session.id])
  const agentLabel = useAgentLabel(session.agentId)
  const { offlineReason } = useConnection()
  const isShortWindow = useIsShortWindow()
  const textScale = Math.min(useTextScale(), maxTextScales.bar)

  const field = useRef<TextInput>(null)
  const { typing, isFocused, edit, fieldProps } = useDraftField(session.id, draft.text)
  const tray = useAttachTray(session.id)
  const [width, setWidth] = useState(Infinity)
  const [sheet, setSheet] = useState<SheetName>()

  const trigger = findTrigger(typing)
  const acceptsImages = capabilities?.acceptsImages
  const blocker = findSendBlocker(draft, { agentLabel, acceptsImages, offlineReason })
  const canSend = !blocker && !isBlankDraft(draft) && !tray.isRunning
  const isWorking = activity !== undefined
  const isActive = isFocused || activity === 'working' || session.isEmpty || draft !== EMPTY_DRAFT
  const isOneLine = !isActive || isShortWindow
  const isNarrow = width / textScale < MIN_WIDTH_FOR_LONG_PLACEHOLDER
  const hasRoomForMeter = !isOneLine || !(isActive || isWorking)
  const widthBesideStop = isWorking ? width - TOUCH_TARGET : width

  function editAndFocus(next: Typing, mentionedPath?: string): void {
    tray.close()
    edit(next, mentionedPath)
    field.current?.focus()
  }

  function showSheet(name: SheetName): void {
    Keyboard.dismiss()
    setSheet(name)
  }

  const attachButton = (
    <IconButton
      kind="quiet"
      label="Attach image"
      icon={ImagePlus}
      tone={tray.isOpen ? 'accent' : undefined}
      aria-expanded={tray.isOpen}
      onPress={tray.toggle}
    />
  )

  return (
    <Glass
      style={[styles.composer, isShortWindow && styles.shortComposer]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {activity !== 'waiting' && <ReadOnlyBar key={session.id} agentLabel={agentLabel} />}
      {tray.isOpen && (
        <AttachTray
          tray={tray}
          agentLabel={agentLabel}
          acceptsImages={acceptsImages}
          onMention={() => editAndFocus(trigger?.kind === 'file' ? typing : startMention(typing))}
        />
      )}
      {trigger && !tray.isOpen && (
        <Suggestions
          key={`${session.id} ${session.agentId}`}
          trigger={trigger}
          agentLabel={agentLabel}
          onPick={(word, path) => editAndFocus(completeTrigger(typing, trigger, word), path)}
        />
      )}
      <DraftImages sessionId={session.id} images={draft.images} isAdding={tray.isRunning} />
      <DraftQuotes sessionId={session.id} />
      <SendStatus blocker={blocker} length={describeLength(draft)} />
      <View style={isOneLine ? styles.oneLine : styles.twoLines}>
        {isOneLine && attachButton}
        <Input
          {...fieldProps}
          ref={field}
          multiline
          aria-label="Message"
          placeholder={isOneLine && isNarrow ? 'Message' : `Message ${agentLabel}`}
          onChange={tray.close}
          maxFontSizeMultiplier={maxTextScales.bar}
          style={[
            styles.field,
            isOneLine ? styles.fieldBesideTools : styles.fieldAboveTools,
            isOneLine &&
              draft.text === '' && { height: 2 * space.md + FIELD_LINE_HEIGHT * textScale },
          ]}
        />
        <View style={[row, isOneLine && styles.toolsBesideField]}>
          {!isOneLine && attachButton}
          {isActive && (
            <ChatOptionsButton
              session={session}
              isStacked={isOneLine || widthBesideStop / textScale < MIN_WIDTH_FOR_ONE_LINE_OPTIONS}
              onPress={() => showSheet('options')}
            />
          )}
          {/* The meter replaces Stop when a turn ends. The key makes it ignore a tap meant for Stop. */}
          {hasRoomForMeter && (
            <ContextMeter
              key={String(isWorking)}
              usage={session.usage}
              onPress={() => showSheet('usage')}
            />
          )}
          {isWorking && <StopButton key={session.id} sessionId={session.id} />}
          <DictateButton sessionId={session.id} />
          <SendButton session={session} canSend={canSend} blocker={blocker} onSend={tray.close} />
        </View>
      </View>
      {sheet === 'options' && (
        <ChatOptionsSheet agentLabel={agentLabel} onClose={() => setSheet(undefined)} />
      )}
      {sheet === 'usage' && (
        <UsageSheet
          usage={session.usage}
          agentLabel={agentLabel}
          onClose={() => setSheet(undefined)}
        />
      )}
    </Glass>
  )
}

const styles = StyleSheet.create({
  // The composer shrinks above a small phone's keyboard, so that its buttons stay in view.
  composer: {
    flexShrink: 1,
    marginHorizontal: space.md,
    marginBottom: space.sm,
    borderRadius: radius.composer,
  },
  shortComposer: { marginBottom: space.xs },
  oneLine: { flexDirection: 'row', alignItems: 'flex-end', padding: space.xs },
  // The field scrolls, so it shrinks before the thumbnails do.
  twoLines: {
    flexShrink: 100,
    minHeight: 2 * TOUCH_TARGET + space.xs,
    padding: space.xs,
    paddingTop: 0,
  },
  field: { minHeight: TOUCH_TARGET, paddingTop: space.md, textAlignVertical: 'top' },
  fieldAboveTools: {
    flexShrink: 1,
    maxHeight: 176,
    paddingHorizontal: 10,
    paddingBottom: space.xs,
  },
  fieldBesideTools: {
    flex: 1,
    maxHeight: 76,
    paddingHorizontal: space.xs,
    paddingBottom: space.md,
  },
  toolsBesideField: { maxWidth: '55%' },
})
