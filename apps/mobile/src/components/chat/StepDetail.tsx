import { countOf } from '@farperch/protocol'
import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'

import { describeVerdict, withoutBold } from '../../services/chat/transcript/describeStep'
import { readDiffs, type Step } from '../../services/chat/transcript/steps'
import { previewOutput, readOutput } from '../../services/chat/transcript/toolOutput'
import { codeSurface, space } from '../../theme'
import type { ToolPart } from '../../types/chat'
import { LongText } from '../ui/LongText'
import { Text } from '../ui/Text'
import { ApprovalBody, ApprovalDetail, Grants } from './ApprovalBody'
import { DiffCard, OpenAllButton } from './DiffCard'
import { FileLink } from './FileLink'

interface Props {
  turnId: string
  step: Step
}

/** The command and the end of its output, as a terminal shows them. */
function Terminal({ turnId, tool }: { turnId: string; tool: ToolPart }) {
  const navigation = useNavigation()
  const { toolId, command } = tool
  const output = readOutput(tool.output)
  const preview = previewOutput(output)
  if (command === undefined && output === '') return null

  return (
    <View style={codeSurface}>
      <View style={styles.terminal}>
        {command !== undefined && (
          <LongText variant="code" selectable>
            {command}
          </LongText>
        )}
        {output !== '' && (
          <Text variant="code" tone="faint" selectable>
            {preview === output ? output : `⋯\n${preview}`}
          </Text>
        )}
      </View>
      {preview !== output && (
        <OpenAllButton
          label={`Open the output, ${countOf(output.split('\n').length, 'line')}`}
          onPress={() => navigation.navigate('ToolOutput', { turnId, toolId })}
        />
      )}
    </View>
  )
}

function ToolDetail({ turnId, step, tool }: Props & { tool: ToolPart }) {
  const { approval } = step
  const { action, editKind, output, files, exitCode, parentToolId } = tool
  const diffs = readDiffs(step)
  // No links for a search, whose path is a folder, or for a deleted file.
  const hasLinks = diffs.length === 0 && action !== 'search' && editKind !== 'delete'
  const links = hasLinks ? files : []
  const notes = [
    output === '' && diffs.length + links.length === 0 && 'No output',
    parentToolId !== undefined && 'By a sub-agent',
    approval && describeVerdict(approval),
    exitCode !== undefined && `Exit code ${exitCode}`,
  ].filter(Boolean)

  return (
    <>
      {diffs.length > 0 && (
        <View style={codeSurface}>
          <DiffCard turnId={turnId} part={approval?.diffs ? approval : tool} />
        </View>
      )}
      {links.map((file, index) => (
        <FileLink key={index} file={file} />
      ))}
      <Terminal turnId={turnId} tool={tool} />
      <Grants grants={approval?.grants} />
      {approval?.detail !== undefined && <ApprovalDetail detail={approval.detail} />}
      {notes.length > 0 && (
        <Text variant="small" tone="faint">
          {notes.join(' · ')}
        </Text>
      )}
    </>
  )
}

export function StepDetail({ turnId, step }: Props) {
  const { part } = step
  if (part.kind === 'tool') return <ToolDetail turnId={turnId} step={step} tool={part} />
  if (part.kind === 'thought') {
    return (
      <LongText variant="small" tone="secondary" selectable>
        {withoutBold(part.text)}
      </LongText>
    )
  }
  if (part.isPlan) return <ApprovalDetail detail={part.detail ?? ''} />

  return (
    <View style={codeSurface}>
      <ApprovalBody turnId={turnId} approval={part} />
    </View>
  )
}

const styles = StyleSheet.create({
  terminal: { gap: space.xs, paddingHorizontal: space.md, paddingVertical: 10 },
})
