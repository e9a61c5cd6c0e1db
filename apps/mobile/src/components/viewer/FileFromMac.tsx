import type { ErrorCode } from '@farperch/protocol'
import FileX from 'lucide-react-native/icons/file-x'
import type { ComponentProps } from 'react'

import { FromMac } from '../macs/FromMac'
import { Notice } from '../ui/Notice'

const REFUSAL_TITLES: Partial<Record<ErrorCode, string>> = {
  too_large: 'Too large to show',
  not_text: 'No preview',
  forbidden: 'Not shared',
}

/** `FromMac`, but a file that can never be shown is no failure, and gets no Retry. */
export function FileFromMac<Data>(props: ComponentProps<typeof FromMac<Data>>) {
  const error = props.loaded.status === 'failed' ? props.loaded.error : undefined
  const title = error && REFUSAL_TITLES[error.code]
  if (title) return <Notice icon={FileX} title={title} message={error.message} />

  return <FromMac {...props} />
}
