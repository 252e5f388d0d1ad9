import type { Shop } from '@printmarket/contract'
import type { TFunction } from 'i18next'
import { serverAddress } from '@/platform/server-address'
import { shareText } from '@/platform/share-text'
import { copy } from '@/ui/copy'

export function shopLink({ id }: Shop): string {
  return `${serverAddress}/shops/${id}`
}

/** The shop that an address in the app is the page of, if it is one. */
export function shopIdIn(pathname: string): string | undefined {
  return /^\/shops\/([\w-]+)\/?$/.exec(pathname)?.[1]
}

export async function shareShop(t: TFunction, shop: Shop): Promise<void> {
  if (!shareText) return copy(shopLink(shop), t('shops.share.copied'))
  // A browser reports a closed share sheet as a failure.
  await shareText(
    t('shops.share.message', { shopName: shop.shopName, link: shopLink(shop) }),
  ).catch(() => {})
}
