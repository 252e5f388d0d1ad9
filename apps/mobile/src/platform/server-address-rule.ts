const ENCRYPTED = /^https:\/\/\S+$/
const PLAIN = /^http:\/\/\S+$/
const LOOPBACK = /^http:\/\/(127\.0\.0\.1|localhost|\[::1\])(:\d+)?$/

/** Where the app may go without TLS. The socket follows the address, so no http also means no ws. */
type PlainHttp = 'anywhere' | 'loopback' | 'nowhere'

/** Gives the server's address as paths can be added to it, or throws if this build must not talk to it. */
export function checkedAddress(given: string | undefined, plainHttp: PlainHttp): string {
  const address = (given ?? '').trim().replace(/\/+$/, '')
  if (ENCRYPTED.test(address)) return address
  if (plainHttp === 'anywhere' && PLAIN.test(address)) return address
  if (plainHttp === 'loopback' && LOOPBACK.test(address)) return address
  throw new Error(
    `The app cannot use "${address}" as its server. Set EXPO_PUBLIC_API_URL to an address such as https://print.example.com. A release build needs https.`,
  )
}
