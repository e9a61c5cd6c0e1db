import { isBuildActive, type LaunchedApp, type LogLine } from '@farperch/protocol'
import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useLogScroll } from '../../hooks/builds/useLogScroll'
import type { LogItem } from '../../services/builds/logLines'
import { codeSurface, space } from '../../theme'
import type { BuildRun } from '../../types/builds'
import { Footnote } from '../ui/Footnote'
import { JumpToEndButton } from '../ui/JumpToEndButton'
import { Text } from '../ui/Text'
import { LogActions } from './LogActions'
import { LogGap } from './LogGap'
import { LogRow } from './LogRow'
import { RunSummary } from './RunSummary'

const typeOf = ({ level, missingCount }: LogItem) => (missingCount ? 'gap' : level)
const keyOf = ({ seq, missingCount }: LogItem) => (missingCount ? `gap ${seq}` : String(seq))

interface Props {
  run: BuildRun
  lines: LogLine[]
  isFull: boolean
  onOpenApp: (launched: LaunchedApp) => void
}

export function BuildLog({ run, lines, isFull, onOpenApp }: Props) {
  const list = useRef<FlashListRef<LogItem>>(null)
  const [isDrawn, setIsDrawn] = useState(false)
  const scroll = useLogScroll(list, lines, { isFull, status: run.status })
  const { markedSeq, errors, warnings, addFetchedLines } = scroll
  const { request } = run

  const showFirstError = useEffectEvent(() => {
    if (!scroll.hasChosenPlace) errors.showNext()
  })
  useEffect(() => {
    if (isDrawn && run.status === 'failed') showFirstError()
  }, [isDrawn, run.status])

  const renderItem = useCallback(
    ({ item }: { item: LogItem }) =>
      item.missingCount ? (
        <LogGap
          runId={run.id}
          firstSeq={item.seq}
          count={item.missingCount}
          onFetch={addFetchedLines}
        />
      ) : (
        <LogRow line={item} isFull={isFull} isMarked={item.seq === markedSeq} />
      ),
    [run.id, isFull, markedSeq, addFetchedLines],
  )

  return (
    <View style={styles.log}>
      <RunSummary run={run} firstError={errors.issues[0]} />
      <View style={styles.surface}>
        <FlashList
          {...scroll.listProps}
          ref={list}
          testID="build-log"
          data={scroll.rows}
          renderItem={renderItem}
          keyExtractor={keyOf}
          getItemType={typeOf}
          // Otherwise dropping old lines lowers the offset, which looks like a user scroll.
          maintainVisibleContentPosition={{ disabled: true }}
          onLoad={() => setIsDrawn(true)}
          ListHeaderComponent={
            request.action === 'script' ? (
              <Text variant="code" tone="faint" selectable style={styles.command}>
                $ {request.command}
              </Text>
            ) : null
          }
          ListEmptyComponent={
            <Footnote>
              {isBuildActive(run) ? 'Waiting for output…' : 'It printed nothing.'}
            </Footnote>
          }
          contentContainerStyle={styles.content}
        />
        {scroll.isAwayFromEnd && <JumpToEndButton onPress={scroll.jumpToEnd} />}
      </View>
      <LogActions
        run={run}
        lines={lines}
        errors={errors}
        warnings={warnings}
        onOpenApp={onOpenApp}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  log: { flex: 1, gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.sm },
  surface: { ...codeSurface, flex: 1 },
  command: { paddingHorizontal: space.md, paddingVertical: 2 },
  content: { paddingVertical: space.sm },
})
