import { type DeliveryMethod, formatPhone } from '@printmarket/domain'
import type { Party } from '@printmarket/print/documents'
import type { Row } from '../../platform/database/index.ts'
import type { OrderRow } from '../orders/index.ts'

function inIndia(options: Intl.DateTimeFormatOptions): (date: Date) => string {
  return (date) => date.toLocaleString('en-IN', { timeZone: 'Asia/Kolkata', ...options })
}

export const sayDate = inIndia({ day: 'numeric', month: 'short', year: 'numeric' })
export const sayDay = inIndia({ weekday: 'short', day: 'numeric', month: 'short' })
export const sayMoment = inIndia({ dateStyle: 'medium', timeStyle: 'short' })

export const deliveryNames: Record<DeliveryMethod, string> = {
  courier: 'Courier',
  transport: 'Transport',
  collect: 'Collect from the shop',
}

export function present<T>(values: (T | '' | false | null | undefined)[]): T[] {
  return values.filter((value): value is T => Boolean(value))
}

/** A shop's address and the number on its page. Its owner's own number is never printed. */
export function shopLines({ address, locality, city, shopPhone }: Row<'shops'>): string[] {
  const unsaid = [locality, city].filter(
    (place) => !address.toLowerCase().includes(place.toLowerCase()),
  )
  return present([present([address, ...unsaid]).join(', '), shopPhone && formatPhone(shopPhone)])
}

export function customerOf({ customerName, customerPhone, address }: OrderRow): Party {
  const town = address && `${address.city} ${address.postcode}`
  return {
    name: customerName || 'A deleted account',
    lines: present([address?.line, town, formatPhone(customerPhone)]),
  }
}
