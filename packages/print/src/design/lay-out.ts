import type { Words } from '../brief/brief.ts'
import { schemeOf, twoInkScheme } from '../colour/scheme.ts'
import { directions } from '../directions/index.ts'
import { fieldsIn, type Kit, only, type PictureFacts } from '../layout/kit.ts'
import type { Scene } from '../scene/scene.ts'
import { structureFor } from '../structures/index.ts'
import type { Part } from '../structures/structure.ts'
import { isUrdu, printable, unsupportedIn } from '../type/coverage.ts'
import { fontPairs } from '../type/font-pairs.ts'
import type { Design, DesignProblem } from './design.ts'
import { qrCode } from './qr-payload.ts'

const PLACEHOLDER_NAME = 'Your Business Name'

export type Layout = {
  scenes: Scene[]
  /** Every string printed, in order and once each. */
  texts: string[]
  /** The name is a placeholder, so the design is not ready to order. */
  needsName: boolean
  /** What the customer gave that this product has no place or no room for. */
  leftOut: Part[]
}

function printableWords(words: Words): Words {
  const entries = fieldsIn(words).map((field) => {
    const value = words[field] ?? ''
    return [
      field,
      typeof value === 'string' ? printable(value) : value.map(printable).filter(Boolean),
    ]
  })
  return Object.fromEntries(entries.filter(([, value]) => value?.length))
}

/** A design with only a person's name, such as a doctor's card, is headed by that name. */
function headed(words: Words): Words {
  if (words.business) return words
  const { person, ...rest } = words
  if (!person) return { ...words, business: PLACEHOLDER_NAME }
  const { title, ...others } = rest
  return rest.trade || !title
    ? { ...rest, business: person }
    : { ...others, business: person, trade: title }
}

const graphemes = new Intl.Segmenter('en', { granularity: 'grapheme' })
const MINOR_WORD = /^(?:the|and|of|ka|ki|ke|dr|mr|mrs|ms|adv|ca|m\/s|pvt|ltd)\.?$/i

function initialsOf(name: string): string {
  const words = name.split(' ').filter((word) => /^\p{L}/u.test(word) && !MINOR_WORD.test(word))
  const firsts = (words.length > 0 ? words : [name]).map(
    (word) => graphemes.segment(word).containing(0)?.segment ?? '',
  )
  const latin = firsts.slice(0, 2).join('')
  return /^[a-z]+$/i.test(latin) ? latin.toUpperCase() : (firsts[0] ?? '')
}

export function groundOf({ ground, template, palette }: Design): string {
  const role = directions[template].ground
  return ground ?? (role === 'white' ? '#ffffff' : palette[role])
}

function kitOf(design: Design, words: Words, picture?: PictureFacts): Kit {
  const { palette, ornament = 0, scales = {} } = design
  const choices = { ground: groundOf(design), text: design.textColour, textured: ornament >= 0 }
  return {
    words,
    initials: initialsOf(words.business ?? ''),
    direction: directions[design.template],
    fonts: fontPairs[design.fonts],
    tones: structureFor(design.format.categoryId).twoInks
      ? twoInkScheme(palette)
      : schemeOf(palette, choices),
    motif: design.motif,
    qr: design.qr && qrCode(design.qr, words),
    picture,
    align: (usual) =>
      design.align ?? (usual === 'left' && isUrdu(words.business ?? '') ? 'right' : usual),
    ornament,
    scale: (of) => (scales[of] ?? 1) * (of === 'logo' ? 1 : (scales.text ?? 1)),
  }
}

function without(kit: Kit, parts: Part[]): Kit {
  const kept = only(
    kit,
    fieldsIn(kit.words).filter((field) => !parts.includes(field)),
  )
  return parts.includes('qr') ? { ...kept, qr: undefined } : kept
}

/** More than any product can hold at 7 pt in a way that anyone would read. */
const MOST_LETTERS = { field: 300, design: 3000 }

/** Turns a design into a scene for each side. */
export function layOut(design: Design, picture?: PictureFacts): Layout | DesignProblem {
  const given = printableWords(design.words)
  const strings = Object.values(given).flat()
  const letters = unsupportedIn(strings.join(''))
  if (letters.length > 0)
    return { problem: 'unsupported_script', letters: letters.slice(0, 12).join('') }
  const lengthOf = (field: keyof Words): number => String(given[field] ?? '').length
  const [longest = 'business'] = fieldsIn(given).toSorted((a, b) => lengthOf(b) - lengthOf(a))
  const tooLong =
    strings.join('').length > MOST_LETTERS.design ||
    strings.some((text) => text.length > MOST_LETTERS.field)
  if (tooLong) return { problem: 'does_not_fit', longest }

  const kit = kitOf(design, headed(given), picture)
  const structure = structureFor(design.format.categoryId)
  const held = (parts: Part[] = []): Part[] =>
    parts.filter((part) => (part === 'qr' ? kit.qr : kit.words[part]))
  const spare = held(structure.spare)
  for (let count = 0; count <= spare.length; count++) {
    const leftOut = [...held(structure.omits), ...spare.slice(0, count)]
    const scenes = structure.build(without(kit, leftOut), design.format)
    if (!scenes.every((scene) => scene !== undefined)) continue
    const texts = scenes.flatMap(({ items }) =>
      items.flatMap((item) => (item.kind === 'text' ? [item.source] : [])),
    )
    return {
      scenes,
      texts: [...new Set(texts)],
      needsName: !given.business && !given.person,
      leftOut,
    }
  }
  return { problem: 'does_not_fit', longest }
}
