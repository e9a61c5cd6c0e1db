import type { Mac } from '../../db/macTable'
import { useApp } from '../../hooks/useApp'
import { ADDRESS_INPUT } from '../discovery/addressInput'
import { EntrySheet } from '../ui/EntrySheet'

export function VpnAddressSheet({ mac, onClose }: { mac: Mac; onClose: () => void }) {
  const { macService } = useApp()

  return (
    <EntrySheet
      title={`Reach ${mac.name} from elsewhere`}
      explanation="Farperch tries this address when the Mac doesn’t answer on Wi-Fi. Your VPN’s app shows it. Leave it empty to use Wi-Fi only."
      field={{ ...ADDRESS_INPUT, label: 'VPN address', placeholder: 'IP address or host name' }}
      initialText={mac.vpnHost ?? ''}
      submitLabel="Save"
      onSubmit={(text) => macService.setVpnHost(mac, text)}
      onClose={onClose}
    />
  )
}
