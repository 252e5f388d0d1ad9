import { plainDigits } from '../typed-text.ts'
import { priceLimits } from './list.ts'
import type { ChoiceFacts } from './piece.ts'
import { type LengthUnit, sizeInMm } from './size.ts'

const MOST_REMEMBERED = 5000

/** Shops use the same few labels, and a comparison reads each many times over. */
function remembering<Result>(read: (text: string) => Result): (text: string) => Result {
  const known = new Map<string, Result>()
  return (text) => {
    if (known.size > MOST_REMEMBERED) known.clear()
    if (!known.has(text)) known.set(text, read(text))
    return known.get(text) as Result
  }
}

/** A name as it is compared: "6 × 3 FT" and "6x3 ft" are one, and so are "Star-flex" and "star flex". */
export const plainName: (name: string) => string = remembering((name) =>
  plainDigits(name)
    .toLowerCase()
    .replace(/[×*]/g, 'x')
    .replace(/[\s,:()_-]|\.(?!\d)/g, ''),
)

const A_SERIES_MM = [1189, 841, 594, 420, 297, 210, 148, 105, 74]
const A_SIZE = /\ba([0-7])\b/
const MEASURED =
  /(\d+(?:\.\d+)?) ?(?:ft|feet|in|inch|mm|cm|['"])? ?[x×*] ?(\d+(?:\.\d+)?) ?((?:ft|feet|foot|inch(?:es)?|in|mm|cm)\b|['"])/
const GSM = /\b(\d{2,4}) ?gsm\b/
const ONE_SIDE = /\b(?:one|1|single)\b(?:[ -]side[ds]?\b|$)|\bfront(?: only)?$/
const TWO_SIDES = /\b(?:two|2|both|double)\b(?:[ -]side[ds]?\b|$)|\bfront ?(?:and|[&+/]) ?back\b/
const SETS = /\b(\d+) ?(?:sets?|bills)\b/
const COPY_WORDS = ['duplicate', 'triplicate', 'quadruplicate']
const COPIES = new RegExp(
  String.raw`\b(?:(${COPY_WORDS.join('|')})|(?:1|original) ?\+ ?(\d)(?: cop(?:y|ies))?|(\d)[ -](?:copies|parts?|ply))\b`,
)

function upTo(most: number, count: number): number | undefined {
  return count >= 1 && count <= most ? count : undefined
}

function readSize(label: string): ChoiceFacts {
  const number = Number(A_SIZE.exec(label)?.[1])
  const [heightMm, widthMm] = [A_SERIES_MM[number], A_SERIES_MM[number + 1]]
  if (widthMm && heightMm) return { size: { widthMm, heightMm } }

  const [, width, height, mark] = MEASURED.exec(label) ?? []
  if (!mark) return {}
  const scale = mark === 'cm' ? 10 : 1
  const unit: LengthUnit = mark.endsWith('m') ? 'mm' : /^[f']/.test(mark) ? 'ft' : 'in'
  const size = sizeInMm({ width: Number(width) * scale, height: Number(height) * scale, unit })
  return Object.values(size).every((side) => upTo(priceLimits.sideMm, side)) ? { size } : {}
}

function readBook(label: string): ChoiceFacts {
  const [, word, extra, all] = COPIES.exec(label) ?? []
  const copies = word ? COPY_WORDS.indexOf(word) + 2 : extra ? Number(extra) + 1 : Number(all)
  return {
    sets: upTo(priceLimits.sets, Number(SETS.exec(label)?.[1])),
    copies: upTo(priceLimits.copies, copies),
  }
}

/** The group's name says which fact its labels may state: "Both sides" under Lamination is not printing. */
const topics = {
  size: {
    names: /^(?:(?!envelope|logo|box)\w+ )?(?:sizes?|dimensions?|format)\b/i,
    read: labelReader(readSize),
  },
  sides: {
    names: /^(?:print(?:ing|ed)?|(?:print(?:ing|ed)? )?sides?)$/i,
    read: labelReader((label) => ({
      sides: TWO_SIDES.test(label) ? 2 : ONE_SIDE.test(label) ? 1 : undefined,
    })),
  },
  paper: {
    names: /^(?:paper|material|media|card|stock|gsm|thickness|weight)\b/i,
    read: labelReader((label) => ({ gsm: Number(GSM.exec(label)?.[1]) || undefined })),
  },
}
type Topic = keyof typeof topics

export const topicOf: (groupName: string) => Topic | undefined = remembering((groupName) =>
  (['size', 'sides', 'paper'] as const).find((topic) => topics[topic].names.test(groupName)),
)

function labelReader(read?: (label: string) => ChoiceFacts): (label: string) => ChoiceFacts {
  return remembering((typed) => {
    const label = plainDigits(typed).toLowerCase()
    return { ...readBook(label), ...read?.(label) }
  })
}

const readAny = labelReader()

/** The facts that the seller set on a choice, and where they set none, those that its label states. */
export function factsOf(groupName: string, choice: ChoiceFacts & { label: string }): ChoiceFacts {
  const topic = topicOf(groupName)
  const read = (topic ? topics[topic].read : readAny)(choice.label)
  const { size = read.size, gsm = read.gsm, sides = read.sides, sheets } = choice
  const { sets = read.sets, copies = read.copies } = choice
  return { size, gsm, sides, sheets, sets, copies }
}

const FILLER =
  /\b(?:art|paper|card|size|round|standard|regular|normal|thick|thin|small|medium|large|pages|sheets|[cm]m|\d+)\b/g

/** What a label says beyond its facts: "kraft" in "Kraft card, 300 gsm". */
export const qualityIn: (label: string) => string = remembering((label) => {
  const stated = [A_SIZE, MEASURED, GSM, SETS, COPIES, TWO_SIDES, ONE_SIDE, FILLER]
  const text = plainDigits(label).toLowerCase()
  return plainName(stated.reduce((rest, pattern) => rest.replace(pattern, ''), text))
})
