import { zodResolver } from '@hookform/resolvers/zod'
import { type Shop, shopInput, typedCount } from '@printmarket/contract'
import { deliveryMethods } from '@printmarket/domain'
import { type DefaultValues, useForm, type UseFormReturn } from 'react-hook-form'
import type { z } from 'zod'

const shopForm = shopInput.extend({ radiusKm: typedCount.pipe(shopInput.shape.radiusKm) })

type TypedShop = z.input<typeof shopForm>
export type ShopForm = UseFormReturn<TypedShop, unknown, z.output<typeof shopForm>>

const newShop: DefaultValues<TypedShop> = {
  shopName: '',
  locality: '',
  city: '',
  radiusKm: '10',
  deliveryMethods: [...deliveryMethods],
  acceptsOffline: true,
}

export function shopAsTyped(shop: Shop): TypedShop {
  return { ...shopInput.parse(shop), radiusKm: String(shop.radiusKm) }
}

export function useShopForm(shop?: Shop): ShopForm {
  return useForm<TypedShop, unknown, z.output<typeof shopForm>>({
    resolver: zodResolver(shopForm),
    defaultValues: shop ? shopAsTyped(shop) : newShop,
  })
}
