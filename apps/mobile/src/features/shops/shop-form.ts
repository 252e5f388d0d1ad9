import { zodResolver } from '@hookform/resolvers/zod'
import { type OwnShop, shift, shopInput, typed, typedCount } from '@printmarket/contract'
import { deliveryMethods, formatPhone, formatTimeOfDay, parseTimeOfDay } from '@printmarket/domain'
import { type DefaultValues, useForm, type UseFormReturn } from 'react-hook-form'
import { z } from 'zod'
import { useMe } from '@/data/use-me'

/** Whether the page is public has a switch of its own, which saving this form must not undo. */
const shopFields = shopInput.omit({ isPublic: true })

const shopForm = shopFields.extend({
  radiusKm: typedCount.pipe(shopInput.shape.radiusKm),
  hours: z.array(
    shift.extend({
      opens: typed((text) => parseTimeOfDay(text, 'opens'), 'time_of_day'),
      closes: typed((text) => parseTimeOfDay(text, 'closes'), 'time_of_day'),
    }),
  ),
})

type TypedShop = z.input<typeof shopForm>
export type ShopForm = UseFormReturn<TypedShop, unknown, z.output<typeof shopForm>>

const newShop: DefaultValues<TypedShop> = {
  shopName: '',
  address: '',
  locality: '',
  city: '',
  hours: [],
  radiusKm: '10',
  deliveryMethods: [...deliveryMethods],
  acceptsOffline: true,
}

export function shopAsTyped(shop: OwnShop): TypedShop {
  return {
    ...shopFields.parse(shop),
    radiusKm: String(shop.radiusKm),
    shopPhone: formatPhone(shop.shopPhone ?? ''),
    upiId: shop.upiId ?? '',
    gstin: shop.gstin ?? '',
    hours: shop.hours.map(({ days, opens, closes }) => ({
      days,
      opens: formatTimeOfDay(opens),
      closes: formatTimeOfDay(closes),
    })),
  }
}

export function useShopForm(shop?: OwnShop): ShopForm {
  const { phone } = useMe()
  return useForm<TypedShop, unknown, z.output<typeof shopForm>>({
    resolver: zodResolver(shopForm),
    defaultValues: shop ? shopAsTyped(shop) : { ...newShop, shopPhone: formatPhone(phone) },
  })
}
