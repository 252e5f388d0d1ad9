import { addWords, bestLanguage, i18n, type Language } from '@printmarket/contract'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { getLocales } from 'expo-localization'
import { useSyncExternalStore } from 'react'
import { setPageLanguage } from '@/platform/page-language'
import { loadHindi } from './load-hindi'

/** The choice is the device's and not an account's, so that sign-in is in it too. */
const STORAGE_KEY = 'language'

/** Each is named in itself, for somebody who cannot read the one that is showing. */
export const languageNames: Record<Language, string> = { en: 'English', hi: 'हिन्दी' }

async function speak(language: Language): Promise<void> {
  if (language === 'hi') addWords(language, await loadHindi())
  setPageLanguage(`${language}-IN`)
  await i18n.changeLanguage(language)
}

/** The language last chosen here, or else the device's. If its words cannot be fetched, English stays. */
export async function restoreLanguage(): Promise<void> {
  const chosen = await AsyncStorage.getItem(STORAGE_KEY).catch(() => null)
  const tags = chosen ? [chosen] : getLocales().map((locale) => locale.languageTag)
  await speak(bestLanguage(tags)).catch(() => {})
}

export async function chooseLanguage(language: Language): Promise<void> {
  await speak(language)
  await AsyncStorage.setItem(STORAGE_KEY, language)
}

function subscribe(listener: () => void): () => void {
  i18n.on('languageChanged', listener)
  return () => i18n.off('languageChanged', listener)
}

export function useLanguage(): Language {
  return useSyncExternalStore(subscribe, () => bestLanguage([i18n.language]))
}
