import { createHash } from 'node:crypto'
import type { ColourName, Mood } from '../brief/brief.ts'
import { type Palette, palettes, swatches } from '../colour/palettes.ts'
import { type DirectionId, directions } from '../directions/index.ts'
import { type FontPairId, fontPairs } from '../type/font-pairs.ts'
import type { Design } from './design.ts'

type Wishes = Design['wishes']

function idsOf<Id extends string>(table: Record<Id, unknown>): Id[] {
  return Object.keys(table).filter((key): key is Id => key in table)
}

export const directionIds = idsOf(directions)
export const fontPairIds = idsOf(fontPairs)

/** From 0 to 1, fixed by its words. It keeps two shops of one trade from getting the same designs. */
function chance(...words: string[]): number {
  return createHash('sha256').update(words.join('\n')).digest().readUInt16BE() / 0xffff
}

function ranked<T>(options: T[], merit: (option: T) => number): T[] {
  return options
    .map((option) => ({ option, merit: merit(option) }))
    .toSorted((a, b) => b.merit - a.merit)
    .map(({ option }) => option)
}

/** 1 for first in the list, less for later, and 0 for absent. */
function standing<T>(list: readonly T[], value: T): number {
  return list.includes(value) ? 0.7 ** list.indexOf(value) : 0
}

const ANY_TRADE: Mood[] = ['modern', 'elegant', 'classic', 'bold']

function moodMerit(moods: Mood[], { mood, suits }: Wishes): number {
  const suited = suits.moods.length > 0 ? suits.moods : ANY_TRADE
  const merits = suited.map((each) => standing(suited, each) * standing(moods, each))
  return (
    (mood ? 2.5 * standing(moods, mood) : 0) +
    Math.max(...merits) +
    0.3 * merits.reduce((a, b) => a + b)
  )
}

export function directionsFor(wishes: Wishes, seed: string): DirectionId[] {
  return ranked(directionIds, (id) => {
    const { moods, unsuitedTo } = directions[id]
    return unsuitedTo?.test(wishes.suits.motifs.join())
      ? -1
      : moodMerit(moods, wishes) + 0.6 * chance(seed, id)
  })
}

/** The one of the direction's own font pairs that best suits the mood, and is not taken yet. */
export function fontsFor(
  template: DirectionId,
  wishes: Wishes,
  seed: string,
  taken: FontPairId[],
): FontPairId {
  const { fonts } = directions[template]
  const [chosen = fonts[0]] = ranked(
    fonts,
    (id) =>
      0.5 * moodMerit(fontPairs[id].moods, wishes) +
      0.5 * standing(fonts, id) +
      0.5 * chance(seed, template, id) -
      Number(taken.includes(id)),
  )
  return chosen
}

const PAPERS: ColourName[] = ['white', 'cream']
/** Named beside a stronger colour, these are its accent whichever came first. */
const FOILS: ColourName[] = ['gold', 'silver', 'yellow']

/** The palettes led by the colours that the customer named, each made to include the others. */
export function palettesNamed(colours: ColourName[]): Palette[] {
  const paper = colours.find((name) => PAPERS.includes(name))
  const inks = colours.filter((name) => !PAPERS.includes(name))
  const [lead, second] = ranked(inks, (name) => (FOILS.includes(name) ? 0 : 1))
  const family = palettes.filter((each) => lead === undefined || each.lead === lead)
  const exact = family.filter(({ foil }) => foil === (second ?? paper))
  const isDark =
    second === 'black' || second === 'navy' || second === 'maroon' || second === 'brown'
  const added =
    second &&
    exact.length === 0 &&
    (isDark ? { deep: swatches[second].full } : { accent: swatches[second].bright })
  return (exact.length > 0 ? exact : family).map((each) => ({
    ...each.colours,
    ...added,
    ...(paper && { paper: swatches[paper].full }),
  }))
}

/** Palettes for a direction, best first. */
export function palettesFor(wishes: Wishes, seed: string): Palette[] {
  const { colours, suits } = wishes
  if (colours.some((name) => !PAPERS.includes(name))) return palettesNamed(colours)
  const suited = ranked(
    palettes,
    ({ lead, foil, moods, colours: { main } }) =>
      1.6 * standing(suits.colours, lead) +
      0.3 * standing(suits.colours, foil) +
      0.6 * moodMerit(moods, wishes) +
      0.4 * chance(seed, main),
  )
  // The hues that suit the trade take turns, so that concepts differ in colour.
  const varied = ranked(suited, (each) => {
    const place = suited.filter(({ lead }) => lead === each.lead).indexOf(each)
    return (suits.colours.includes(each.lead) ? 1.5 : 0) - place
  })
  const [paper] = colours
  return varied.map((each) => ({ ...each.colours, ...(paper && { paper: swatches[paper].full }) }))
}
