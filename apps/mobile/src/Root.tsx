import { StatusBar, StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import { ErrorBoundary } from './components/ui/ErrorBoundary'
import { FailureNotice } from './components/ui/FailureNotice'
import { Screen } from './components/ui/Screen'
import type { Device } from './device/device'
import { useAppStart } from './hooks/common/useAppStart'
import { AppNavigation } from './navigation/AppNavigation'
import { colors } from './theme'

export function Root({ device }: { device: Device }) {
  const start = useAppStart(device)

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar barStyle="light-content" />
          <ErrorBoundary>{start.app && <AppNavigation app={start.app} />}</ErrorBoundary>
          {start.error && (
            <Screen>
              <FailureNotice
                title="Farperch can’t start"
                message={start.error.message}
                isRetrying={start.isRetrying}
                onRetry={start.retry}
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
