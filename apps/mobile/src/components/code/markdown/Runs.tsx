import type { FileMention } from '@farperch/protocol'
import { createContext, memo, use } from 'react'
import { Platform, StyleSheet, Text as NativeText } from 'react-native'
import { shallow } from 'zustand/vanilla/shallow'

import { useNamedFile } from '../../../hooks/code/useNamedFile'
import { useAction } from '../../../hooks/common/useAction'
import { useApp } from '../../../hooks/common/useApp'
import { readFileName } from '../../../services/code/markdown/fileLinks'
import type { Run } from '../../../services/code/markdown/inline'
import { resolvePath } from '../../../services/common/paths'
import { fonts, tones } from '../../../theme'

export interface LinkHandler {
  /** Inline code links to this project's files. */
  projectPath: string
  /** Relative links start here. */
  folder: string
  openFile: (file: FileMention) => void
  showHeading?: (anchor: string) => void
}

/** Without a handler, only web links can be opened. */
export const MarkdownLinks = createContext<LinkHandler | undefined>(undefined)

function RunText({ run, onPress }: { run: Run; onPress?: () => void }) {
  const { text, isBold, isItalic, isStruck, isCode, url } = run

  return (
    <NativeText
      role={onPress && 'link'}
      onPress={onPress}
      style={[
        isItalic && styles.italic,
        isItalic && Platform.OS === 'ios' && styles.iosItalic,
        isBold && styles.bold,
        isStruck && styles.struck,
        isCode && styles.code,
        onPress && styles.link,
        url !== undefined && styles.webLink,
      ]}
    >
      {text}
    </NativeText>
  )
}

function WebLink({ run, url }: { run: Run; url: string }) {
  const { links } = useApp().device
  const open = useAction(() => links.open(url))

  return <RunText run={run} onPress={() => open.run()} />
}

function FileName({ run, file, links }: { run: Run; file: FileMention; links: LinkHandler }) {
  const path = useNamedFile(links.projectPath, file.path)

  return <RunText run={run} onPress={path ? () => links.openFile({ ...file, path }) : undefined} />
}

function RunView({ run }: { run: Run }) {
  const links = use(MarkdownLinks)
  const { url, file, anchor } = run
  if (url) return <WebLink run={run} url={url} />
  if (!links) return <RunText run={run} />

  const { folder, openFile, showHeading } = links
  if (file) {
    const path = resolvePath(folder, file.path)
    return <RunText run={run} onPress={() => openFile({ ...file, path })} />
  }
  if (anchor && showHeading) return <RunText run={run} onPress={() => showHeading(anchor)} />

  const named = run.isCode && readFileName(run.text)
  return named ? <FileName run={run} file={named} links={links} /> : <RunText run={run} />
}

/** Each chunk reads its paragraph's runs anew, yet changes only the last of them. */
const MemoizedRun = memo(RunView, (before, after) => shallow(before.run, after.run))

/** Styled words. They go inside a Text, and take its size. */
export function Runs({ runs }: { runs: Run[] }) {
  return runs.map((run, index) => <MemoizedRun key={index} run={run} />)
}

const styles = StyleSheet.create({
  bold: { fontFamily: fonts.strong },
  italic: { fontFamily: fonts.italic },
  // iOS picks a family's face by its style. Android would look for a font file with that style's name.
  iosItalic: { fontStyle: 'italic' },
  struck: { textDecorationLine: 'line-through' },
  code: { fontFamily: fonts.code, fontSize: 13.5, color: tones.warning },
  link: { color: tones.accent },
  webLink: { textDecorationLine: 'underline' },
})
