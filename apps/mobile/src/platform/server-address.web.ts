import { checkedAddress } from './server-address-rule'

/** The server that served the page, unless the build names another. The demo serves a release on loopback. */
export const serverAddress: string = checkedAddress(
  process.env.EXPO_PUBLIC_API_URL ?? location.origin,
  __DEV__ ? 'anywhere' : 'loopback',
)
