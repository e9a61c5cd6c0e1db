import type { LogLine } from '@farperch/protocol'
import { FlashList, type FlashListRef } from '@shopify/flash-list'
import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line'
import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useErrorJumps } from '../../hooks/useErrorJumps'
import { useFollowEnd } from '../../hooks/useFollowEnd'
import { useHeldLines } from '../../hooks/useHeldLines'
import { withoutDetail } from '../../services/builds/logTexts'
import type { BuildRun } from '../../stores/buildStore'
import { codeSurface, colors, space } from '../../theme'
import { Button } from '../ui/Button'
import { IconButton } from '../ui/IconButton'
import { LogActions } from './LogActions'
import { LogNote } from './LogNote'
import { LogRow } from './LogRow'
import { RunSummary } from './RunSummary'

/** An error lands this far down the list, with its step above and its source below. */
const ERROR_VIEW_POSITION = 0.3

const keyOf = ({ seq }: LogLine) => String(seq)
const typeOf = ({ level }: LogLine) => level

function showsEveryRow(list: FlashListRef<LogLine>): boolean {
  return list.getChildContainerDimensions().height < list.getWindowSize().height
}

interface Props {
  run: BuildRun
  lines: LogLine[]
  isRaw: boolean
}

export function BuildLog({ run, lines, isRaw }: Props) {
  const list = useRef<FlashListRef<LogLine>>(null)
  const [isDrawn, setIsDrawn] = useState(false)
  const { isFollowing, jumpToEnd, stopFollowing, listProps } = useFollowEnd(list)
  const held = useHeldLines(lines, !isFollowing)
  const rows = useMemo(() => (isRaw ? held : withoutDetail(held)), [held, isRaw])

  function scrollToRow(index: number): void {
    if (!list.current || showsEveryRow(list.current)) return

    stopFollowing()
    void list.current.scrollToIndex({ index, viewPosition: ERROR_VIEW_POSITION })
  }

  const { firstError, markedSeq, label, jumpToNext } = useErrorJumps(rows, scrollToRow)

  const showCause = useEffectEvent(() => {
    if (isFollowing && markedSeq === undefined) jumpToNext()
  })
  const canShowCause = isDrawn && run.status === 'failed'
  useEffect(() => {
    if (canShowCause) showCause()
  }, [canShowCause])

  const renderItem = useCallback(
    ({ item }: { item: LogLine }) => (
      <LogRow line={item} isRaw={isRaw} isMarked={item.seq === markedSeq} />
    ),
    [isRaw, markedSeq],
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
        {!isFollowing && (
          <IconButton
            label="Jump to the end"
            icon={ArrowDown}
            onPress={jumpToEnd}
            style={styles.jump}
          />
        )}
      </View>
      <LogActions run={run} lines={lines}>
        {firstError && (
          <Button
            label={label}
            icon={ArrowDownToLine}
            onPress={jumpToNext}
            style={styles.nextError}
          />
        )}
      </LogActions>
    </View>
  )
}

const styles = StyleSheet.create({
  log: { flex: 1, gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.sm },
  surface: { ...codeSurface, flex: 1 },
  nextError: { flexGrow: 1 },
  content: { paddingVertical: space.sm },
  jump: { position: 'absolute', right: space.sm, bottom: space.sm, backgroundColor: colors.sheet },
})
