import { type ErrorCode, FarperchError } from '@farperch/protocol'
import FileX from 'lucide-react-native/icons/file-x'

import { QueryView, type QueryViewProps } from '../../connection/QueryView'
import { Notice } from '../../ui/Notice'

const REFUSAL_TITLES: Partial<Record<ErrorCode, string>> = {
  too_large: 'Too large to show',
  not_text: 'No preview',
  forbidden: 'Not shared',
}

/** Like `QueryView`, but a file that can never be shown gets a notice without Retry. */
export function FileQueryView<Data>(props: QueryViewProps<Data>) {
  const { error } = props.query
  const title = error instanceof FarperchError && REFUSAL_TITLES[error.code]
  if (error && title) return <Notice icon={FileX} title={title} message={error.message} />

  return <QueryView {...props} />
}
