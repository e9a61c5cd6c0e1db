import { type Agent, toFarperchError } from '@farperch/protocol'
import { useQuery } from '@tanstack/react-query'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import { useState } from 'react'

import { useMac } from '../../hooks/common/useMac'
import { MacCommand } from '../code/MacCommand'
import { Button } from '../ui/Button'
import { ErrorText } from '../ui/ErrorText'
import { Sheet } from '../ui/Sheet'
import { Status } from '../ui/Status'
import { TextWithCode } from '../ui/TextWithCode'

const COMMAND_TO_RUN = /\brun `([^`]+)`/i

interface Props {
  agent: Agent
  onPick: () => void
  onClose: () => void
}

/** Explains why an agent is unavailable and how to fix it. Opening it checks the Mac again. */
export function AvailabilitySheet({ agent, onPick, onClose }: Props) {
  const { label, available, reason = '' } = agent
  const check = useQuery({ queryKey: ['agents'], queryFn: useMac().agents.refresh })
  const isChecking = check.isFetching
  const command = COMMAND_TO_RUN.exec(reason)?.[1]

  // The Mac can answer before the spinner shows, so the label changes too.
  const [wasCheckedAgain, setWasCheckedAgain] = useState(false)
  const notReady = wasCheckedAgain ? 'Still not ready' : 'Not ready yet'

  function checkAgain(): void {
    setWasCheckedAgain(true)
    void check.refetch()
  }

  function pick(): void {
    onClose()
    onPick()
  }

  if (available) {
    return (
      <Sheet title={`${label} is ready`} onClose={onClose}>
        <Button kind="primary" label={`Switch to ${label}`} onPress={pick} />
      </Sheet>
    )
  }

  return (
    <Sheet title={`${label} is unavailable`} onClose={onClose}>
      <TextWithCode>{reason}</TextWithCode>
      {command !== undefined && <MacCommand command={command} />}
      {check.error && !isChecking ? (
        <ErrorText error={toFarperchError(check.error)} />
      ) : (
        <Status label={isChecking ? 'Checking your Mac' : notReady} tone="faint" />
      )}
      <Button
        kind="primary"
        label="Check again"
        icon={RotateCw}
        isBusy={isChecking}
        onPress={checkAgain}
      />
    </Sheet>
  )
}
