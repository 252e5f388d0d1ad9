import { invalidField, refusal } from '@printmarket/contract'
import {
  type DeliveryMethod,
  distanceM,
  type PaymentMethod,
  shopReaches,
} from '@printmarket/domain'
import type { PricedGroup } from '../cart/index.ts'
import type { OrderDraft } from '../orders/index.ts'

type Terms = {
  deliveryMethod: DeliveryMethod
  paymentMethod: PaymentMethod
  address: OrderDraft['address']
}

/** Turns one shop's lines into an order, or says why that shop cannot take it on these terms. */
export function draftOrder(
  { sellerId, shop, lines, subtotal, deliveries }: PricedGroup,
  { deliveryMethod, paymentMethod, address }: Terms,
): OrderDraft {
  const { shopName, radiusKm } = shop
  if (lines.some((line) => line.problem)) throw refusal('unavailable')
  const delivery = deliveries.find(({ method }) => method === deliveryMethod)
  if (!delivery) throw refusal('delivery_not_offered', { shopName })
  if (paymentMethod === 'offline' && !shop.acceptsOffline)
    throw refusal('offline_not_accepted', { shopName })
  const isSent = deliveryMethod !== 'collect'
  if (isSent && !address) throw invalidField('addressId', 'required')
  if (isSent && address && !shopReaches(shop, address))
    throw refusal('out_of_range', {
      sellerId,
      shopName,
      radiusKm,
      distanceM: distanceM(shop, address),
    })
  return {
    shopId: sellerId,
    shopName,
    deliveryMethod,
    address: isSent ? address : null,
    items: lines.map((line) => line.item),
    subtotal,
    deliveryFee: delivery.fee,
    total: subtotal + delivery.fee,
  }
}
