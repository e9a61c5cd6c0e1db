import WifiOff from 'lucide-react-native/icons/wifi-off'

import { useConnection } from '../../hooks/useConnection'
import { useMac } from '../../hooks/useMac'
import { Button } from '../ui/Button'
import { Notice } from '../ui/Notice'

/** Stands in for content that only the Mac has. `message` says what waits on the connection. */
export function OfflineNotice({ message }: { message: string }) {
  const { connection } = useMac()
  const { offlineReason = 'The connection was lost' } = useConnection()

  return (
    <Notice icon={WifiOff} tone="failed" title={offlineReason} message={message}>
      <Button label="Try now" onPress={connection.tryNow} />
    </Notice>
  )
}
