import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'

import { Notice } from './Notice'
import { RetryButton } from './RetryButton'

interface Props {
  title: string
  message: string
  isRetrying?: boolean
  onRetry: () => void
  /** Extra buttons, rendered under Retry. */
  children?: ReactNode
}

export function FailureNotice({ title, message, isRetrying, onRetry, children }: Props) {
  return (
    <Notice icon={TriangleAlert} tone="failed" title={title} message={message}>
      <RetryButton isBusy={isRetrying} onPress={onRetry} />
      {children}
    </Notice>
  )
}
