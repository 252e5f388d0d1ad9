import AsyncStorage from '@react-native-async-storage/async-storage'
import { File, Paths } from 'expo-file-system'
import { Image } from 'expo-image'

const PICKERS_FOLDERS = ['DocumentPicker', 'ImagePicker', 'ImageManipulator']

/** Holds what is kept for reading offline. */
export const offlineStore = {
  getItem: (key: string): Promise<string | null | undefined> => AsyncStorage.getItem(key),
  setItem: (key: string, text: string): Promise<void> => AsyncStorage.setItem(key, text),
  removeItem: (key: string): Promise<void> => AsyncStorage.removeItem(key),
}

/** Removes pictures, downloads and picked files. A phone has one account at a time, so all of it goes. */
export async function wipeFiles(_keyPrefix: string): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()])
  for (const entry of Paths.cache.list())
    if (entry instanceof File || PICKERS_FOLDERS.includes(entry.name)) entry.delete()
}
