import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router'
import { hideAsync } from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { useEffect, type ReactElement } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { ConfirmProvider } from '@/components/ui/confirm'
import { ToastProvider } from '@/components/ui/toast'
import { useConnectivityMonitor } from '@/lib/api/connectivity'
import { SessionContext, useSessionState } from '@/lib/session/session-context'
import { LocalDatabaseContext } from '@/lib/storage/local-database'
import { ThemeRoot, useColors, useIsDark } from '@/lib/theme/theme'
import { useAppFonts } from '@/lib/theme/use-app-fonts'
import { useAccountMonitor } from './use-account-monitor'
import { useLocalDataCleanup } from './use-local-data-cleanup'
import { useStartup } from './use-startup'

function RootStack(): ReactElement {
  const { user } = useSessionState()
  const canView = user?.permissions.canView ?? false
  const theme = useIsDark() ? DarkTheme : DefaultTheme
  const { background } = useColors()
  useConnectivityMonitor()
  useAccountMonitor()
  useLocalDataCleanup()
  useEffect(() => void hideAsync(), [])

  return (
    <ThemeProvider value={{ ...theme, colors: { ...theme.colors, background } }}>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={canView}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={user !== null && !canView}>
          <Stack.Screen name="account-status" />
        </Stack.Protected>
        <Stack.Protected guard={user === null}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  )
}

/** The splash screen stays up until the fonts, SQLite and the stored session are ready. */
export function RootLayout(): ReactElement | null {
  const startup = useStartup()
  const areFontsReady = useAppFonts()
  if (!startup || !areFontsReady) return null

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <KeyboardProvider>
        <StatusBar style="auto" />
        <ThemeRoot>
          <LocalDatabaseContext value={startup.database}>
            <SessionContext value={startup.session}>
              <ToastProvider>
                <ConfirmProvider>
                  <RootStack />
                </ConfirmProvider>
              </ToastProvider>
            </SessionContext>
          </LocalDatabaseContext>
        </ThemeRoot>
      </KeyboardProvider>
    </GestureHandlerRootView>
  )
}
