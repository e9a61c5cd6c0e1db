import { type StaticScreenProps, useIsFocused, useNavigation } from '@react-navigation/native'
import { useEffect, useMemo, useState } from 'react'

import { ApprovalTerms } from '../components/chat/ApprovalBody'
import { AnswerNote, ApprovalButtons } from '../components/chat/ApprovalButtons'
import { EditRowView, listEditRows } from '../components/chat/DiffCard'
import { DiffCounts } from '../components/code/DiffCounts'
import { CodePane } from '../components/projects/viewer/CodePane'
import { ReflowingList } from '../components/projects/viewer/ReflowingList'
import { Dock } from '../components/ui/Dock'
import { Screen } from '../components/ui/Screen'
import { ScreenHeader } from '../components/ui/ScreenHeader'
import { usePart } from '../hooks/chat/usePart'
import { countChanges, describeVerdict, titleApproval } from '../services/chat/transcript/stepWords'

type Props = StaticScreenProps<{ turnId: string; partKey: string }>

/** The whole of an approval, or of an edit. */
export function StepScreen({ route }: Props) {
  const { turnId, partKey } = route.params
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const part = usePart(turnId, partKey)
  const approval = part?.kind === 'approval' ? part : undefined
  const diffs = part?.kind === 'tool' ? part.diffs : approval?.diffs
  const rows = useMemo(() => listEditRows(diffs), [diffs])

  const isWaiting = approval !== undefined && !approval.outcome
  const [wasWaiting] = useState(isWaiting)
  useEffect(() => {
    if (wasWaiting && !isWaiting && isFocused) navigation.goBack()
  }, [wasWaiting, isWaiting, isFocused, navigation])

  return (
    <Screen reachesBottom={isWaiting} isFullWidth>
      <ScreenHeader
        title={approval ? titleApproval(approval) : 'Edit'}
        subtitle={isWaiting ? 'Needs your approval' : approval && describeVerdict(approval)}
      >
        {diffs && <DiffCounts {...countChanges(diffs)} />}
      </ScreenHeader>
      <CodePane>
        <ReflowingList
          data={rows}
          getItemType={({ kind }) => kind}
          indicatorStyle="white"
          ListHeaderComponent={approval && <ApprovalTerms approval={approval} />}
          renderItem={({ item }) => <EditRowView row={item} />}
        />
      </CodePane>
      {isWaiting && (
        <Dock>
          <AnswerNote options={approval.options} />
          <ApprovalButtons turnId={turnId} approval={approval} />
        </Dock>
      )}
    </Screen>
  )
}
