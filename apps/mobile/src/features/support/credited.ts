import type { SupportCase } from '@printmarket/contract'
import { type Paise, sum } from '@printmarket/domain'

/** Agents share the inbox, and a credit leaves no message, so each must be shown what another gave. */
export function creditedIn({ credits }: SupportCase): Paise {
  return sum(credits.map(({ amount }) => amount))
}
