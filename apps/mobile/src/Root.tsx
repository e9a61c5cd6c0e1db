import DatabaseZap from 'lucide-react-native/icons/database-zap'
import { useCallback, useEffect } from 'react'
import { StatusBar, StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import { CrashBoundary } from './components/app/CrashBoundary'
import { Button } from './components/ui/Button'
import { Notice } from './components/ui/Notice'
import { Screen } from './components/ui/Screen'
import type { Device } from './device/device'
import { useLoad } from './hooks/useLoad'
import { AppNavigation } from './navigation/AppNavigation'
import { createApp } from './services/createApp'
import { colors } from './theme'

export function Root({ device }: { device: Device }) {
  const start = useLoad(useCallback(() => createApp(device), [device]))
  const app = start.status === 'ready' ? start.data : undefined

  // Android can remount the root in a process that lives on, so the app must let go of what it holds.
  useEffect(() => () => void app?.close(), [app])

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar barStyle="light-content" />
          <CrashBoundary>{app && <AppNavigation app={app} />}</CrashBoundary>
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
