import type { ChangedFile } from '@farperch/protocol'
import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useChanges } from '../../hooks/changes/useChanges'
import { useProjectName } from '../../hooks/projects/useProjectName'
import { describeSource } from '../../services/changes/describeChanges'
import { shownData } from '../../services/connection/queries'
import { colors } from '../../theme'
import type { ChangeSource } from '../../types/changes'
import { ScreenHeader } from '../ui/ScreenHeader'
import { ChangedFileRow } from './ChangedFileRow'

interface PickerProps {
  projectPath: string
  files: ChangedFile[]
  /** The open file. Defaults to the first. */
  path?: string
  onPathChange: (path: string) => void
}

/** A review's files, with the open one marked and kept in view. */
export function FilePicker({ projectPath, files, path, onPathChange }: PickerProps) {
  const list = useRef<FlashListRef<ChangedFile>>(null)
  const { bottom } = useSafeAreaInsets()
  const [hasLoaded, setHasLoaded] = useState(false)
  const openIndex = files.findIndex((file) => path === undefined || file.path === path)

  const showOpenFile = useEffectEvent(() => {
    if (!list.current || openIndex === -1) return

    const { startIndex, endIndex } = list.current.computeVisibleIndices()
    if (openIndex > startIndex && openIndex < endIndex) return

    void list.current.scrollToIndex({ index: openIndex, viewPosition: 0.5, animated: false })
  })
  useEffect(() => {
    // FlashList throws if it is asked what is visible before it has loaded.
    if (hasLoaded) showOpenFile()
  }, [hasLoaded, path])

  return (
    <FlashList
      ref={list}
      data={files}
      keyExtractor={(file) => file.path}
      renderItem={({ item: file, index }) => (
        <ChangedFileRow
          projectPath={projectPath}
          file={file}
          isSelected={index === openIndex}
          onPress={() => onPathChange(file.path)}
        />
      )}
      onLoad={() => setHasLoaded(true)}
      style={styles.list}
      contentContainerStyle={{ paddingBottom: bottom }}
    />
  )
}

/** The changed files, beside the diff of one of them. */
export function ChangeSidebar(props: Omit<PickerProps, 'files'> & { source: ChangeSource }) {
  const { projectPath, source } = props
  const projectName = useProjectName(projectPath)
  const listing = shownData(useChanges(projectPath, source))

  return (
    <>
      <ScreenHeader title={describeSource(source, listing)} subtitle={projectName} />
      {listing && <FilePicker {...props} files={listing.files} />}
    </>
  )
}

const styles = StyleSheet.create({
  list: { marginTop: 6, borderTopWidth: 1, borderColor: colors.border },
})
