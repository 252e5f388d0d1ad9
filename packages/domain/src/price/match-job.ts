import { sum } from '../money.ts'
import { closestJob } from './closest-job.ts'
import { factsOf, plainName, qualityIn, topicOf } from './labels.ts'
import type { Choice, Chosen, JobChoice, OptionGroup, PriceList } from './list.ts'
import { type ChoiceFacts, type Piece, pieceWith } from './piece.ts'
import { priceJob } from './price-job.ts'
import { sizeAsTyped, sizeGap, type TypedSize } from './size.ts'

type Named = { group: string; label: string }

/** A job as one shop's cart or order describes it, free of that shop's ids. */
export type WantedJob = {
  choices: readonly Named[]
  piece: Piece
  qty: number
  size?: TypedSize | null
}

/** `differs` names what is not as wanted, such as "Paper" or "Quantity". It is empty for the same job. */
export type MatchedJob = { job: Required<JobChoice>; differs: string[] }

const ratioGap = (a = 1, b = 1): number => Math.abs(Math.log(a / b))

/** How far apart two pieces are in each fact, and the catalogue's name for the group that sets it. */
const facts: { fact: keyof ChoiceFacts; name: string; gap: (a: Piece, b: Piece) => number }[] = [
  { fact: 'size', name: 'Size', gap: (a, b) => sizeGap(a.size, b.size) },
  { fact: 'gsm', name: 'Paper', gap: (a, b) => ratioGap(a.gsm, b.gsm) },
  { fact: 'sides', name: 'Sides', gap: (a, b) => ratioGap(a.sides, b.sides) },
  { fact: 'sheets', name: 'Pages', gap: (a, b) => (a.book ? 0 : ratioGap(a.sheets, b.sheets)) },
  { fact: 'sets', name: 'Sets', gap: (a, b) => ratioGap(a.book?.sets, b.book?.sets) },
  { fact: 'copies', name: 'Copies', gap: (a, b) => ratioGap(a.book?.copies, b.book?.copies) },
]

/** A choice that asks for nothing, which a shop without the group gives as well. */
const NOTHING = /^(?:none|no|not|without|i have|my own|own)\b|^plain$/i

function sameName(a: string, b: string): boolean {
  return plainName(a) === plainName(b)
}

/** The wanted choice that each group answers: its namesake, or one with its label or its subject. */
function pairGroups(groups: OptionGroup[], wanted: readonly Named[]): Map<OptionGroup, Named> {
  const pairs = new Map<OptionGroup, Named>()
  const ways: ((group: OptionGroup, named: Named) => boolean)[] = [
    ({ name }, { group }) => sameName(name, group),
    ({ choices }, { label }) =>
      !NOTHING.test(label) &&
      !/^yes$/i.test(label) &&
      choices.some((one) => sameName(one.label, label)),
    ({ name }, { group }) => topicOf(name) !== undefined && topicOf(name) === topicOf(group),
  ]
  let unpaired = wanted
  for (const answers of ways) {
    for (const group of groups.filter((one) => !pairs.has(one))) {
      const named = unpaired.find((one) => answers(group, one))
      if (named) pairs.set(group, named)
      unpaired = unpaired.filter((one) => one !== named)
    }
  }
  return pairs
}

/** Whether a choice is what a label asks for, facts aside. Ivory and kraft of one weight are not. */
function isAlike({ group, choice }: Chosen, label: string): boolean {
  if (sameName(choice.label, label)) return true
  if (NOTHING.test(choice.label) && NOTHING.test(label)) return true
  const { gsm, ...measures } = factsOf(group.name, choice)
  const [offered, asked] = [qualityIn(choice.label), qualityIn(label)]
  if (gsm) return offered === asked
  return Object.values(measures).some(Boolean) && (offered === asked || !offered || !asked)
}

/** Whether the piece says all that this choice does, so that a shop needs no group for it. */
function goesWithoutSaying({ group, label }: Named): boolean {
  const statesFacts = topicOf(group) ?? Object.values(factsOf(group, { label })).some(Boolean)
  return NOTHING.test(label) || (Boolean(statesFacts) && !qualityIn(label))
}

/** The same job on another list of any kind, or the closest that it offers and what differs. */
export function matchJob(list: PriceList, usual: Piece, wanted: WantedJob): MatchedJob {
  const pairs = pairGroups(list.optionGroups, wanted.choices)
  function isAsAsked(chosen: Chosen): boolean {
    const named = pairs.get(chosen.group)
    return !named || isAlike(chosen, named.label)
  }

  /** Measures count most, then the kind of material, then its weight, and last the very words. */
  function penalty(group: OptionGroup, choice: Choice): number {
    const piece = pieceWith(usual, [factsOf(group.name, choice)])
    const gaps = facts.map(({ fact, gap }) => gap(piece, wanted.piece) * (fact === 'gsm' ? 1 : 1e6))
    const isNamesake = sameName(choice.label, pairs.get(group)?.label ?? choice.label)
    return sum(gaps) + (isAsAsked({ group, choice }) ? 0 : 10) + (isNamesake ? 0 : 1e-4)
  }
  const size = wanted.size ?? sizeAsTyped(wanted.piece.size)
  const job = closestJob(list, usual, { penalty, qty: wanted.qty, size })

  const { chosen, piece } = priceJob(list, usual, job)
  // "Star flex" is star flex at a shop that never said what it weighs.
  const namesThePaper = chosen.some(
    (one) => topicOf(one.group.name) === 'paper' && pairs.has(one.group) && isAsAsked(one),
  )
  const otherFacts = facts.flatMap(({ fact, name, gap }) => {
    if (gap(piece, wanted.piece) === 0) return []
    const setter = chosen.find(({ group, choice }) => factsOf(group.name, choice)[fact])
    // The same holds when it was the other shop that never said, and left the product's usual weight.
    const wasUnsaid =
      fact === 'gsm' &&
      namesThePaper &&
      wanted.piece.gsm === usual.gsm &&
      wanted.choices.some(
        ({ group, label }) =>
          topicOf(group) === 'paper' && qualityIn(label) && !factsOf(group, { label }).gsm,
      )
    if (setter) return wasUnsaid ? [] : [setter.group.name]
    if (fact !== 'gsm') return [name]
    const asked = wanted.choices.find(({ group }) => topicOf(group) === 'paper')
    return namesThePaper ? [] : [asked?.group ?? name]
  })
  const answered = new Set(pairs.values())
  const differs = [
    ...otherFacts,
    ...chosen.filter((one) => !isAsAsked(one)).map(({ group }) => group.name),
    ...wanted.choices
      .filter((named) => !answered.has(named) && !goesWithoutSaying(named))
      .map((named) => named.group),
    ...(job.qty === wanted.qty ? [] : ['Quantity']),
  ]
  return { job, differs: [...new Set(differs)] }
}
