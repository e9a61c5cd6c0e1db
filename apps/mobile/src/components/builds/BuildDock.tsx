import type { BuildAction } from '@farperch/protocol'
import { useNavigation } from '@react-navigation/native'
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useKeepAwakeDuring } from '../../hooks/builds/useKeepAwakeDuring'
import { useBuildBlocker, useProjectBuilds } from '../../hooks/builds/useProjectBuilds'
import { useAction } from '../../hooks/common/useAction'
import { useMac } from '../../hooks/common/useMac'
import { useScaledSize } from '../../hooks/common/useScaledSize'
import { ACTION_LABELS, describeStatus } from '../../services/builds/describeRun'
import { codeSurface, maxTextScales, row, space } from '../../theme'
import type { BuildRun } from '../../types/builds'
import { Button } from '../ui/Button'
import { buttonRow } from '../ui/buttonRow'
import { Dock } from '../ui/Dock'
import { Icon } from '../ui/Icon'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'
import { ACTION_ICONS } from './actionIcons'
import { DestinationSheet } from './DestinationSheet'
import { RunStatus } from './RunStatus'
import { SchemeSheet } from './SchemeSheet'
import { ScrollingMessage } from './ScrollingMessage'
import { StopButton } from './StopButton'

/** Below this width, icons would push Stop onto a row of its own. */
const MIN_WIDTH_FOR_ICONS = 360
/** Below this width, a field's icon would cut off the word "Destination". */
const MIN_WIDTH_FOR_FIELD_ICON = 300
/** From this width, the dock uses one row, because a phone in landscape is too short for two. */
const MIN_WIDTH_FOR_ONE_ROW = 560
const ACTIONS = ['build', 'test', 'run'] as const

interface ChoiceFieldProps {
  label: string
  value: string | null
  onPress: () => void
}

function ChoiceField({ label, value, onPress }: ChoiceFieldProps) {
  const hasIcon = useScaledSize().width >= MIN_WIDTH_FOR_FIELD_ICON

  return (
    <Touchable
      aria-label={`${label}: ${value ?? 'not chosen'}`}
      onPress={onPress}
      style={styles.field}
    >
      <View style={styles.text}>
        <Text
          variant="label"
          tone="faint"
          numberOfLines={1}
          maxFontSizeMultiplier={maxTextScales.tight}
        >
          {label}
        </Text>
        <Text
          tone={value === null ? 'accent' : 'primary'}
          numberOfLines={1}
          maxFontSizeMultiplier={maxTextScales.tight}
        >
          {value ?? 'Choose'}
        </Text>
      </View>
      {hasIcon && <Icon glyph={ChevronsUpDown} size={16} tone="faint" />}
    </Touchable>
  )
}

function LatestRunLink({ run }: { run: BuildRun }) {
  const navigation = useNavigation()

  return (
    <Touchable
      aria-label={`${describeStatus(run).label}. View log`}
      onPress={() => navigation.navigate('BuildLog', { runId: run.id })}
      style={styles.link}
    >
      <RunStatus run={run} />
      <Text variant="small" tone="accent" maxFontSizeMultiplier={maxTextScales.tight}>
        View log
      </Text>
    </Touchable>
  )
}

export function BuildDock({ projectPath }: { projectPath: string }) {
  const navigation = useNavigation()
  const { builds } = useMac()
  const { runs, activeRun, choice } = useProjectBuilds(projectPath)
  const blocker = useBuildBlocker(projectPath)
  const size = useScaledSize()
  useKeepAwakeDuring(activeRun)
  const [sheet, setSheet] = useState<'scheme' | 'destination'>()

  const start = useAction(async (action: BuildAction) => {
    navigation.navigate('BuildLog', { runId: await builds.startRemembered(projectPath, action) })
  })

  const isWide = size.width >= MIN_WIDTH_FOR_ONE_ROW
  const hasIcons = size.width >= MIN_WIDTH_FOR_ICONS && !isWide
  const shownRun = activeRun ?? runs[0]
  const sheetProps = { projectPath, onClose: () => setSheet(undefined) }

  return (
    <>
      <Dock>
        {shownRun && <LatestRunLink run={shownRun} />}
        {blocker !== undefined && <ScrollingMessage>{blocker}</ScrollingMessage>}
        <View style={isWide ? styles.sideBySide : styles.stacked}>
          <View style={[buttonRow.row, isWide && styles.half]}>
            <ChoiceField label="Scheme" value={choice.scheme} onPress={() => setSheet('scheme')} />
            <ChoiceField
              label="Destination"
              value={choice.simulatorName}
              onPress={() => setSheet('destination')}
            />
          </View>
          <View style={[buttonRow.row, isWide && styles.half]}>
            {ACTIONS.map((action) => (
              <Button
                key={action}
                label={ACTION_LABELS[action].verb}
                kind={action === 'run' ? 'primary' : 'secondary'}
                icon={hasIcons ? ACTION_ICONS[action] : undefined}
                disabled={blocker !== undefined}
                onPress={() => start.run(action)}
                style={buttonRow.button}
              />
            ))}
            <StopButton activeRun={activeRun} hasIcon={hasIcons} style={buttonRow.button} />
          </View>
        </View>
      </Dock>
      {sheet === 'scheme' && <SchemeSheet {...sheetProps} />}
      {sheet === 'destination' && <DestinationSheet {...sheetProps} />}
    </>
  )
}

const styles = StyleSheet.create({
  stacked: { gap: 10 },
  sideBySide: { ...row, gap: space.sm },
  half: { flex: 1 },
  field: { ...codeSurface, ...row, flex: 1, paddingHorizontal: space.md, paddingVertical: 6 },
  text: { flex: 1 },
  // Negative margins keep a 44 pt touch target without making the dock taller.
  link: { ...row, gap: space.sm, marginTop: -space.md, marginBottom: -space.sm },
})
