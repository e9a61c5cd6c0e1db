import { useFocusEffect } from '@react-navigation/native'
import Check from 'lucide-react-native/icons/check'
import { useCallback, useRef } from 'react'
import { StyleSheet, View } from 'react-native'

import { useAction } from '../../hooks/common/useAction'
import { useApp } from '../../hooks/common/useApp'
import type { ScannedCode } from '../../services/macs/scannedCode'
import { centered, codeSurface, fonts, space } from '../../theme'
import { Button } from '../ui/Button'
import { Text } from '../ui/Text'
import { PairingProblem } from './PairingProblem'

const DIGITS_IN_A_GROUP = 3

function Digits({ code }: { code: string }) {
  const digits = code.split('')

  return (
    <View accessible aria-label={`Code ${digits.join(' ')}`} style={styles.digits}>
      {digits.map((digit, index) => (
        <View key={index} style={[styles.box, index === DIGITS_IN_A_GROUP && styles.secondGroup]}>
          <Text style={styles.digit} maxFontSizeMultiplier={1.2}>
            {digit}
          </Text>
        </View>
      ))}
    </View>
  )
}

interface Props {
  code: ScannedCode
  onMismatch: () => void
  onScanAgain: () => void
}

export function CodeConfirmation({ code, onMismatch, onScanAgain }: Props) {
  const { pairing } = useApp()
  const attempt = useRef<AbortController>(undefined)
  // A slow pairing must not switch Mac after the user has left the scanner.
  useFocusEffect(useCallback(() => () => attempt.current?.abort(), []))

  function startPairing(): Promise<void> {
    attempt.current = new AbortController()
    return pairing.pair(code, attempt.current.signal)
  }

  const pair = useAction(startPairing, { showsOwnError: true })
  const cancelButton =
    pair.error || code.insteadOf
      ? { label: 'Scan again', onPress: onScanAgain }
      : { label: 'They don’t match', onPress: onMismatch }

  return (
    <>
      <Text variant="label" tone="faint" style={styles.eyebrow}>
        Confirm pairing
      </Text>
      <Text role="heading" variant="title" numberOfLines={2}>
        {code.name}
      </Text>
      {code.insteadOf !== undefined && (
        <Text role="alert" tone="warning">
          You chose {code.insteadOf}, but this code is from a different Mac.
        </Text>
      )}
      <Text tone="secondary">Does your Mac show the same code?</Text>
      <Digits code={code.confirmationCode} />
      {pair.error && <PairingProblem error={pair.error} />}
      <Button
        kind="primary"
        label="Codes match"
        icon={Check}
        isBusy={pair.isRunning}
        onPress={pair.run}
      />
      <Button kind="quiet" disabled={pair.isRunning} {...cancelButton} />
    </>
  )
}

const styles = StyleSheet.create({
  eyebrow: { paddingTop: space.sm },
  digits: { flexDirection: 'row', gap: 6, paddingVertical: space.xs },
  box: { ...codeSurface, ...centered, flex: 1, height: 64 },
  secondGroup: { marginLeft: 10 },
  digit: { fontFamily: fonts.code, fontSize: 30, lineHeight: 38 },
})
