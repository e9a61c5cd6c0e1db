import type { Mac } from '../../db/macTable'
import { useApp } from '../../hooks/common/useApp'
import { EntrySheet } from '../ui/EntrySheet'
import { ADDRESS_INPUT } from './addressInput'

export function VpnAddressSheet({ mac, onClose }: { mac: Mac; onClose: () => void }) {
  const { macs } = useApp()

  return (
    <EntrySheet
      title={`Reach ${mac.name} from elsewhere`}
      explanation="Farperch tries this address when the Mac doesn’t answer on Wi-Fi. Your VPN’s app shows it. Leave it empty to use Wi-Fi only."
      field={{ ...ADDRESS_INPUT, label: 'VPN address', placeholder: 'IP address or host name' }}
      initialText={mac.vpnHost ?? ''}
      submitLabel="Save"
      onSubmit={(text) => macs.setVpnHost(mac, text)}
      onClose={onClose}
    />
  )
}
