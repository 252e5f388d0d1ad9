import { sum } from '../money.ts'
import { costIn } from './formula.ts'
import { least } from './least.ts'
import {
  type Choice,
  isOnRateCard,
  type JobChoice,
  type OptionGroup,
  type PriceList,
  type Rate,
} from './list.ts'
import type { Piece } from './piece.ts'
import { offeredQuantities, priceJob } from './price-job.ts'
import { nearestSize, sizeAsTyped, type TypedSize } from './size.ts'

/** `penalty` says how far a choice is from the one wished for. Among equals, the cheapest is taken. */
type Wish = {
  penalty: (group: OptionGroup, choice: Choice) => number
  qty: number
  size?: TypedSize | null
}

/** Choices matter more than the quantity, and of two quantities as near, the larger is enough. */
function closestRate(list: PriceList, { penalty, qty }: Wish): Rate | undefined {
  const carded = list.optionGroups
    .filter((group) => isOnRateCard(list, group))
    .map((group) => ({
      name: group.name,
      penalties: new Map(group.choices.map((choice) => [choice.label, penalty(group, choice)])),
    }))
  return least(
    list.rateCard ?? [],
    (rate) =>
      sum(carded.map(({ name, penalties }) => penalties.get(rate.choices[name] ?? '') ?? 0)),
    (rate) => Math.abs(rate.qty - qty),
    (rate) => -rate.qty,
    (rate) => rate.total,
  )
}

/** The job on this list that comes closest to a wish. */
export function closestJob(list: PriceList, usual: Piece, wish: Wish): Required<JobChoice> {
  const rate = closestRate(list, wish)
  const qty = rate?.qty ?? Math.max(wish.qty, list.minQty)
  const size =
    list.pricedBy === 'sqft' ? nearestSize(wish.size ?? sizeAsTyped(usual.size), list) : null
  const cost = costIn(list, rate ?? { qty, size })
  const picks = list.optionGroups.map((group): [string, string] => {
    const choice = isOnRateCard(list, group)
      ? group.choices.find(({ label }) => label === rate?.choices[group.name])
      : least(group.choices, (one) => wish.penalty(group, one), cost)
    return [group.id, choice?.id ?? '']
  })
  const job = { options: Object.fromEntries(picks), qty, size }
  if ('total' in priceJob(list, usual, job)) return job

  // It costs more than one line may, so it takes a quantity that doesn't.
  const affordable = least(offeredQuantities(list, usual, job), (one) => Math.abs(one.qty - qty))
  return { ...job, qty: affordable?.qty ?? qty }
}

/** What a form opens with: the shop's first choices with no charge per job, and its least quantity. */
export function firstJob(list: PriceList, usual: Piece): Required<JobChoice> {
  return closestJob(list, usual, {
    penalty: ({ choices }, choice) =>
      choices.indexOf(choice) + (choice.perJob && choice.priceDelta > 0 ? choices.length : 0),
    qty: 1,
  })
}

/**
 * The job itself if the list offers it, or else the nearest that it does. The quantity gives way
 * first, then other choices, and the choice just made in `tappedGroupId` last.
 */
export function nearestOffered(
  list: PriceList,
  usual: Piece,
  job: JobChoice,
  tappedGroupId?: string,
): Required<JobChoice> {
  function penalty(group: OptionGroup, choice: Choice): number {
    if (job.options[group.id] === choice.id) return 0
    return group.id === tappedGroupId ? list.optionGroups.length : 1
  }
  return closestJob(list, usual, { ...job, penalty })
}

/** A group's choices, without any that the rate card never prices. */
export function offeredChoices(list: PriceList, group: OptionGroup): Choice[] {
  if (!isOnRateCard(list, group)) return group.choices
  const priced = new Set(list.rateCard?.map((rate) => rate.choices[group.name]))
  return group.choices.flatMap((one) => (priced.has(one.label) ? [{ ...one, priceDelta: 0 }] : []))
}
