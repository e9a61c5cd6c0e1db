import { StatusBar, StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import { CrashBoundary } from './components/app/CrashBoundary'
import { FailureNotice } from './components/ui/FailureNotice'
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
              <FailureNotice
                title="Farperch can’t start"
                message={start.error.message}
                isRetrying={start.isReloading}
                onRetry={start.reload}
              />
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
