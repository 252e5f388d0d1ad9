import type { ReturnTo } from '@printmarket/contract'

export const returnTo: ReturnTo = 'web'

/** In the same tab: no pop-up can be blocked, and the tab's session is there when the payer returns. */
export async function visitPaymentPage(url: string): Promise<void> {
  location.assign(url)
}
