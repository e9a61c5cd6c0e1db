import { type ReactNode, use } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'

import type { Block } from '../../services/chat/transcript/blocks'
import { listRuns, type MarkdownBlock } from '../../services/code/markdown/blocks'
import { fileOfRun } from '../../services/code/markdown/inline'
import { parsePrompt, type PromptBlock } from '../../services/code/markdown/promptBlocks'
import { splitQuotes } from '../../services/code/quotes'
import { codeSurface, colors, radius, row, space, wash } from '../../theme'
import { CodeLines } from '../code/CodeCard'
import { MarkdownView } from '../code/markdown/MarkdownView'
import { MarkdownLinks, Runs } from '../code/markdown/Runs'
import { PromptImages } from '../composer/PromptImages'
import { QUOTE_CHIP_INSET, QuoteChip } from '../composer/QuoteChip'
import { Text } from '../ui/Text'
import { NamedImage } from './ReplyImage'

const MENU_ACTIONS = [{ name: 'longpress', label: 'Show actions' }]
const BUBBLE_GAP = 6

interface MenuTargetProps {
  /** True if the message has links or buttons, which `accessible` hides from screen readers. */
  hasControls?: boolean
  hitSlop?: number
  onLongPress: () => void
  children: ReactNode
}

interface Props<Kind> {
  block: Extract<Block, { kind: Kind }>
  onLongPress: () => void
}

function MenuTarget({ hasControls, hitSlop, onLongPress, children }: MenuTargetProps) {
  return (
    <Pressable
      testID="message"
      accessible={!hasControls}
      accessibilityActions={MENU_ACTIONS}
      onAccessibilityAction={onLongPress}
      onLongPress={onLongPress}
      hitSlop={hitSlop}
    >
      {children}
    </Pressable>
  )
}

function PromptText({ blocks }: { blocks: PromptBlock[] }) {
  return (
    <View style={styles.text}>
      {blocks.map((block, index) =>
        block.type === 'code' ? (
          <View key={index} style={codeSurface}>
            <CodeLines code={block} />
          </View>
        ) : (
          <Text key={index}>
            <Runs runs={block.runs} />
          </Text>
        ),
      )}
    </View>
  )
}

function PromptBubble({ text, onLongPress }: { text: string; onLongPress: () => void }) {
  const { text: body, quotes } = splitQuotes(text)
  const blocks = parsePrompt(body)
  const hasCode = blocks.some(({ type }) => type === 'code')

  return (
    <View testID="prompt" style={[styles.bubble, hasCode && styles.wide]}>
      {quotes.length > 0 && (
        <View style={styles.quotes}>
          {quotes.map((quote, index) => (
            <QuoteChip key={index} quote={quote} onLongPress={onLongPress} />
          ))}
        </View>
      )}
      {blocks.length > 0 && (
        <MenuTarget hitSlop={BUBBLE_GAP} onLongPress={onLongPress}>
          <PromptText blocks={blocks} />
        </MenuTarget>
      )}
    </View>
  )
}

export function PromptView({ block: { turnId, prompt }, onLongPress }: Props<'prompt'>) {
  return (
    <>
      <PromptImages turnId={turnId} images={prompt.images} onLongPress={onLongPress} />
      {prompt.text !== '' && <PromptBubble text={prompt.text} onLongPress={onLongPress} />}
    </>
  )
}

function hasControls(markdown: MarkdownBlock): boolean {
  if (markdown.type === 'code' || markdown.type === 'definition') return true

  return listRuns(markdown).some((run) => run.url ?? fileOfRun(run))
}

export function ProseView({ block: { key, markdown, imageNames }, onLongPress }: Props<'prose'>) {
  const projectPath = use(MarkdownLinks)?.projectPath

  return (
    <>
      <MenuTarget hasControls={hasControls(markdown)} onLongPress={onLongPress}>
        <MarkdownView block={markdown} />
      </MenuTarget>
      {projectPath !== undefined &&
        imageNames.map((name) => (
          <NamedImage key={name} blockKey={key} projectPath={projectPath} name={name} />
        ))}
    </>
  )
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-end',
    gap: BUBBLE_GAP,
    maxWidth: '88%',
    paddingHorizontal: space.inset,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: wash('accent'),
    borderRadius: radius.card,
    borderBottomRightRadius: space.xs,
    backgroundColor: colors.accentWash,
  },
  wide: { width: '88%' },
  quotes: { ...row, flexWrap: 'wrap', columnGap: BUBBLE_GAP, marginVertical: -QUOTE_CHIP_INSET },
  text: { gap: BUBBLE_GAP },
})
