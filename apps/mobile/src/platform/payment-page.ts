import { paymentScreenUrl, type ReturnTo } from '@printmarket/contract'
import { openAuthSessionAsync } from 'expo-web-browser'

export const returnTo: ReturnTo = 'app'

/**
 * Shows a gateway's page in the system's browser, from which UPI apps can be opened.
 * Resolves when the payer is sent back, or closes it.
 */
export async function visitPaymentPage(url: string, paymentId: string): Promise<void> {
  // A session that shares no cookies spares iOS from asking whether the app may "sign in".
  await openAuthSessionAsync(url, paymentScreenUrl(paymentId, returnTo), {
    preferEphemeralSession: true,
  })
}
