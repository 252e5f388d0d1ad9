import type { Address, CartGroup } from '@printmarket/contract'
import {
  type DeliveryMethod,
  type Paise,
  type PaymentMethod,
  shopReaches,
  sum,
} from '@printmarket/domain'

/** What the customer has picked so far. Whatever they have not, or no longer can, falls to a sensible choice. */
export type Picks = {
  addressId?: string
  methods: Record<string, DeliveryMethod>
  paymentMethod?: PaymentMethod
}

export type Shipment = { group: CartGroup; method: DeliveryMethod; fee: Paise }
export type Plan = {
  address?: Address
  shipments: Shipment[]
  /** The groups that are not collected, and so need the address. */
  sent: CartGroup[]
  paymentMethod: PaymentMethod
  total: Paise
}

export function shopOutOfReach(
  groups: CartGroup[],
  address: Address,
): CartGroup['shop'] | undefined {
  return groups.map((group) => group.shop).find((shop) => !shopReaches(shop, address))
}

export function shopWithoutOffline(groups: CartGroup[]): CartGroup['shop'] | undefined {
  return groups.map((group) => group.shop).find((shop) => !shop.acceptsOffline)
}

export function planCheckout(
  groups: CartGroup[],
  addresses: Address[],
  picks: Picks,
  onlinePayments: boolean,
): Plan {
  const shipments = groups.flatMap((group) => {
    // Somebody who has never given an address is most likely standing at the counter.
    const usual = addresses.length > 0 ? 'courier' : 'collect'
    const offered = (
      wanted: DeliveryMethod | undefined,
    ): CartGroup['deliveries'][number] | undefined =>
      group.deliveries.find(({ method }) => method === wanted)
    const delivery =
      offered(picks.methods[group.sellerId]) ??
      offered(usual) ??
      offered('courier') ??
      group.deliveries[0]
    return delivery ? { group, ...delivery } : []
  })
  const sent = shipments.filter(({ method }) => method !== 'collect').map(({ group }) => group)
  const reachable =
    sent.length > 0 ? addresses.filter((address) => !shopOutOfReach(sent, address)) : []
  const allowed = { online: onlinePayments, offline: !shopWithoutOffline(groups), wallet: true }
  return {
    address: reachable.find(({ id }) => id === picks.addressId) ?? reachable[0],
    shipments,
    sent,
    paymentMethod:
      ([picks.paymentMethod, 'online', 'offline'] as const).find(
        (method) => method && allowed[method],
      ) ?? 'wallet',
    total: sum(shipments.map(({ group, fee }) => group.subtotal + fee)),
  }
}
