import { type ItemOutline, type OrderItem, term } from '@printmarket/contract'
import type { TFunction } from 'i18next'

/** What was chosen or typed for an item, as names and values. */
export function factsOf(t: TFunction, { choices, size, serials }: OrderItem): OrderItem['choices'] {
  return [
    ...(size
      ? [{ group: t('orders.line.size'), label: t(`orders.line.sizeIn.${size.unit}`, size) }]
      : []),
    ...choices.map(({ group, label }) => ({ group: term(group), label: term(label) })),
    ...(serials
      ? [{ group: t('orders.line.numbers'), label: t('orders.line.serials', serials) }]
      : []),
  ]
}

/** An order's items in a line: the first, and how many more. */
export function jobOf(t: TFunction, [first, ...others]: ItemOutline[]): string {
  const job = first
    ? t('orders.line.job', { qty: first.qty, productName: term(first.productName) })
    : ''
  return others.length > 0 ? t('orders.line.more', { job, count: others.length }) : job
}
