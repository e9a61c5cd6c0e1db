import type { Block } from '../../services/chat/transcript/blocks'
import { FailureCard } from './FailureCard'
import { PromptView, ProseView } from './MessageView'
import { NoticeLine } from './NoticeLine'
import { PlanCard } from './PlanCard'
import { AnsweredQuestion } from './Question'
import { ReplyImage } from './ReplyImage'
import { ProgressLine, StatusLine, StoppingLine } from './StatusLine'
import { Steps } from './Steps'
import { TurnEdits } from './TurnEdits'

interface Props {
  block: Block
  onLongPress: () => void
}

export function BlockView({ block, onLongPress }: Props) {
  switch (block.kind) {
    case 'prompt':
      return <PromptView block={block} onLongPress={onLongPress} />
    case 'prose':
      return <ProseView block={block} onLongPress={onLongPress} />
    case 'image':
      return <ReplyImage imageId={block.imageId} path={block.path} />
    case 'steps':
      return <Steps turnId={block.turnId} steps={block.steps} />
    case 'plan':
      return <PlanCard steps={block.steps} />
    case 'question':
      return <AnsweredQuestion question={block.question} />
    case 'notice':
      return <NoticeLine notice={block} />
    case 'progress':
      return <ProgressLine doing={block.doing} since={block.since} />
    case 'edits':
      return <TurnEdits block={block} />
    case 'stopping':
      return <StoppingLine />
    case 'lateWork':
      return <StatusLine tone="accent" text="Still working in the background" />
    case 'outcome':
      return <StatusLine tone="faint" text={block.text} />
    case 'failure':
      return <FailureCard turnId={block.turnId} failure={block.failure} canRetry={block.canRetry} />
  }
}
