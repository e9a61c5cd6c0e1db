import type { LogLine } from '@farperch/protocol'
import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useLogScroll } from '../../hooks/builds/useLogScroll'
import type { BuildRun } from '../../stores/buildStore'
import { codeSurface, space } from '../../theme'
import { JumpToEndButton } from '../ui/JumpToEndButton'
import { LogActions } from './LogActions'
import { LogNote } from './LogNote'
import { LogRow } from './LogRow'
import { RunSummary } from './RunSummary'

const keyOf = ({ seq }: LogLine) => String(seq)
const typeOf = ({ level }: LogLine) => level

interface Props {
  run: BuildRun
  lines: LogLine[]
  isFull: boolean
}

export function BuildLog({ run, lines, isFull }: Props) {
  const list = useRef<FlashListRef<LogLine>>(null)
  const [isDrawn, setIsDrawn] = useState(false)
  const { rows, isFollowing, jumpToEnd, errorJumps, listProps } = useLogScroll(list, lines, isFull)
  const { firstError, markedSeq, jumpToNext } = errorJumps

  const showCause = useEffectEvent(() => {
    if (isFollowing && markedSeq === undefined) jumpToNext()
  })
  const canShowCause = isDrawn && run.status === 'failed'
  useEffect(() => {
    if (canShowCause) showCause()
  }, [canShowCause])

  const renderItem = useCallback(
    ({ item }: { item: LogLine }) => (
      <LogRow line={item} isFull={isFull} isMarked={item.seq === markedSeq} />
    ),
    [isFull, markedSeq],
  )

  return (
    <View style={styles.log}>
      <RunSummary run={run} firstError={firstError} />
      <View style={styles.surface}>
        <FlashList
          {...listProps}
          ref={list}
          testID="build-log"
          data={rows}
          renderItem={renderItem}
          keyExtractor={keyOf}
          getItemType={typeOf}
          // Holding its place as old lines leave would scroll the list up, as only a user should.
          maintainVisibleContentPosition={{ disabled: true }}
          onLoad={() => setIsDrawn(true)}
          ListHeaderComponent={<LogNote run={run} lastSeq={lines.at(-1)?.seq} />}
          contentContainerStyle={styles.content}
        />
        {!isFollowing && <JumpToEndButton onPress={jumpToEnd} />}
      </View>
      <LogActions run={run} lines={lines} errorJumps={errorJumps} />
    </View>
  )
}

const styles = StyleSheet.create({
  log: { flex: 1, gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.sm },
  surface: { ...codeSurface, flex: 1 },
  content: { paddingVertical: space.sm },
})
