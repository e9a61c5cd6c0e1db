import DatabaseZap from 'lucide-react-native/icons/database-zap'
import { StatusBar, StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import { CrashBoundary } from './components/app/CrashBoundary'
import { Button } from './components/ui/Button'
import { Notice } from './components/ui/Notice'
import { Screen } from './components/ui/Screen'
import type { Device } from './device/device'
import { useAppStart } from './hooks/useAppStart'
import { AppNavigation } from './navigation/AppNavigation'
import { colors } from './theme'

export function Root({ device }: { device: Device }) {
  const start = useAppStart(device)

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar barStyle="light-content" />
          <CrashBoundary>
            {start.status === 'ready' && <AppNavigation app={start.data} />}
          </CrashBoundary>
          {start.status === 'failed' && (
            <Screen>
              <Notice
                icon={DatabaseZap}
                tone="failed"
                title="Farperch can’t start"
                message={start.error.message}
              >
                <Button
                  kind="primary"
                  label="Try again"
                  isBusy={start.isReloading}
                  onPress={start.reload}
                />
              </Notice>
            </Screen>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
})
