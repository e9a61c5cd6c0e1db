import File from 'lucide-react-native/icons/file'
import Search from 'lucide-react-native/icons/search'
import TextWrap from 'lucide-react-native/icons/text-wrap'
import { useCallback, useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { useApp } from '../../../hooks/common/useApp'
import { useFindInFile } from '../../../hooks/projects/useFindInFile'
import { useLineSelection } from '../../../hooks/projects/useLineSelection'
import { findLanguageOfFile } from '../../../services/code/languages'
import type { Extent } from '../../../services/code/lineLayout'
import { openDocument } from '../../../services/projects/viewer/codeDocument'
import type { FileLocation } from '../../../services/projects/viewer/fileLocation'
import { readableColumn, space } from '../../../theme'
import { IconSwitch } from '../../ui/IconSwitch'
import { Notice } from '../../ui/Notice'
import { Segments } from '../../ui/Segments'
import { CodeList } from './CodeList'
import { CodePane } from './CodePane'
import { FileHeader } from './FileHeader'
import { FindBar } from './FindBar'
import { RenderedMarkdown } from './RenderedMarkdown'
import { TextFileBar } from './TextFileBar'

/** Rendering parses the whole file first, so longer Markdown opens as source. */
const MAX_LENGTH_TO_OPEN_RENDERED = 100_000

type ViewMode = 'rendered' | 'source'

const VIEW_MODES: { id: ViewMode; label: string }[] = [
  { id: 'rendered', label: 'Rendered' },
  { id: 'source', label: 'Source' },
]

interface Props {
  location: FileLocation
  size: number
  text: string
  /** The line to open at. */
  line?: number
  /** The part of that line that a search found. */
  match?: Extent
}

export function TextFile({ location, size, text, line, match }: Props) {
  const { settings } = useApp()
  const { wrapsLines } = useStore(settings.store)
  const language = findLanguageOfFile(location.path)
  const document = useMemo(() => openDocument(text, language), [text, language])
  const selection = useLineSelection(document.lines.length, line, match)
  const find = useFindInFile(document.lines)

  const { destination } = selection
  const searchMatches = useMemo(() => (destination ? [destination] : []), [destination])

  const isMarkdown = language?.id === 'markdown'
  const opensRendered = isMarkdown && !line && text.length <= MAX_LENGTH_TO_OPEN_RENDERED
  const [viewMode, setViewMode] = useState<ViewMode>(opensRendered ? 'rendered' : 'source')
  const shown = text === '' ? 'nothing' : viewMode

  function toggleFind(): void {
    setViewMode('source')
    find.setIsOpen(!find.isOpen)
  }

  // Tapping a line closes the find bar, so that the line's actions can show.
  const { tap } = selection
  const { setIsOpen: setIsFinding } = find
  const tapLine = useCallback(
    (tapped: number) => {
      setIsFinding(false)
      tap(tapped)
    },
    [setIsFinding, tap],
  )

  return (
    <>
      <FileHeader location={location} size={size}>
        {shown !== 'nothing' && (
          <IconSwitch label="Find" icon={Search} isOn={find.isOpen} onPress={toggleFind} />
        )}
        {shown === 'source' && (
          <IconSwitch
            label="Wrap lines"
            icon={TextWrap}
            isOn={wrapsLines}
            onPress={() => settings.change({ wrapsLines: !wrapsLines })}
          />
        )}
      </FileHeader>
      {isMarkdown && shown !== 'nothing' && !find.isOpen && (
        <View style={styles.viewModes}>
          <Segments
            label="Show as"
            segments={VIEW_MODES}
            selectedId={viewMode}
            onSelect={setViewMode}
          />
        </View>
      )}

      {shown === 'nothing' && <Notice icon={File} title="This file is empty" />}
      {shown === 'rendered' && <RenderedMarkdown location={location} text={text} />}
      {shown === 'source' && (
        <CodePane>
          <CodeList
            document={document}
            wrapsLines={wrapsLines}
            selected={selection.range}
            destination={destination}
            matches={find.isOpen ? find.matches : searchMatches}
            currentMatch={find.currentMatch}
            onTapLine={tapLine}
          />
        </CodePane>
      )}

      {find.isOpen ? (
        <FindBar find={find} />
      ) : (
        <TextFileBar
          location={location}
          text={text}
          lines={document.lines}
          selection={shown === 'source' ? selection : undefined}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  viewModes: { ...readableColumn, paddingHorizontal: space.lg, paddingVertical: 6 },
})
