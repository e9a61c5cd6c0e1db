import Square from 'lucide-react-native/icons/square'

import { useAction } from '../../hooks/common/useAction'
import { useMac } from '../../hooks/common/useMac'
import type { BuildRun } from '../../stores/buildStore'
import { Button } from '../ui/Button'
import { buttonRow } from '../ui/buttonRow'

interface Props {
  activeRun?: BuildRun
  hasIcon?: boolean
}

/** Works offline too: the stop is sent when the Mac is back. */
export function StopButton({ activeRun, hasIcon = true }: Props) {
  const stop = useAction(useMac().builds.stop)

  return (
    <Button
      label="Stop"
      icon={hasIcon ? Square : undefined}
      kind={activeRun ? 'destructive' : 'secondary'}
      accessibilityHint={activeRun ? undefined : 'Nothing is building'}
      disabled={!activeRun}
      isBusy={activeRun?.isStopping}
      onPress={() => activeRun && stop.run(activeRun.id)}
      style={buttonRow.button}
    />
  )
}
