import * as SecureStore from 'expo-secure-store'

const KEY = 'session'

export const sessionStore = {
  /** It throws if the phone has lost the key to it, and signing in again is then the only way on. */
  read: (): Promise<string | null> => SecureStore.getItemAsync(KEY).catch(() => null),
  /** `perTab` matters only in a browser. */
  write: (session: string, _perTab: boolean): Promise<void> =>
    SecureStore.setItemAsync(KEY, session),
  clear: (): Promise<void> => SecureStore.deleteItemAsync(KEY),
  /** Only a browser can have one session open twice. */
  onClearedElsewhere(_listener: () => void): void {},
}
