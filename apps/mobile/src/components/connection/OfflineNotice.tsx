import WifiOff from 'lucide-react-native/icons/wifi-off'

import { useConnection } from '../../hooks/connection/useConnection'
import { Notice } from '../ui/Notice'
import { ReconnectButton } from './ReconnectButton'

/** Replaces content that needs the Mac. `message` says what will load after reconnecting. */
export function OfflineNotice({ message }: { message: string }) {
  const { offlineReason = 'The connection was lost' } = useConnection()

  return (
    <Notice icon={WifiOff} tone="failed" title={offlineReason} message={message}>
      <ReconnectButton />
    </Notice>
  )
}
