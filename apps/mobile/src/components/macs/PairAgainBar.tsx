import { StyleSheet } from 'react-native'

import { useConnection } from '../../hooks/connection/useConnection'
import { space } from '../../theme'
import { ReconnectButton } from '../connection/ReconnectButton'

/** Offers to pair again or allow the local network, on tabs that show no OfflineNotice. */
export function PairAgainBar() {
  const { needsPairing = false, needsLocalNetwork = false } = useConnection()
  return (
    (needsPairing || needsLocalNetwork) && <ReconnectButton kind="secondary" style={styles.bar} />
  )
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: space.lg, marginVertical: space.xs },
})
