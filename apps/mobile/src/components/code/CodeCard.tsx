import { Fragment, memo, type ReactNode, useDeferredValue } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { highlightSlice } from '../../services/code/highlight'
import { type CodeBlock, languageOfSlice } from '../../services/code/markdown/codeBlock'
import type { CodeSlice } from '../../services/code/slices'
import { codeSurface, colors, row, space } from '../../theme'
import { CopyButton } from '../ui/CopyButton'
import { Text } from '../ui/Text'
import { Spans } from './Spans'

/** About one screen of code. The slices in between are highlighted in a deferred render. */
const URGENT_SLICES_AT_EACH_END = 3

interface SliceProps {
  slice: CodeSlice
  code: CodeBlock
  isUrgent: boolean
}

function ColouredSlice({ slice, code, isUrgent }: SliceProps) {
  const isColoured = useDeferredValue(true, isUrgent)

  return (
    <Text variant="code">
      {highlightSlice(slice, isColoured ? languageOfSlice(code, slice) : undefined).map(
        (spans, index) => (
          <Fragment key={index}>
            {index > 0 && '\n'}
            <Spans spans={spans} />{' '}
          </Fragment>
        ),
      )}
    </Text>
  )
}

const Slice = memo(ColouredSlice, (before, after) => before.slice === after.slice)

function SlicesBeforeLast({ code }: { code: CodeBlock }) {
  const { slices } = code
  const isUrgent = (index: number) =>
    Math.min(index, slices.length - 1 - index) < URGENT_SLICES_AT_EACH_END

  return slices
    .slice(0, -1)
    .map((slice, index) => (
      <Slice key={index} slice={slice} code={code} isUrgent={isUrgent(index)} />
    ))
}

/** A streamed chunk changes only the last slice, so the earlier slices skip the re-render. */
const FullSlices = memo(
  SlicesBeforeLast,
  (before, after) => before.code.slices.at(-2) === after.code.slices.at(-2),
)

/** Syntax-highlighted lines that scroll horizontally. */
export function CodeLines({ code }: { code: CodeBlock }) {
  const lastSlice = code.slices.at(-1)

  return (
    <ScrollView horizontal>
      <View style={styles.lines}>
        <FullSlices code={code} />
        {lastSlice && <Slice slice={lastSlice} code={code} isUrgent />}
      </View>
    </ScrollView>
  )
}

interface FrameProps {
  label: string
  buttons: ReactNode
  children: ReactNode
}

export function CodeFrame({ label, buttons, children }: FrameProps) {
  return (
    <View style={codeSurface}>
      <View style={styles.header}>
        <Text variant="label" tone="faint" numberOfLines={2} style={styles.label}>
          {label}
        </Text>
        {buttons}
      </View>
      {children}
    </View>
  )
}

export function CodeCard({ code }: { code: CodeBlock }) {
  return (
    <CodeFrame
      label={code.label || 'Code'}
      buttons={<CopyButton label="Copy code" readText={() => code.text} />}
    >
      <CodeLines code={code} />
    </CodeFrame>
  )
}

const styles = StyleSheet.create({
  header: { ...row, paddingLeft: space.md, borderBottomWidth: 1, borderColor: colors.border },
  label: { flex: 1 },
  lines: { paddingHorizontal: space.md, paddingVertical: 10 },
})
