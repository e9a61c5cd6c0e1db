import type { FlashListRef } from '@shopify/flash-list'
import { useMemo, useRef } from 'react'
import { StyleSheet, View } from 'react-native'

import { usePushScreen } from '../../../hooks/common/usePushScreen'
import type { MarkdownBlock } from '../../../services/code/markdown/blocks'
import {
  findHeading,
  parseMarkdownFile,
  resolveLink,
} from '../../../services/code/markdown/markdownFile'
import type { FileLocation } from '../../../services/projects/viewer/fileLocation'
import { readableColumn, space } from '../../../theme'
import { MarkdownView } from '../../code/markdown/MarkdownView'
import { type LinkHandler, MarkdownLinks } from '../../code/markdown/Runs'
import { ReflowingList } from './ReflowingList'

export function RenderedMarkdown({ location, text }: { location: FileLocation; text: string }) {
  const { projectPath } = location
  const push = usePushScreen()
  const list = useRef<FlashListRef<MarkdownBlock>>(null)
  const blocks = useMemo(() => parseMarkdownFile(text), [text])

  const links: LinkHandler = {
    projectPath,
    openFile: (file) =>
      push('File', { ...file, projectPath, path: resolveLink(file.path, location) }),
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
