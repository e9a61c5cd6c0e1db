import { Card } from '../ui/Card'
import { OpenSettingsButton } from '../ui/OpenSettingsButton'
import { Text } from '../ui/Text'

export function LocalNetworkDenied() {
  return (
    <Card bracketTone="warning">
      <Text role="heading" variant="strong">
        Local network access is off
      </Text>
      <Text tone="secondary">
        Turn on Local Network for Farperch in Settings, so that it can find and reach your Mac.
        Until then, only a VPN address works.
      </Text>
      <OpenSettingsButton />
    </Card>
  )
}
