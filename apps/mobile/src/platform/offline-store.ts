import AsyncStorage from '@react-native-async-storage/async-storage'
import { Image } from 'expo-image'

/** Holds what is kept for reading offline. */
export const offlineStore = {
  getItem: (key: string): Promise<string | null | undefined> => AsyncStorage.getItem(key),
  setItem: (key: string, text: string): Promise<void> => AsyncStorage.setItem(key, text),
  removeItem: (key: string): Promise<void> => AsyncStorage.removeItem(key),
}

/** Removes what AsyncStorage does not hold. A phone has one account at a time, so all of it goes. */
export async function wipeFiles(_keyPrefix: string): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()])
}
