import { useNavigation } from '@react-navigation/native'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import ScanLine from 'lucide-react-native/icons/scan-line'
import { useStore } from 'zustand'

import { useMac } from '../../hooks/common/useMac'
import { useConnection } from '../../hooks/connection/useConnection'
import { useMacRecord } from '../../hooks/connection/useMacRecord'
import { isDialling } from '../../stores/connectionStore'
import { Button, type ButtonProps } from '../ui/Button'
import { OpenSettingsButton } from '../ui/OpenSettingsButton'

type Props = Pick<ButtonProps, 'kind' | 'style'>

export function PairAgainButton(props: Props) {
  const navigation = useNavigation()
  const record = useMacRecord()
  const mac = record && { bridgeId: record.bridgeId, name: record.name }

  return (
    <Button
      label="Pair again"
      icon={ScanLine}
      onPress={() => navigation.navigate('Scanner', { mac })}
      {...props}
    />
  )
}

export function TryNowButton({ label = 'Try now', ...props }: Props & { label?: string }) {
  const { connection, connectionStore } = useMac()
  const isBusy = useStore(connectionStore, isDialling)

  return (
    <Button label={label} icon={RotateCw} isBusy={isBusy} onPress={connection.tryNow} {...props} />
  )
}

/** Offers the fix for a disconnected Mac: allow the local network, pair again or retry. */
export function ReconnectButton(props: Props) {
  const { needsPairing, needsLocalNetwork } = useConnection()
  if (needsLocalNetwork) return <OpenSettingsButton label="Allow local network" {...props} />

  return needsPairing ? <PairAgainButton {...props} /> : <TryNowButton {...props} />
}
