import type { Agent } from '@farperch/protocol'
import RotateCw from 'lucide-react-native/icons/rotate-cw'

import { useMac } from '../../hooks/useMac'
import { useMacLoad } from '../../hooks/useMacLoad'
import { Button } from '../ui/Button'
import { ErrorText } from '../ui/ErrorText'
import { Sentence } from '../ui/Sentence'
import { Sheet } from '../ui/Sheet'
import { Status } from '../ui/Status'
import { MacCommand } from './MacCommand'

const COMMAND_TO_RUN = /\brun `([^`]+)`/i

interface Props {
  agent: Agent
  onPick: () => void
  onClose: () => void
}

/** Why an agent is unavailable, and the fix. Opening it checks the Mac again. */
export function AvailabilitySheet({ agent, onPick, onClose }: Props) {
  const { label, available, reason = '' } = agent
  const check = useMacLoad(useMac().agents.refresh)
  const isChecking = check.status === 'loading' || check.isReloading
  const command = COMMAND_TO_RUN.exec(reason)?.[1]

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
      <Sentence>{reason}</Sentence>
      {command !== undefined && <MacCommand command={command} />}
      {check.status === 'failed' && !isChecking ? (
        <ErrorText error={check.error} />
      ) : (
        <Status label={isChecking ? 'Checking your Mac' : 'Not ready yet'} tone="faint" />
      )}
      <Button
        kind="primary"
        label="Check again"
        icon={RotateCw}
        isBusy={isChecking}
        onPress={check.reload}
      />
    </Sheet>
  )
}
