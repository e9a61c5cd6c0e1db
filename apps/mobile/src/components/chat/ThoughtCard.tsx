import { takeStart } from '@farperch/protocol'
import Lightbulb from 'lucide-react-native/icons/lightbulb'

import { LongText } from '../ui/LongText'
import { FoldCard } from './FoldCard'

const SUMMARY_LENGTH = 120

const withoutBold = (text: string) => text.replaceAll('**', '').trim()

export function ThoughtCard({ text }: { text: string }) {
  const [summary = ''] = withoutBold(takeStart(text, SUMMARY_LENGTH)).split('\n')

  return (
    <FoldCard icon={Lightbulb} tone="secondary" label="Thought" summary={summary}>
      <LongText variant="small" tone="secondary" selectable>
        {withoutBold(text)}
      </LongText>
    </FoldCard>
  )
}
