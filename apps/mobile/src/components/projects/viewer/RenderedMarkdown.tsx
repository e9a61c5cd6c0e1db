import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'

import { parseMarkdown } from '../../../services/code/markdown/markdownStream'
import { readableColumn, space } from '../../../theme'
import { MarkdownView } from '../../code/markdown/MarkdownView'
import { ReflowingList } from './ReflowingList'

export function RenderedMarkdown({ text }: { text: string }) {
  const blocks = useMemo(() => parseMarkdown(text), [text])

  return (
    <ReflowingList
      data={blocks}
      getItemType={({ type }) => type}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => (
        <View style={styles.block}>
          <MarkdownView block={item} />
        </View>
      )}
    />
  )
}

const styles = StyleSheet.create({
  content: { paddingVertical: space.sm },
  block: { ...readableColumn, paddingHorizontal: space.lg, paddingVertical: 5 },
})
