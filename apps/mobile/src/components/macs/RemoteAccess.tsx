import Globe from 'lucide-react-native/icons/globe'
import { View } from 'react-native'
import { useStore } from 'zustand'

import type { Mac } from '../../db/macTable'
import { useMac } from '../../hooks/common/useMac'
import { describeRemoteAccess } from '../../services/connection/describeDetails'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { SectionLabel } from '../ui/SectionLabel'
import { Text } from '../ui/Text'

function explain({ vpnHost, isVpnHostChosen }: Mac): string {
  if (vpnHost) {
    return isVpnHostChosen
      ? 'You set this address.'
      : 'The Mac reported this address, and keeps it up to date.'
  }

  return isVpnHostChosen
    ? 'You cleared its VPN address. Set one to reach the Mac from elsewhere.'
    : 'To reach the Mac from elsewhere, put it and this phone on a mesh VPN, such as Tailscale. Farperch learns the address the next time it connects.'
}

/** Whether the Mac can be reached away from its Wi-Fi, and how to make it so. */
export function RemoteAccess({ mac, onEdit }: { mac: Mac; onEdit: () => void }) {
  const state = useStore(useMac().connectionStore)

  return (
    <View>
      <SectionLabel>From elsewhere</SectionLabel>
      <Card>
        <Text variant="strong">{describeRemoteAccess(state, mac)}</Text>
        {mac.vpnHost !== null && (
          <Text variant="code" selectable>
            {mac.vpnHost}
          </Text>
        )}
        <Text tone="secondary">{explain(mac)}</Text>
        <Button label="Set the VPN address" icon={Globe} onPress={onEdit} />
      </Card>
    </View>
  )
}
