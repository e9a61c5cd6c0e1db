import { FarperchError } from '@farperch/protocol'
import { type StaticScreenProps, useNavigation } from '@react-navigation/native'
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste'
import QrCode from 'lucide-react-native/icons/qr-code'
import X from 'lucide-react-native/icons/x'
import { useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { CodeConfirmation } from '../components/macs/CodeConfirmation'
import { LocalNetworkDenied } from '../components/macs/LocalNetworkDenied'
import { PairingProblem } from '../components/macs/PairingProblem'
import { PasteSheet } from '../components/macs/PasteSheet'
import { ScanFrame, Viewfinder } from '../components/macs/Viewfinder'
import { Button } from '../components/ui/Button'
import { Dock } from '../components/ui/Dock'
import { HeaderBar } from '../components/ui/HeaderBar'
import { Icon } from '../components/ui/Icon'
import { IconButton } from '../components/ui/IconButton'
import { Screen } from '../components/ui/Screen'
import { Text } from '../components/ui/Text'
import { useAction } from '../hooks/common/useAction'
import { useApp } from '../hooks/common/useApp'
import { useIsShortWindow } from '../hooks/common/useIsShortWindow'
import { useScaledSize } from '../hooks/common/useScaledSize'
import { useNearbyMacs } from '../hooks/macs/useNearbyMacs'
import type { PairingTarget, ScannedCode } from '../services/macs/scannedCode'

/** Below this height, the QR code icon would push the buttons out of view. */
const MIN_HEIGHT_FOR_ICON = 560

/** Holds the scanned code until the user accepts or rejects it. */
function useScannedCode(target?: PairingTarget) {
  const { pairing, settings } = useApp()
  const [code, setCode] = useState<ScannedCode>()
  const [mismatchedDigits, setMismatchedDigits] = useState<string>()

  /** Throws if the text is not a usable code. */
  function submitCode(text: string): void {
    const read = pairing.readCode(text, target)
    if (read.confirmationCode === mismatchedDigits) {
      throw new FarperchError(
        'bad_request',
        'This code’s digits didn’t match, so it may not be from your Mac. Scan a new one.',
      )
    }

    setCode(read)
    settings.playHaptic('success')
  }

  /** Remembers the rejected digits, or the camera would scan the same code again at once. */
  function rejectDigits(): void {
    setMismatchedDigits(code?.confirmationCode)
    setCode(undefined)
  }

  return { code, submitCode, rejectDigits, scanAgain: () => setCode(undefined) }
}

export function ScannerScreen({ route }: StaticScreenProps<Readonly<PairingTarget> | undefined>) {
  const target = route.params
  const navigation = useNavigation()
  const { code, submitCode, rejectDigits, scanAgain } = useScannedCode(target)
  const isShortWindow = useIsShortWindow()
  const isCramped = useScaledSize().height < MIN_HEIGHT_FOR_ICON && !isShortWindow
  const [isPasting, setIsPasting] = useState(false)
  // Discovery triggers iOS's local network prompt now, which would otherwise fail the pairing.
  const { isDenied } = useNearbyMacs()

  function submitText(text: string): void {
    submitCode(text)
    setIsPasting(false)
  }

  const scan = useAction(submitText, { showsOwnError: true })

  return (
    <Screen hasShapes omitsBottomInset>
      <HeaderBar>
        <IconButton label="Close scanner" icon={X} onPress={() => navigation.goBack()} />
      </HeaderBar>
      <ScrollView
        bounces={false}
        contentContainerStyle={[styles.grows, isShortWindow && styles.sideBySide]}
      >
        <View style={isShortWindow ? styles.half : styles.grows}>
          {code ? (
            <ScanFrame tone="good" heightFraction={0.22} isHidden={isDenied || isCramped}>
              <Icon glyph={QrCode} size={104} tone="faint" />
            </ScanFrame>
          ) : (
            <Viewfinder onScan={scan.run} />
          )}
        </View>
        <View style={isShortWindow && styles.half}>
          <Dock>
            {isDenied && <LocalNetworkDenied />}
            {code ? (
              <CodeConfirmation code={code} onMismatch={rejectDigits} onScanAgain={scanAgain} />
            ) : (
              <>
                <Text role="heading" variant="heading">
                  Scan the code on {target?.mac?.name ?? 'your Mac'}
                </Text>
                {scan.error ? (
                  <PairingProblem error={scan.error} />
                ) : (
                  <Text tone="secondary">
                    The bridge shows it in the terminal. Press Enter there for a new one.
                  </Text>
                )}
                <Button
                  label="Paste the pairing string"
                  icon={ClipboardPaste}
                  onPress={() => setIsPasting(true)}
                />
              </>
            )}
          </Dock>
        </View>
      </ScrollView>
      {isPasting && <PasteSheet onSubmit={submitText} onClose={() => setIsPasting(false)} />}
    </Screen>
  )
}

const styles = StyleSheet.create({
  grows: { flexGrow: 1 },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1, justifyContent: 'flex-end' },
})
