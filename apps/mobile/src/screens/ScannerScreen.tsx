import { type StaticScreenProps, useNavigation } from '@react-navigation/native'
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste'
import QrCode from 'lucide-react-native/icons/qr-code'
import X from 'lucide-react-native/icons/x'
import { useState } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { CodeConfirmation } from '../components/macs/CodeConfirmation'
import { LocalNetworkDenied } from '../components/macs/LocalNetworkDenied'
import { PairingProblem } from '../components/macs/PairingProblem'
import { PasteSheet } from '../components/macs/PasteSheet'
import { ScanFrame } from '../components/macs/ScanFrame'
import { Viewfinder } from '../components/macs/Viewfinder'
import { Button } from '../components/ui/Button'
import { Dock } from '../components/ui/Dock'
import { HeaderBar } from '../components/ui/HeaderBar'
import { Icon } from '../components/ui/Icon'
import { IconButton } from '../components/ui/IconButton'
import { Screen } from '../components/ui/Screen'
import { Text } from '../components/ui/Text'
import { useAction } from '../hooks/common/useAction'
import { useIsShortWindow } from '../hooks/common/useIsShortWindow'
import { useNearbyMacs } from '../hooks/macs/useNearbyMacs'
import { useScannedCode } from '../hooks/macs/useScannedCode'
import type { PairingTarget } from '../services/macs/scannedCode'

export function ScannerScreen({ route }: StaticScreenProps<Readonly<PairingTarget> | undefined>) {
  const target = route.params
  const navigation = useNavigation()
  const { code, takeCode, rejectDigits, scanAgain } = useScannedCode(target)
  const isShortWindow = useIsShortWindow()
  const [isPasting, setIsPasting] = useState(false)
  // Searching makes iOS ask for the local network now. The first dial would fail under its prompt.
  const { isDenied } = useNearbyMacs()

  function takeText(text: string): void {
    takeCode(text)
    setIsPasting(false)
  }

  const scan = useAction(takeText, { showsOwnError: true })

  return (
    <Screen isVivid reachesBottom>
      <HeaderBar>
        <IconButton label="Close scanner" icon={X} onPress={() => navigation.goBack()} />
      </HeaderBar>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        {code ? (
          <>
            <ScanFrame tone="good" share={0.22} isHidden={isDenied || isShortWindow}>
              <Icon glyph={QrCode} size={104} tone="faint" />
            </ScanFrame>
            <Dock>
              {isDenied && <LocalNetworkDenied />}
              <CodeConfirmation code={code} onMismatch={rejectDigits} onScanAgain={scanAgain} />
            </Dock>
          </>
        ) : (
          <>
            <Viewfinder onScan={scan.run} />
            <Dock>
              <Text role="heading" variant="heading">
                Scan the code on {target?.mac?.name ?? 'your Mac'}
              </Text>
              <Text tone="secondary">
                The bridge shows it in the terminal. Press Enter there for a new one.
              </Text>
              {scan.error && <PairingProblem error={scan.error} />}
              {isDenied && <LocalNetworkDenied />}
              <Button
                label="Paste the pairing string"
                icon={ClipboardPaste}
                onPress={() => setIsPasting(true)}
              />
            </Dock>
          </>
        )}
      </ScrollView>
      {isPasting && <PasteSheet onSubmit={takeText} onClose={() => setIsPasting(false)} />}
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'flex-end' },
})
