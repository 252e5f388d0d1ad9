import { limits } from '../../limits.ts'
import { factsOf, plainName, qualityIn } from '../labels.ts'
import { least } from '../least.ts'
import { priceLimits, type Rate } from '../list.ts'
import { type Cell, cellsOf, GridProblem, readQuantity, readTotal } from './cells.ts'
import { type Layout, readLayout } from './layout.ts'
import { readMessage, withTabs } from './message.ts'

/** An option group, by its name and its choices' labels. */
export type NamedGroup = { name: string; labels: string[] }

/** `groups` are those that the rates name, in the listing's own words where it has them. */
export type PastedCard = { groups: NamedGroup[]; rates: Rate[] }

/** One text for labels that mean the same: "Single side" and "One side", or "300GSM" and "300 gsm". */
function meaningOf(groupName: string, label: string): string {
  const facts = JSON.stringify(factsOf(groupName, { label }))
  if (facts === '{}') return plainName(label)
  // Facts of other groups count too, or "A5 Duplicate" and "A4 Duplicate" would both be "Duplicate".
  const [{ size }, { gsm }] = [factsOf('Size', { label }), factsOf('Paper', { label })]
  const sides = /side|front/i.test(label)
    ? factsOf('Sides', { label }).sides
    : factsOf(groupName, { label }).sides
  return facts + JSON.stringify({ size, gsm, sides }) + qualityIn(label)
}

/** Finds a group's own word for a pasted label. */
function ownLabels({ name, labels }: NamedGroup): (text: string) => string | undefined {
  const byName = new Map(labels.map((label) => [plainName(label), label]))
  const byMeaning = new Map(labels.map((label) => [meaningOf(name, label), label]))
  return (text) => byName.get(plainName(text)) ?? byMeaning.get(meaningOf(name, text))
}

/** "A5 Duplicate" as a label of one group and a label of another, if the listing has both. */
function splitLabel(
  text: string,
  finders: ((text: string) => string | undefined)[],
): string[] | null {
  if (finders.some((find) => find(text))) return null
  const words = text.split(/[\s,·/]+/)
  const cuts = words.map((_, at) => [words.slice(0, at).join(' '), words.slice(at).join(' ')])
  return cuts.find((parts) => parts.every((part) => finders.some((find) => find(part)))) ?? null
}

function withLabelsSplit(layout: Layout, listed: NamedGroup[]): Layout {
  const [heading, ...others] = layout.headings
  if (!heading || others.length > 0) return layout
  const finders = listed.map(ownLabels)
  const parts = new Map<string, string[]>()
  for (const text of new Set(layout.entries.map(({ labels }) => labels[0]?.text ?? ''))) {
    const split = splitLabel(text, finders)
    if (!split) return layout
    parts.set(text, split)
  }
  const split = (cell: Cell): Cell[] =>
    (parts.get(cell.text) ?? ['', '']).map((text) => ({ ...cell, text }))
  return {
    headings: split(heading),
    entries: layout.entries.map((entry) => ({ ...entry, labels: entry.labels.flatMap(split) })),
  }
}

/** The catalogue's name for what these labels state, for a column with no heading. */
function nameFor(texts: string[]): string {
  const names = { size: 'Size', sides: 'Sides', gsm: 'Paper', copies: 'Copies' }
  const stated = Object.entries(names).find(([fact, name]) =>
    texts.every((label) => factsOf(name, { label })[fact as keyof typeof names]),
  )
  return stated?.[1] ?? 'Type'
}

/** Each column of labels goes to the group of its name, or the one with most of its labels, or a new one. */
function groupsFor({ headings, entries }: Layout, listed: NamedGroup[]): NamedGroup[] {
  const found: NamedGroup[] = []
  for (const [at, heading] of headings.entries()) {
    const texts = [...new Set(entries.map(({ labels }) => labels[at]?.text ?? ''))]
    const name = heading.text.slice(0, 36).trim() || nameFor(texts)
    const free = listed.filter((group) => !found.includes(group))
    const known = (group: NamedGroup): number => texts.filter(ownLabels(group)).length
    const isNamed = (group: NamedGroup): boolean => plainName(group.name) === plainName(name)
    const group = free.find(isNamed) ?? least(free.filter(known), (one) => -known(one))
    // With its row of quantities left out, a table's first choice stands where a heading should.
    if (heading.text && group && !isNamed(group) && ownLabels(group)(heading.text))
      throw new GridProblem('grid_no_quantities', heading)
    const isTaken = [...listed, ...found].some(isNamed)
    found.push(group ?? { name: isTaken ? `${name} ${at + 1}` : name, labels: [] })
  }
  return found
}

function readCard(text: string, listed: NamedGroup[]): PastedCard {
  const isChoice = (label: string): boolean => listed.some((group) => ownLabels(group)(label))
  const whole = readMessage(text, isChoice) ?? readLayout(cellsOf(withTabs(text)))
  if (whole.entries.length > priceLimits.rates || whole.headings.length > limits.optionGroups)
    throw new GridProblem('grid_too_large')
  const unnamed = whole.entries
    .flatMap(({ labels }) => labels)
    .find((cell) => !cell.text || cell.text.length > priceLimits.labelLength)
  if (unnamed) throw new GridProblem('grid_label', unnamed)

  const layout = withLabelsSplit(whole, listed)
  const groups = groupsFor(layout, listed)
  if (new Set([...listed, ...groups]).size > limits.optionGroups)
    throw new GridProblem('grid_too_large')
  const columns = groups.map((group) => ({
    group,
    own: ownLabels(group),
    used: new Map<string, string>(),
  }))
  const [places, quantities] = [new Set<string>(), new Set<number>()]

  const rates = layout.entries.map((entry): Rate => {
    const named = columns.map(({ group, own, used }, at): [string, string] => {
      const pasted = entry.labels[at]?.text ?? ''
      const label = own(pasted) ?? used.get(plainName(pasted)) ?? pasted
      used.set(plainName(label), label)
      if (used.size > limits.choicesPerGroup)
        throw new GridProblem('grid_too_many', entry.labels[at])
      return [group.name, label]
    })
    const qty = readQuantity(entry.qty)
    if (quantities.add(qty).size > limits.qtyTiers)
      throw new GridProblem('grid_too_many', entry.qty)
    const total = readTotal(entry.total)
    const place = JSON.stringify([named, qty])
    if (places.has(place)) throw new GridProblem('grid_repeated', entry.total)
    places.add(place)
    return { choices: Object.fromEntries(named), qty, total }
  })
  return {
    groups: columns.map(({ group, used }) => ({ name: group.name, labels: [...used.values()] })),
    rates,
  }
}

/** Reads a rate card copied from a spreadsheet or a chat, or saved as CSV. Whatever is unclear is refused by its cell. */
export function readPastedCard(
  text: string,
  listed: NamedGroup[],
): PastedCard | { problem: Pick<GridProblem, 'name' | 'cell'> } {
  try {
    return readCard(text, listed)
  } catch (error) {
    if (error instanceof GridProblem) return { problem: { name: error.name, cell: error.cell } }
    throw error
  }
}
