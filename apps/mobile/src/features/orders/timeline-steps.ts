import { type Order, type Proof, term } from '@printmarket/contract'
import { isActive, stepsFor } from '@printmarket/domain'
import type { TFunction } from 'i18next'
import { stepName } from './standing'

export type Step = {
  title: string
  /** Absent for a step that is still to come. */
  at?: string
  mark: 'done' | 'now' | 'stopped' | 'toCome'
  details: string[]
}
type Taken = Step & { at: string }

const LAPSES = ['unpaid', 'unanswered', 'suspended'] as const

/** Who stopped an order, and why. */
function causeOf(t: TFunction, { by, note }: Order['events'][number]): string[] {
  if (by === 'system')
    return LAPSES.filter((lapse) => lapse === note).map((lapse) => t(`orders.timeline.${lapse}`))
  return [t(`orders.timeline.by.${by}`), ...(note ? [t('orders.reason', { reason: note })] : [])]
}

function stepsOfProof(
  t: TFunction,
  { items }: Order,
  { status, version, ...proof }: Proof,
): Taken[] {
  const which =
    items.length > 1 ? term(items.find(({ id }) => id === proof.itemId)?.productName ?? '') : ''
  const step = (title: string, at: string, words: string): Taken => ({
    title,
    at,
    mark: 'done',
    details: [which ?? '', words && t('proofs.quoted', { words })].filter(Boolean),
  })
  const sent = step(t('proofs.timeline.sent', { version }), proof.sentAt, proof.note)
  return proof.answeredAt
    ? [sent, step(t(`proofs.timeline.${status}`, { version }), proof.answeredAt, proof.changes)]
    : [sent]
}

/** What has happened, in order, followed by the steps still to come. */
export function stepsOf(t: TFunction, order: Order): Step[] {
  const active = isActive(order.status)
  const moves = order.events.map((event): Taken => {
    const stopped = event.status === 'cancelled' || event.status === 'rejected'
    return {
      title: t(`orders.status.${stepName(event.status, order)}`),
      at: event.at,
      mark: stopped ? 'stopped' : 'done',
      // Its customer and its shop read the cause at the top of their screens.
      details: stopped && order.viewer === 'support' ? causeOf(t, event) : [],
    }
  })
  const taken = [...moves, ...order.proofs.flatMap((proof) => stepsOfProof(t, order, proof))].sort(
    (a, b) => Date.parse(a.at) - Date.parse(b.at),
  )
  if (!active) return taken
  return [
    ...taken.map((step): Step => (step === taken.at(-1) ? { ...step, mark: 'now' } : step)),
    ...stepsFor(order.deliveryMethod)
      .slice(moves.length)
      .map((status): Step => ({
        title: t(`orders.status.${stepName(status, order)}`),
        mark: 'toCome',
        details: [],
      })),
  ]
}
