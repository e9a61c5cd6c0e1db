import type { FileMention } from '@farperch/protocol'
import { useQuery } from '@tanstack/react-query'
import { createContext, memo, use } from 'react'
import { Platform, StyleSheet, Text as NativeText } from 'react-native'
import { shallow } from 'zustand/vanilla/shallow'

import { useAction } from '../../../hooks/common/useAction'
import { useApp } from '../../../hooks/common/useApp'
import { useMac } from '../../../hooks/common/useMac'
import { readFileName } from '../../../services/code/markdown/fileLinks'
import type { Run } from '../../../services/code/markdown/inline'
import { fonts, tones } from '../../../theme'
import { FoundWords, highlightWords } from '../../ui/Highlight'

export interface LinkHandler {
  /** File names in inline code are looked up in this project. */
  projectPath: string
  /** Receives the path as written in the link, so it may be relative. */
  openFile: (file: FileMention) => void
  showHeading?: (anchor: string) => void
}

/** Without a handler, only web links can be opened. */
export const MarkdownLinks = createContext<LinkHandler | undefined>(undefined)

function RunText({ run, onPress }: { run: Run; onPress?: () => void }) {
  const { text, isBold, isItalic, isStruck, isCode, url } = run
  const italic = Platform.OS === 'ios' ? styles.iosItalic : styles.italic

  return (
    <NativeText
      role={onPress && 'link'}
      onPress={onPress}
      style={[
        // The app has no bold italic face.
        isBold ? styles.bold : isItalic && italic,
        isStruck && styles.struck,
        isCode && styles.code,
        onPress && styles.link,
        url !== undefined && styles.webLink,
      ]}
    >
      {highlightWords(text, use(FoundWords))}
    </NativeText>
  )
}

function WebLink({ run, url }: { run: Run; url: string }) {
  const { links } = useApp().device
  const open = useAction(() => links.open(url))

  return <RunText run={run} onPress={() => open.run()} />
}

function FileName({ run, file, links }: { run: Run; file: FileMention; links: LinkHandler }) {
  const { data: path } = useQuery(useMac().files.locationQuery(links.projectPath, file.path))

  return <RunText run={run} onPress={path ? () => links.openFile({ ...file, path }) : undefined} />
}

function RunView({ run }: { run: Run }) {
  const links = use(MarkdownLinks)
  const { url, file, anchor } = run
  if (url) return <WebLink run={run} url={url} />
  if (!links) return <RunText run={run} />

  const { openFile, showHeading } = links
  if (file) return <RunText run={run} onPress={() => openFile(file)} />
  if (anchor && showHeading) return <RunText run={run} onPress={() => showHeading(anchor)} />

  const named = run.isCode && readFileName(run.text)
  return named ? <FileName run={run} file={named} links={links} /> : <RunText run={run} />
}

/** Compares by value, because each chunk re-parses its paragraph but changes only the last run. */
const MemoizedRun = memo(RunView, (before, after) => shallow(before.run, after.run))

/** Renders inline Markdown. Nest it in a Text, whose font size it inherits. */
export function Runs({ runs }: { runs: Run[] }) {
  return runs.map((run, index) => <MemoizedRun key={index} run={run} />)
}

const styles = StyleSheet.create({
  bold: { fontFamily: fonts.strong },
  italic: { fontFamily: fonts.italic },
  // iOS needs `fontStyle` to pick the face. With it, Android would look for a different font file.
  iosItalic: { fontFamily: fonts.italic, fontStyle: 'italic' },
  struck: { textDecorationLine: 'line-through' },
  code: { fontFamily: fonts.code, fontSize: 13.5, color: tones.warning },
  link: { color: tones.accent },
  webLink: { textDecorationLine: 'underline' },
})
