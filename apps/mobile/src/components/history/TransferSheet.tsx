import { toFarperchError } from '@farperch/protocol'
import type { UseMutationResult } from '@tanstack/react-query'
import type { ReactNode } from 'react'

import { Loading } from '../ui/Loading'
import { RetryButton } from '../ui/RetryButton'
import { Sheet } from '../ui/Sheet'
import { TextWithCode } from '../ui/TextWithCode'

interface Props<Data, Input> {
  title: string
  /** The progress text, shown while the transfer is pending. */
  label: string
  transfer: UseMutationResult<Data, Error, Input>
  children?: (data: Data) => ReactNode
}

/** Shows the progress, result or error of moving a chat to or from the Mac. */
export function TransferSheet<Data, Input>({
  title,
  label,
  transfer,
  children,
}: Props<Data, Input>) {
  return (
    <Sheet title={title} onClose={transfer.reset}>
      {transfer.isPending && <Loading label={label} />}
      {transfer.isSuccess && children?.(transfer.data)}
      {transfer.isError && (
        <>
          <TextWithCode role="alert" tone="failed">
            {toFarperchError(transfer.error).message}
          </TextWithCode>
          <RetryButton onPress={() => transfer.mutate(transfer.variables)} />
        </>
      )}
    </Sheet>
  )
}
