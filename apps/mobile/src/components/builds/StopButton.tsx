import CircleStop from 'lucide-react-native/icons/circle-stop'
import type { StyleProp, ViewStyle } from 'react-native'

import { useAction } from '../../hooks/common/useAction'
import { useMac } from '../../hooks/common/useMac'
import { describeRequest } from '../../services/builds/describeRun'
import type { BuildRun } from '../../types/builds'
import { Button } from '../ui/Button'

interface Props {
  activeRun?: BuildRun
  hasIcon?: boolean
  /** Adds the run's name to the accessibility label, for screens with another Stop button. */
  isNamed?: boolean
  style?: StyleProp<ViewStyle>
}

/** Works offline too: the stop is sent on reconnect. */
export function StopButton({ activeRun, hasIcon = true, isNamed, style }: Props) {
  const stop = useAction(useMac().builds.stop)

  return (
    <Button
      label="Stop"
      aria-label={isNamed && activeRun ? `Stop: ${describeRequest(activeRun.request)}` : 'Stop'}
      icon={hasIcon ? CircleStop : undefined}
      kind={activeRun ? 'destructive' : 'secondary'}
      accessibilityHint={activeRun ? undefined : 'Nothing is building'}
      disabled={!activeRun}
      isBusy={activeRun?.isStopping}
      onPress={() => activeRun && stop.run(activeRun.id)}
      style={style}
    />
  )
}
