import type { ReactNode } from 'react'

import { useConnection } from '../../hooks/connection/useConnection'
import { Card } from '../ui/Card'
import { Status } from '../ui/Status'
import { Text } from '../ui/Text'

interface Props {
  status: string
  title: string
  children: ReactNode
}

/** The frame of an approval or a question that the agent is waiting on. */
export function WaitingCard({ status, title, children }: Props) {
  const { offlineReason } = useConnection()

  return (
    <Card attention="warning">
      <Status label={status} tone="warning" />
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {children}
      {offlineReason !== undefined && (
        <Text variant="small" tone="faint">
          Can’t answer: {offlineReason}
        </Text>
      )}
    </Card>
  )
}
