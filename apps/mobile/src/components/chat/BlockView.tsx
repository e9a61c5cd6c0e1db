import type { ReactNode } from 'react'
import { Pressable } from 'react-native'

import type { Block } from '../../services/chat/transcript/blocks'
import type { MarkdownBlock } from '../../services/code/markdown/blocks'
import { MarkdownView } from '../code/markdown/MarkdownView'
import { PromptImages } from '../composer/PromptImages'
import { AnsweredQuestion } from './AnsweredQuestion'
import { EditsRow } from './EditsRow'
import { FailureCard } from './FailureCard'
import { NoticeLine } from './NoticeLine'
import { PlanCard } from './PlanCard'
import { PromptBubble } from './PromptBubble'
import { ProgressLine, StatusLine } from './StatusLine'
import { Steps } from './Steps'

const MENU_ACTIONS = [{ name: 'longpress', label: 'Copy or share' }]

interface Props {
  block: Block
  onLongPress: () => void
}

function hasControls(markdown: MarkdownBlock): boolean {
  if ('children' in markdown) return markdown.children.some(hasControls)
  if ('runs' in markdown) return markdown.runs.some(({ url }) => url)
  if ('rows' in markdown) return markdown.rows.flat(2).some(({ url }) => url)

  return markdown.type === 'code'
}

function MenuTarget({ block, onLongPress, children }: Props & { children: ReactNode }) {
  // As one element for a screen reader, a block would lose its own links and Copy buttons.
  const isOneElement = block.kind !== 'prose' || !hasControls(block.markdown)

  return (
    <Pressable
      testID="message"
      accessible={isOneElement}
      accessibilityActions={MENU_ACTIONS}
      onAccessibilityAction={onLongPress}
      onLongPress={onLongPress}
    >
      {children}
    </Pressable>
  )
}

export function BlockView(props: Props) {
  const { block } = props

  switch (block.kind) {
    case 'prompt':
      return (
        <>
          <PromptImages turnId={block.turnId} images={block.prompt.images} />
          <MenuTarget {...props}>
            <PromptBubble text={block.prompt.text} />
          </MenuTarget>
        </>
      )
    case 'prose':
      return (
        <MenuTarget {...props}>
          <MarkdownView block={block.markdown} />
        </MenuTarget>
      )
    case 'steps':
      return <Steps turnId={block.turnId} steps={block.steps} />
    case 'plan':
      return <PlanCard steps={block.steps} />
    case 'question':
      return <AnsweredQuestion question={block.question} />
    case 'notice':
      return <NoticeLine notice={block} />
    case 'progress':
      return <ProgressLine doing={block.doing} since={block.since} />
    case 'edits':
      return <EditsRow fileCount={block.fileCount} />
    case 'outcome':
      return <StatusLine tone="faint" text={block.text} />
    case 'failure':
      return <FailureCard turnId={block.turnId} failure={block.failure} canRetry={block.canRetry} />
  }
}
