import type { StaticScreenProps } from '@react-navigation/native'
import Search from 'lucide-react-native/icons/search'
import { useMemo } from 'react'

import { CodeList } from '../components/projects/viewer/CodeList'
import { CodePane } from '../components/projects/viewer/CodePane'
import { FindBar } from '../components/projects/viewer/FindBar'
import { CopyButton } from '../components/ui/CopyButton'
import { IconSwitch } from '../components/ui/IconSwitch'
import { Screen } from '../components/ui/Screen'
import { ScreenHeader } from '../components/ui/ScreenHeader'
import { toolKey } from '../db/partList'
import { usePart } from '../hooks/chat/usePart'
import { useFindInFile } from '../hooks/projects/useFindInFile'
import { readOutput } from '../services/chat/transcript/toolOutput'
import { openDocument } from '../services/projects/viewer/codeDocument'

type Props = StaticScreenProps<{ turnId: string; toolId: string }>

export function ToolOutputScreen({ route }: Props) {
  const { turnId, toolId } = route.params
  const part = usePart(turnId, toolKey(toolId))
  const tool = part?.kind === 'tool' ? part : undefined
  const output = useMemo(() => readOutput(tool?.output ?? ''), [tool?.output])
  const document = useMemo(() => openDocument(output), [output])
  const find = useFindInFile(document.lines)

  return (
    <Screen omitsBottomInset={find.isOpen} isFullWidth>
      <ScreenHeader title="Output" subtitle={tool?.title}>
        <IconSwitch
          label="Find"
          icon={Search}
          isOn={find.isOpen}
          onPress={() => find.setIsOpen(!find.isOpen)}
        />
        <CopyButton label="Copy output" kind="secondary" readText={() => output} />
      </ScreenHeader>
      <CodePane>
        <CodeList
          wrapsLines
          document={document}
          matches={find.matches}
          currentMatch={find.currentMatch}
        />
      </CodePane>
      {find.isOpen && <FindBar find={find} placeholder="Find in output" />}
    </Screen>
  )
}
