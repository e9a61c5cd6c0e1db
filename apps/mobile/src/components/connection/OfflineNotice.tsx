import WifiOff from 'lucide-react-native/icons/wifi-off'

import { useConnection } from '../../hooks/connection/useConnection'
import { Notice } from '../ui/Notice'
import { ReconnectButton } from './ReconnectButton'

/** Stands in for content that only the Mac has. `message` says what waits on the connection. */
export function OfflineNotice({ message }: { message: string }) {
  const { offlineReason = 'The connection was lost' } = useConnection()

  return (
    <Notice icon={WifiOff} tone="failed" title={offlineReason} message={message}>
      <ReconnectButton />
    </Notice>
  )
}
