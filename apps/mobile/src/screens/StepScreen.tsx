import { type StaticScreenProps, useIsFocused, useNavigation } from '@react-navigation/native'
import { useEffect, useMemo, useState } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { AnswerButtons, AnswerSheet } from '../components/chat/AnswerButtons'
import { ApprovalSummary } from '../components/chat/ApprovalBody'
import { EditRowView, listEditRows } from '../components/chat/DiffCard'
import { QuestionBody } from '../components/chat/Question'
import { DiffCounts } from '../components/code/DiffCounts'
import { CodePane } from '../components/projects/viewer/CodePane'
import { ReflowingList } from '../components/projects/viewer/ReflowingList'
import { Dock } from '../components/ui/Dock'
import { Screen } from '../components/ui/Screen'
import { ScreenHeader } from '../components/ui/ScreenHeader'
import { isRequest } from '../db/partList'
import { useAnswer } from '../hooks/chat/useAnswer'
import { usePart } from '../hooks/chat/usePart'
import {
  countChanges,
  describeVerdict,
  toApprovalTitle,
} from '../services/chat/transcript/describeStep'
import { space } from '../theme'
import type { ApprovalPart, RequestPart, ToolPart } from '../types/chat'

type Props = StaticScreenProps<{ turnId: string; partKey: string }>

function WholeStep({ part }: { part: ApprovalPart | ToolPart }) {
  const rows = useMemo(() => listEditRows(part.diffs), [part.diffs])
  const approval = part.kind === 'approval' ? part : undefined
  const verdict = approval?.outcome ? describeVerdict(approval) : 'Needs your approval'

  return (
    <>
      <ScreenHeader
        title={approval ? toApprovalTitle(approval) : 'Edit'}
        subtitle={approval && verdict}
      >
        {part.diffs && <DiffCounts {...countChanges(part.diffs)} />}
      </ScreenHeader>
      <CodePane>
        <ReflowingList
          data={rows}
          getItemType={({ kind }) => kind}
          indicatorStyle="white"
          ListHeaderComponent={approval && <ApprovalSummary approval={approval} />}
          renderItem={({ item }) => <EditRowView row={item} />}
        />
      </CodePane>
    </>
  )
}

/** Closes its screen once the request is answered or withdrawn. */
function WaitingRequest({ turnId, request }: { turnId: string; request: RequestPart }) {
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const form = useAnswer(turnId, request)
  const isWaiting = !request.outcome

  useEffect(() => {
    if (!isWaiting && isFocused) navigation.goBack()
  }, [isWaiting, isFocused, navigation])

  return (
    <>
      {request.kind === 'approval' ? (
        <WholeStep part={request} />
      ) : (
        <>
          <ScreenHeader title="Question" subtitle="Needs your answer" />
          <ScrollView contentContainerStyle={styles.question}>
            <QuestionBody question={request} form={form} />
          </ScrollView>
        </>
      )}
      {isWaiting && (
        <>
          <Dock>
            <AnswerButtons request={request} form={form} />
          </Dock>
          <AnswerSheet request={request} form={form} />
        </>
      )}
    </>
  )
}

/** Shows a request or an edit in full. */
export function StepScreen({ route }: Props) {
  const { turnId, partKey } = route.params
  const part = usePart(turnId, partKey)
  const [wasWaiting] = useState(isRequest(part) && !part.outcome)
  const isStep = part?.kind === 'approval' || part?.kind === 'tool'

  return (
    <Screen omitsBottomInset={wasWaiting} isFullWidth>
      {wasWaiting && isRequest(part) && <WaitingRequest turnId={turnId} request={part} />}
      {!wasWaiting && isStep && <WholeStep part={part} />}
    </Screen>
  )
}

const styles = StyleSheet.create({
  question: { paddingVertical: space.md },
})
