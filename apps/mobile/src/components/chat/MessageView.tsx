import type { ReactNode } from 'react'
import { Pressable } from 'react-native'

import type { Block } from '../../services/chat/transcript/blocks'
import { listRuns, type MarkdownBlock } from '../../services/code/markdown/blocks'
import { fileOfRun } from '../../services/code/markdown/inline'
import { MarkdownView } from '../code/markdown/MarkdownView'
import { PromptImages } from '../composer/PromptImages'
import { PromptBubble } from './PromptBubble'
import { NamedImages } from './ReplyImage'

const MENU_ACTIONS = [{ name: 'longpress', label: 'Show actions' }]

interface MenuTargetProps {
  /** As one element for a screen reader, a message would lose its own links and buttons. */
  hasControls: boolean
  onLongPress: () => void
  children: ReactNode
}

interface Props<Kind> {
  block: Extract<Block, { kind: Kind }>
  onLongPress: () => void
}

function MenuTarget({ hasControls, onLongPress, children }: MenuTargetProps) {
  return (
    <Pressable
      testID="message"
      accessible={!hasControls}
      accessibilityActions={MENU_ACTIONS}
      onAccessibilityAction={onLongPress}
      onLongPress={onLongPress}
    >
      {children}
    </Pressable>
  )
}

export function PromptView({ block: { turnId, prompt }, onLongPress }: Props<'prompt'>) {
  return (
    <>
      <PromptImages turnId={turnId} images={prompt.images} />
      <MenuTarget hasControls={prompt.text.includes('```')} onLongPress={onLongPress}>
        <PromptBubble text={prompt.text} />
      </MenuTarget>
    </>
  )
}

function hasControls(markdown: MarkdownBlock): boolean {
  if (markdown.type === 'code' || markdown.type === 'definition') return true

  return listRuns(markdown).some((run) => run.url ?? fileOfRun(run))
}

export function ProseView({ block: { key, markdown }, onLongPress }: Props<'prose'>) {
  return (
    <>
      <MenuTarget hasControls={hasControls(markdown)} onLongPress={onLongPress}>
        <MarkdownView block={markdown} />
      </MenuTarget>
      <NamedImages blockKey={key} markdown={markdown} />
    </>
  )
}
