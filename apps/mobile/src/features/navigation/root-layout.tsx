import { AnekLatin_600SemiBold } from '@expo-google-fonts/anek-latin/600SemiBold'
import { AnekLatin_700Bold } from '@expo-google-fonts/anek-latin/700Bold'
import { focusManager, QueryClientProvider } from '@tanstack/react-query'
import { useFonts } from 'expo-font'
import { DarkTheme, DefaultTheme, ThemeProvider, usePathname } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { type ReactNode, useEffect, useState } from 'react'
import { I18nextProvider } from 'react-i18next'
import { AppState, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { watchConnection } from '@/data/connection'
import { createQueryClient } from '@/data/query-client'
import { closeSession, restoreSession, useSession } from '@/data/session'
import { KeyboardProvider } from '@/platform/keyboard'
import { Toaster } from '@/platform/toaster'
import { ConfirmProvider } from '@/ui/confirm'
import { useColors, useIsDark } from '@/ui/theme'
import { i18n } from '@/words'
import { ProfileGate } from '../accounts/profile-gate'
import { SignInScreen } from '../accounts/sign-in-screen'
import { Banners } from '../offline/banners'
import { shopIdIn } from '../shops/shop-link'
import { VisitorScreen } from '../shops/visitor-screen'
import { SignedInApp } from './signed-in-app'

const fonts = { AnekLatinSemiBold: AnekLatin_600SemiBold, AnekLatinBold: AnekLatin_700Bold }

/** A shop's page is the one thing that can be seen without an account. */
function SignedOut(): ReactNode {
  const shopId = shopIdIn(usePathname())
  return shopId ? <VisitorScreen key={shopId} shopId={shopId} /> : <SignInScreen />
}

/** Sign-in stands in front of the address instead of replacing it, so a deep link survives it. */
function Gate(): ReactNode {
  const session = useSession()
  const [publicQueries] = useState(createQueryClient)
  if (session === undefined) return null
  return (
    <QueryClientProvider key={session?.id} client={session?.queryClient ?? publicQueries}>
      <ConfirmProvider>
        {session ? (
          <ProfileGate>
            <SignedInApp />
          </ProfileGate>
        ) : (
          <SignedOut />
        )}
      </ConfirmProvider>
    </QueryClientProvider>
  )
}

export function RootLayout(): ReactNode {
  const colors = useColors()
  const theme = useIsDark() ? DarkTheme : DefaultTheme
  const { top, left, right } = useSafeAreaInsets()
  const [fontsLoaded, fontError] = useFonts(fonts)
  useEffect(() => {
    void watchConnection().then(restoreSession)
    const watching = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    )
    return () => {
      watching.remove()
      closeSession()
    }
  }, [])

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider value={{ ...theme, colors: { ...theme.colors, background: colors.ground } }}>
        <KeyboardProvider>
          <View
            style={{
              flex: 1,
              paddingTop: top,
              paddingLeft: left,
              paddingRight: right,
              backgroundColor: colors.ground,
            }}
          >
            <StatusBar style="auto" />
            <Banners />
            {(fontsLoaded || fontError) && <Gate />}
          </View>
          <Toaster />
        </KeyboardProvider>
      </ThemeProvider>
    </I18nextProvider>
  )
}
