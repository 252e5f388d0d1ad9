import { AnekLatin_600SemiBold } from '@expo-google-fonts/anek-latin/600SemiBold'
import { AnekLatin_700Bold } from '@expo-google-fonts/anek-latin/700Bold'
import { focusManager, QueryClientProvider } from '@tanstack/react-query'
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { type ReactNode, Suspense, useEffect, useState } from 'react'
import { I18nextProvider } from 'react-i18next'
import { AppState, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { watchConnection } from '@/data/connection'
import { createQueryClient } from '@/data/query-client'
import { closeSession, restoreSession, useSession } from '@/data/session'
import { useFontsReady } from '@/platform/fonts'
import { KeyboardProvider } from '@/platform/keyboard'
import { Toaster } from '@/platform/toaster'
import { ConfirmProvider } from '@/ui/confirm'
import { useColors, useIsDark } from '@/ui/theme'
import { i18n } from '@/words'
import { ProfileGate } from '../accounts/profile-gate'
import { restoreLanguage, useLanguage } from '../language/current-language'
import { Banners } from '../offline/banners'
import { SignedInApp } from './signed-in-app'
import { SignedOut } from './signed-out'

const fonts = { AnekLatinSemiBold: AnekLatin_600SemiBold, AnekLatinBold: AnekLatin_700Bold }

/** Sign-in stands in front of the address instead of replacing it, so a deep link survives it. */
function Gate(): ReactNode {
  const session = useSession()
  const [publicQueries] = useState(createQueryClient)
  if (session === undefined) return null
  return (
    <QueryClientProvider key={session?.id} client={session?.queryClient ?? publicQueries}>
      <ConfirmProvider>
        <Suspense>
          {session ? (
            <ProfileGate>
              <SignedInApp />
            </ProfileGate>
          ) : (
            <SignedOut />
          )}
        </Suspense>
      </ConfirmProvider>
    </QueryClientProvider>
  )
}

export function RootLayout(): ReactNode {
  const colors = useColors()
  const theme = useIsDark() ? DarkTheme : DefaultTheme
  const { top, left, right } = useSafeAreaInsets()
  const fontsReady = useFontsReady(fonts)
  const language = useLanguage()
  const [wordsReady, setWordsReady] = useState(false)
  useEffect(() => {
    void restoreLanguage().then(() => setWordsReady(true))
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
            {wordsReady && <Banners />}
            {/* Dates and catalogue names are worded outside hooks, so a new language draws the screens afresh. */}
            {fontsReady && wordsReady && <Gate key={language} />}
          </View>
          <Toaster />
        </KeyboardProvider>
      </ThemeProvider>
    </I18nextProvider>
  )
}
