import Square from 'lucide-react-native/icons/square'

import { useAction } from '../../hooks/useAction'
import { useMac } from '../../hooks/useMac'
import type { BuildRun } from '../../stores/buildStore'
import { Button, type ButtonProps } from '../ui/Button'

interface Props extends Pick<ButtonProps, 'style'> {
  activeRun?: BuildRun
}

/** Works offline too: the stop is sent when the Mac is back. */
export function StopButton({ activeRun, style }: Props) {
  const stop = useAction(useMac().builds.stop)

  return (
    <Button
      label="Stop"
      icon={Square}
      kind={activeRun ? 'destructive' : 'secondary'}
      accessibilityHint={activeRun ? undefined : 'Nothing is building'}
      disabled={!activeRun}
      isBusy={activeRun?.isStopping}
      onPress={() => activeRun && stop.run(activeRun.id)}
      style={style}
    />
  )
}
