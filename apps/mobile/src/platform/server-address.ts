import { checkedAddress } from './server-address-rule'

/** Set when the app is built. */
export const serverAddress: string = checkedAddress(
  process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:3000',
  __DEV__ ? 'anywhere' : 'nowhere',
)
