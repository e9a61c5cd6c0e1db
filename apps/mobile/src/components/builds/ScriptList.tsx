import { isBuildActive, type PackageScript } from '@farperch/protocol'
import { useNavigation } from '@react-navigation/native'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Pencil from 'lucide-react-native/icons/pencil'
import Play from 'lucide-react-native/icons/play'
import ScrollText from 'lucide-react-native/icons/scroll-text'
import SquareTerminal from 'lucide-react-native/icons/square-terminal'
import Trash from 'lucide-react-native/icons/trash'
import { type ReactNode, useState } from 'react'
import { Platform, ScrollView, StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import type { SavedCommand } from '../../db/commandTable'
import { useProjectScripts } from '../../hooks/builds/useProjectScripts'
import { useAction } from '../../hooks/common/useAction'
import { useMac } from '../../hooks/common/useMac'
import { useConnection } from '../../hooks/connection/useConnection'
import { describeOffline } from '../../services/builds/describeRun'
import { findBlockingRun } from '../../services/builds/runStates'
import { fonts, row, rowPadding, space } from '../../theme'
import { QueryView } from '../connection/QueryView'
import { ActionSheet } from '../ui/ActionSheet'
import { Button } from '../ui/Button'
import { Footnote } from '../ui/Footnote'
import { IconButton } from '../ui/IconButton'
import { RowGroup } from '../ui/RowGroup'
import { SectionLabel } from '../ui/SectionLabel'
import { Text } from '../ui/Text'
import { TextInputSheet } from '../ui/TextInputSheet'
import { ActiveScriptList } from './ActiveScriptList'
import { RunRow } from './RunRow'

interface ScriptRowProps {
  projectPath: string
  command: string
  children: ReactNode
}

interface CommandSheetProps {
  projectPath: string
  initialText: string
  onClose: () => void
}

/** Only the button runs a script, so that a stray touch on the list cannot deploy anything. */
function ScriptRow({ projectPath, command, children }: ScriptRowProps) {
  const navigation = useNavigation()
  const { builds } = useMac()
  const { offlineReason } = useConnection()
  const request = { action: 'script', projectPath, command } as const
  const running = useStore(builds.store, ({ runs }) => findBlockingRun(runs, request))
  const activeCount = useStore(builds.store, ({ runs }) => runs.filter(isBuildActive).length)

  const runOrShow = useAction(async () => {
    navigation.navigate('BuildLog', { runId: running?.id ?? (await builds.start(request)) })
  })

  return (
    <View style={styles.script}>
      {children}
      <IconButton
        // Rows move up when a script ends. Remounting ignores a second tap meant for its Stop.
        key={activeCount}
        label={running ? `View the log of ${command}` : `Run ${command}`}
        icon={running ? ScrollText : Play}
        tone="accent"
        disabled={offlineReason !== undefined && !running}
        onPress={runOrShow.run}
      />
    </View>
  )
}

function CommandSheet({ projectPath, initialText, onClose }: CommandSheetProps) {
  const navigation = useNavigation()
  const { scripts } = useMac().builds

  async function run(typed: string): Promise<void> {
    navigation.navigate('BuildLog', { runId: await scripts.startTyped(projectPath, typed) })
  }

  return (
    <TextInputSheet
      title="Run a command"
      explanation="It runs in this project, in your shell, with no input."
      field={{
        label: 'Command',
        placeholder: 'make test',
        autoCapitalize: 'none',
        autoCorrect: false,
        spellCheck: false,
        // The only iOS keyboard that does not turn quotes and dashes into smart punctuation.
        keyboardType: Platform.select({ ios: 'ascii-capable', default: 'default' }),
        returnKeyType: 'go',
        style: styles.field,
      }}
      initialText={initialText}
      submitLabel="Run"
      onSubmit={run}
      onClose={onClose}
    />
  )
}

/** A project's Scripts section. */
export function ScriptList({ projectPath }: { projectPath: string }) {
  const { offlineReason } = useConnection()
  const { packageScripts, savedCommands, running, runningForOtherPhones, ended } =
    useProjectScripts(projectPath)
  const [commandToEdit, setCommandToEdit] = useState<string>()
  const [commandInMenu, setCommandInMenu] = useState<SavedCommand>()
  const forget = useAction(useMac().builds.scripts.forget)

  function renderPackageScripts(scripts: PackageScript[]) {
    if (scripts.length === 0) return <Footnote>This project has no package.json scripts.</Footnote>

    return (
      <>
        <SectionLabel>{`package.json · ${scripts[0]?.command.split(' ')[0] ?? ''}`}</SectionLabel>
        <RowGroup>
          {scripts.map(({ name, body, command }) => (
            <ScriptRow key={name} projectPath={projectPath} command={command}>
              <View style={styles.text}>
                <Text variant="strong" numberOfLines={2}>
                  {name}
                </Text>
                <Text variant="code" tone="faint" numberOfLines={2}>
                  {body}
                </Text>
              </View>
            </ScriptRow>
          ))}
        </RowGroup>
      </>
    )
  }

  return (
    <>
      <ScrollView contentContainerStyle={styles.list}>
        <Button
          label="Run a command"
          icon={SquareTerminal}
          disabled={offlineReason !== undefined}
          onPress={() => setCommandToEdit('')}
        />
        {offlineReason !== undefined && (
          <Footnote>{describeOffline(offlineReason, 'script')}</Footnote>
        )}
        <ActiveScriptList
          projectPath={projectPath}
          runs={running}
          fromOtherPhones={runningForOtherPhones}
        />
        {savedCommands.length > 0 && <SectionLabel>Your commands</SectionLabel>}
        <RowGroup>
          {savedCommands.map((saved) => (
            <ScriptRow key={saved.command} projectPath={projectPath} command={saved.command}>
              <View style={styles.text}>
                <Text variant="code" numberOfLines={3}>
                  {saved.command}
                </Text>
              </View>
              <IconButton
                label={`More for ${saved.command}`}
                icon={Ellipsis}
                kind="quiet"
                tone="faint"
                onPress={() => setCommandInMenu(saved)}
              />
            </ScriptRow>
          ))}
        </RowGroup>
        <QueryView query={packageScripts} subject="the scripts">
          {renderPackageScripts}
        </QueryView>
        {ended.length > 0 && <SectionLabel>Recent runs</SectionLabel>}
        <RowGroup>
          {ended.map((run) => (
            <RunRow key={run.id} run={run} />
          ))}
        </RowGroup>
      </ScrollView>
      {commandInMenu && (
        <ActionSheet
          title="Your command"
          actions={[
            {
              label: 'Edit and run',
              icon: Pencil,
              onPress: () => setCommandToEdit(commandInMenu.command),
            },
            {
              label: 'Forget',
              icon: Trash,
              isDestructive: true,
              onPress: () => forget.run(commandInMenu),
            },
          ]}
          onClose={() => setCommandInMenu(undefined)}
        />
      )}
      {commandToEdit !== undefined && (
        <CommandSheet
          projectPath={projectPath}
          initialText={commandToEdit}
          onClose={() => setCommandToEdit(undefined)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingVertical: space.md },
  script: { ...row, minHeight: 60, paddingRight: space.md },
  text: { flex: 1, ...rowPadding },
  field: { fontFamily: fonts.code },
})
