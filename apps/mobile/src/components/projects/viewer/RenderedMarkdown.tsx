import { StackActions, useNavigation } from '@react-navigation/native'
import type { FlashListRef } from '@shopify/flash-list'
import { useMemo, useRef } from 'react'
import { StyleSheet, View } from 'react-native'

import type { MarkdownBlock } from '../../../services/code/markdown/blocks'
import { findHeading, parseMarkdownFile } from '../../../services/code/markdown/markdownFile'
import { resolvePath } from '../../../services/common/paths'
import type { FilePlace } from '../../../services/projects/viewer/filePlace'
import { readableColumn, space } from '../../../theme'
import { MarkdownView } from '../../code/markdown/MarkdownView'
import { type LinkHandler, MarkdownLinks } from '../../code/markdown/Runs'
import { ReflowingList } from './ReflowingList'

export function RenderedMarkdown({
  place: { path, projectPath },
  text,
}: {
  place: FilePlace
  text: string
}) {
  const navigation = useNavigation()
  const list = useRef<FlashListRef<MarkdownBlock>>(null)
  const blocks = useMemo(() => parseMarkdownFile(text), [text])

  const links: LinkHandler = {
    projectPath,
    folder: resolvePath(path, '..'),
    // `navigate` would replace this file, and Back should return to it.
    openFile: (file) => navigation.dispatch(StackActions.push('File', { ...file, projectPath })),
    showHeading(anchor) {
      const index = findHeading(blocks, anchor)
      if (index >= 0) void list.current?.scrollToIndex({ index, animated: true })
    },
  }

  return (
    <MarkdownLinks value={links}>
      <ReflowingList
        ref={list}
        data={blocks}
        getItemType={({ type }) => type}
        contentContainerStyle={styles.content}
        renderItem={({ item }) => (
          <View style={styles.block}>
            <MarkdownView block={item} />
          </View>
        )}
      />
    </MarkdownLinks>
  )
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.lg },
  block: { ...readableColumn, paddingHorizontal: space.lg },
})
