import { MAX_RUNNING_SCRIPTS, type ScriptRun } from '@farperch/protocol'
import CircleStop from 'lucide-react-native/icons/circle-stop'
import { StyleSheet, View } from 'react-native'

import { useAction } from '../../hooks/common/useAction'
import { useMac } from '../../hooks/common/useMac'
import { useProjectName } from '../../hooks/projects/useProjectName'
import { describeRequest } from '../../services/builds/describeRun'
import { row, rowPadding, space } from '../../theme'
import type { BuildRun } from '../../types/builds'
import { IconButton } from '../ui/IconButton'
import { RowGroup } from '../ui/RowGroup'
import { SectionLabel } from '../ui/SectionLabel'
import { Text } from '../ui/Text'
import { RunRow } from './RunRow'

interface Props {
  projectPath: string
  runs: BuildRun[]
  fromOtherPhones: ScriptRun[]
}

function StopIcon({ runId, command }: { runId: string; command: string }) {
  const stop = useAction(useMac().builds.stop)

  return (
    <IconButton
      label={`Stop ${command}`}
      icon={CircleStop}
      kind="destructive"
      onPress={() => stop.run(runId)}
    />
  )
}

function OwnScript({ run, isInOtherProject }: { run: BuildRun; isInOtherProject: boolean }) {
  const projectName = useProjectName(run.request.projectPath) ?? ''

  return (
    <View style={styles.script}>
      <RunRow
        run={run}
        note={isInOtherProject ? `In ${projectName}` : undefined}
        style={styles.text}
      />
      <StopIcon runId={run.id} command={describeRequest(run.request)} />
    </View>
  )
}

function OtherPhonesScript({ script: { runId, command, projectPath } }: { script: ScriptRun }) {
  const projectName = useProjectName(projectPath)

  return (
    <View style={styles.script}>
      <View style={styles.text}>
        <Text variant="code" numberOfLines={2}>
          {command}
        </Text>
        <Text variant="small" tone="faint">
          In {projectName}, from another phone
        </Text>
      </View>
      <StopIcon runId={runId} command={command} />
    </View>
  )
}

/** Lists the running scripts of every project and phone, as all count towards the Mac's limit. */
export function ActiveScriptList({ projectPath, runs, fromOtherPhones }: Props) {
  const count = runs.length + fromOtherPhones.length
  if (count === 0) return null

  return (
    <>
      <SectionLabel>{`Running · ${count} of ${MAX_RUNNING_SCRIPTS}`}</SectionLabel>
      <RowGroup>
        {runs.map((run) => (
          <OwnScript
            key={run.id}
            run={run}
            isInOtherProject={run.request.projectPath !== projectPath}
          />
        ))}
        {fromOtherPhones.map((script) => (
          <OtherPhonesScript key={script.runId} script={script} />
        ))}
      </RowGroup>
    </>
  )
}

const styles = StyleSheet.create({
  script: { ...row, paddingRight: space.md },
  text: { flex: 1, ...rowPadding },
})
