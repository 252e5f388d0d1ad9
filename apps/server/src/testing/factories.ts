import type { addressInput, listingInput, shopInput } from '@printmarket/contract'
import { offsetPoint, type Point } from '@printmarket/domain'
import { Factory } from 'fishery'
import type { z } from 'zod'

/** Far from every sample shop. */
export const NAGPUR: Point = { lat: 21.1458, lng: 79.0882 }

export function kmNorthOf(place: Point, km: number): Point {
  return offsetPoint(place, km * 1000, 0)
}

export type ShopBody = z.input<typeof shopInput>
export type ListingBody = z.input<typeof listingInput>

export const shopBody = Factory.define<ShopBody>(({ sequence }) => ({
  shopName: `Test Press ${sequence}`,
  ...NAGPUR,
  radiusKm: 10,
  deliveryMethods: ['courier', 'transport'],
  acceptsOffline: true,
}))

/** ₹1 a piece, so that a quantity is also a total in rupees. */
export const listingBody = Factory.define<ListingBody>(() => ({
  productId: 'visiting-card',
  basePrice: 100,
  turnaroundDays: 2,
  optionGroups: [],
  qtyTiers: [],
}))

export const addressBody = Factory.define<z.input<typeof addressInput>>(({ sequence }) => ({
  label: 'Shop',
  line: `${sequence} Residency Road`,
  city: 'Nagpur',
  postcode: '440001',
  ...kmNorthOf(NAGPUR, 3),
}))
