import { Fragment, memo, useDeferredValue } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { highlightSlice } from '../../services/code/highlight'
import { findLanguage, type Language } from '../../services/code/languages'
import type { CodeBlock } from '../../services/code/markdown/blocks'
import type { CodeSlice } from '../../services/code/slices'
import { space } from '../../theme'
import { CopyButton } from '../ui/CopyButton'
import { Text } from '../ui/Text'
import { CodeFrame } from './CodeFrame'
import { Spans } from './Spans'

/** About a screenful. The slices in between are coloured when the phone has time to spare. */
const URGENT_SLICES_AT_EACH_END = 3

interface SliceProps {
  slice: CodeSlice
  language?: Language
  isUrgent: boolean
}

function ColouredSlice({ slice, language, isUrgent }: SliceProps) {
  const isColoured = useDeferredValue(true, isUrgent)

  return (
    <Text variant="code">
      {highlightSlice(slice, isColoured ? language : undefined).map((spans, index) => (
        <Fragment key={index}>
          {index > 0 && '\n'}
          <Spans spans={spans} />{' '}
        </Fragment>
      ))}
    </Text>
  )
}

const Slice = memo(ColouredSlice, (before, after) => before.slice === after.slice)

export function CodeCard({ code: { label, slices } }: { code: CodeBlock }) {
  const language = findLanguage(label)
  const isUrgent = (index: number) =>
    Math.min(index, slices.length - 1 - index) < URGENT_SLICES_AT_EACH_END
  const readCode = () => slices.flatMap(({ lines }) => lines).join('\n')

  return (
    <CodeFrame
      label={label || 'Code'}
      buttons={<CopyButton label="Copy code" readText={readCode} />}
    >
      <ScrollView horizontal>
        <View style={styles.lines}>
          {slices.map((slice, index) => (
            <Slice key={index} slice={slice} language={language} isUrgent={isUrgent(index)} />
          ))}
        </View>
      </ScrollView>
    </CodeFrame>
  )
}

const styles = StyleSheet.create({
  lines: { paddingHorizontal: space.md, paddingVertical: 10 },
})
