import { StyleSheet } from 'react-native'

import { useConnection } from '../../hooks/connection/useConnection'
import { space } from '../../theme'
import { PairAgainButton } from '../connection/ReconnectButton'

/** Goes under the header of a tab that stays readable offline, and so shows no OfflineNotice. */
export function PairAgainBar() {
  return useConnection().needsPairing && <PairAgainButton style={styles.bar} />
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: space.lg, marginVertical: space.xs },
})
