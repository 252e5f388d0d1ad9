import type { Errand } from './shop-front'

/** Outside React, since signing in replaces every screen and its state. */
let waiting: { shopId: string; errand: Errand | undefined } | undefined

/** Remembers what a visitor tapped, for the shop's page to carry out once they have signed in. */
export function keepErrand(shopId: string, errand: Errand | undefined): void {
  waiting = { shopId, errand }
}

export function takeErrand(shopId: string): Errand | undefined {
  const errand = waiting?.shopId === shopId ? waiting.errand : undefined
  waiting = undefined
  return errand
}
