import CircleX from 'lucide-react-native/icons/circle-x'
import FileInput from 'lucide-react-native/icons/file-input'
import FilePen from 'lucide-react-native/icons/file-pen'
import FileText from 'lucide-react-native/icons/file-text'
import FileX from 'lucide-react-native/icons/file-x'
import Globe from 'lucide-react-native/icons/globe'
import Layers from 'lucide-react-native/icons/layers'
import Lightbulb from 'lucide-react-native/icons/lightbulb'
import Search from 'lucide-react-native/icons/search'
import Shield from 'lucide-react-native/icons/shield'
import SquareTerminal from 'lucide-react-native/icons/square-terminal'
import Wrench from 'lucide-react-native/icons/wrench'
import { memo, use, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useNow } from '../../hooks/common/useNow'
import {
  countChanges,
  describeStep,
  kindOf,
  type StepKind,
  summariseSteps,
} from '../../services/chat/transcript/describeStep'
import { readDiffs, type Step } from '../../services/chat/transcript/steps'
import { formatElapsed } from '../../services/common/format'
import { colors, space, type Tone } from '../../theme'
import { DiffCounts } from '../code/DiffCounts'
import type { Glyph } from '../ui/Icon'
import { Text } from '../ui/Text'
import { ExpansionContext } from './ExpansionContext'
import { StepDetail } from './StepDetail'
import { STEP_ICON_SIZE, StepLine } from './StepLine'

const TICK_MS = 1000

const ICONS: Record<StepKind, Glyph> = {
  thought: Lightbulb,
  read: FileText,
  search: Search,
  edit: FilePen,
  delete: FileX,
  move: FileInput,
  command: SquareTerminal,
  fetch: Globe,
  other: Wrench,
}

function chooseIcon({ part, state }: Step): { icon?: Glyph; tone?: Tone } {
  if (state === 'running') return { tone: 'accent' }
  if (state === 'failed') return { icon: CircleX, tone: 'failed' }

  return state === 'decided' ? { icon: Shield, tone: 'secondary' } : { icon: ICONS[kindOf(part)] }
}

function Elapsed({ since }: { since: number }) {
  return (
    <Text variant="small" tone="accent" style={styles.elapsed}>
      · {formatElapsed(useNow(TICK_MS) - since)}
    </Text>
  )
}

/** Shows a running step's elapsed time, or a finished edit's line counts. */
function StepStats({ step }: { step: Step }) {
  const { part, state } = step
  if (part.kind !== 'tool') return null
  if (state === 'running' && part.startedAt) return <Elapsed since={part.startedAt} />

  const diffs = readDiffs(step)
  return (
    state === 'done' &&
    diffs.length > 0 && (
      <View>
        <DiffCounts {...countChanges(diffs)} />
      </View>
    )
  )
}

interface StepRowProps {
  turnId: string
  step: Step
  isOpen?: boolean
  setIsOpen?: (isOpen: boolean) => void
}

function StepRow({ turnId, step, isOpen, setIsOpen }: StepRowProps) {
  return (
    <StepLine
      {...describeStep(step)}
      {...chooseIcon(step)}
      trailing={<StepStats step={step} />}
      isOpen={isOpen}
      setIsOpen={setIsOpen}
    >
      <StepDetail turnId={turnId} step={step} />
    </StepLine>
  )
}

const GroupedStep = memo(function GroupedStep({ turnId, ...step }: Step & { turnId: string }) {
  const expansion = use(ExpansionContext)
  const [isOpen, setIsOpen] = useState(false)
  const isBySubAgent = step.part.kind === 'tool' && step.part.parentToolId !== undefined

  function toggle(next: boolean): void {
    // Stops the list from following its end, which would scroll the expanded step away.
    expansion.setIsOpen?.(true)
    setIsOpen(next)
  }

  return (
    <View style={isBySubAgent && styles.nested}>
      <StepRow turnId={turnId} step={step} isOpen={isOpen} setIsOpen={toggle} />
    </View>
  )
})

/** Renders one step, or several steps collapsed into a summary line. */
export function Steps({ turnId, steps }: { turnId: string; steps: Step[] }) {
  const expansion = use(ExpansionContext)
  const [first] = steps
  if (first && steps.length === 1) return <StepRow turnId={turnId} step={first} {...expansion} />

  return (
    <StepLine icon={Layers} verb={summariseSteps(steps)} {...expansion}>
      <View style={styles.nested}>
        {steps.map((step) => (
          <GroupedStep key={step.position} turnId={turnId} {...step} />
        ))}
      </View>
    </StepLine>
  )
}

const styles = StyleSheet.create({
  elapsed: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  nested: {
    gap: 10,
    marginLeft: STEP_ICON_SIZE / 2,
    paddingLeft: space.md,
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
})
