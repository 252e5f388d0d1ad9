import type { ColourName, Mood, QrKind, Words } from '../brief/brief.ts'
import { type ChangeTerm, isCommand } from './change-terms.ts'
import type { Edit } from './edit.ts'

/** Everything that one clause says, whatever the order of its words. */
type Said = {
  verbs: Set<ChangeTerm['verb']>
  parts: Set<ChangeTerm['part']>
  ways: Set<ChangeTerm['way']>
  fields: (keyof Words)[]
  colours: ColourName[]
  mood?: Mood
  motif?: string
  /** "Too dark" and "less dark" ask for the opposite. */
  isReversed: boolean
}

const OPPOSITES: Partial<Record<string, ChangeTerm['way']>> = {
  bigger: 'smaller',
  smaller: 'bigger',
  darker: 'lighter',
  lighter: 'darker',
  ornate: 'plain',
}
const QR_KINDS: Partial<Record<keyof Words, QrKind>> = {
  upiId: 'upi',
  site: 'site',
  phones: 'contact',
  email: 'contact',
}

function hear(terms: ChangeTerm[]): Said {
  const verbs = new Set(terms.flatMap((term) => term.verb ?? []))
  const isReversed =
    terms.slice(0, -1).some((term) => term.too) || terms.some((term) => term.key === 'less')
  const ways = terms
    .flatMap((term) => term.way ?? [])
    .map((way) => (isReversed && OPPOSITES[way]) || way)
  return {
    verbs,
    isReversed,
    parts: new Set(
      terms.flatMap((term) => (term.filler && !verbs.has('change') ? [] : (term.part ?? []))),
    ),
    ways: new Set(ways),
    fields: terms.flatMap((term) => term.field ?? []),
    colours: terms.flatMap((term) => term.colour ?? []),
    mood: terms.find((term) => term.mood)?.mood,
    motif: terms.find((term) => term.motif)?.motif,
  }
}

function qr({ parts, verbs, fields, ways }: Said): Edit[] {
  if (!parts.has('qr') || ways.size > 0) return []
  const kind = fields.map((field) => QR_KINDS[field]).find(Boolean) ?? 'best'
  return [{ kind: 'qr', qr: verbs.has('remove') ? null : kind }]
}

function colour({ colours, parts, verbs, fields, ways, mood, isReversed }: Said): Edit[] {
  if (colours.length === 0)
    return parts.has('colours') && ways.size === 0 && (verbs.has('change') || mood)
      ? [{ kind: 'anotherPalette' }]
      : []
  if (verbs.has('remove') || isReversed) return [{ kind: 'anotherPalette' }]
  if (parts.has('background')) return [{ kind: 'colours', colours, of: 'background' }]
  if (parts.has('text') || parts.has('font') || fields.length > 0)
    return [{ kind: 'colours', colours, of: 'text' }]
  const isAccent =
    parts.has('accent') || parts.has('ornament') || parts.has('logo') || verbs.has('add')
  return [{ kind: 'colours', colours, ...(isAccent && { of: 'accent' }) }]
}

function tone({ ways, parts, fields, colours }: Said): Edit[] {
  const toward = (['darker', 'lighter'] as const).find((way) => ways.has(way))
  if (!toward) return []
  if (!parts.has('text') && !parts.has('font') && fields.length === 0)
    return [{ kind: 'tone', toward }]
  return colours.length > 0
    ? []
    : [{ kind: 'colours', colours: [toward === 'darker' ? 'black' : 'white'], of: 'text' }]
}

function size({ ways, verbs, parts, fields, colours, mood }: Said): Edit[] {
  const targets = [...fields, ...(parts.has('logo') ? ['logo' as const] : [])]
  const isSizeable = targets.length > 0 || parts.has('text') || parts.has('font')
  const isBare = isSizeable && ways.size === 0 && colours.length === 0 && !mood
  const grows = ways.has('bigger') || (isBare && verbs.has('more') && !verbs.has('add'))
  if (!grows && !ways.has('smaller') && !(isBare && verbs.has('less'))) return []
  if (parts.has('qr') || parts.has('ornament')) return []
  return (targets.length > 0 ? targets : ['text' as const]).map((of) => ({
    kind: 'size',
    toward: grows ? 'bigger' : 'smaller',
    of,
  }))
}

function font({ parts, verbs, mood, ways, colours, isReversed }: Said): Edit[] {
  if (mood)
    return isReversed ||
      verbs.has('remove') ||
      parts.has('colours') ||
      parts.has('ornament') ||
      parts.has('background') ||
      parts.has('logo')
      ? []
      : [{ kind: 'font', mood }]
  return parts.has('font') && verbs.has('change') && ways.size + colours.length === 0
    ? [{ kind: 'font' }]
    : []
}

function layout({ parts, verbs, ways, colours, motif }: Said): Edit[] {
  const isBare = parts.size === 0 && ways.size + colours.length === 0 && !motif
  return verbs.has('change') &&
    ((parts.has('layout') && parts.size === 1 && colours.length === 0) || isBare)
    ? [{ kind: 'anotherLayout' }]
    : []
}

function align({ ways, parts }: Said): Edit[] {
  const to = (['left', 'centre', 'right'] as const).find((way) => ways.has(way))
  return to && !parts.has('logo') && !parts.has('qr') ? [{ kind: 'align', to }] : []
}

function ornament({ parts, verbs, ways, mood, fields, colours, isReversed }: Said): Edit[] {
  const isNamed = parts.has('ornament') && colours.length === 0
  const isWhole = fields.length === 0 && !parts.has('font') && !parts.has('text')
  const fewer =
    isNamed && (isReversed || verbs.has('less') || verbs.has('remove') || ways.has('smaller'))
  if (fewer || ways.has('plain') || (mood === 'minimal' && isWhole && !isReversed))
    return [{ kind: 'ornament', toward: 'less' }]
  const more = isNamed && (verbs.has('more') || verbs.has('add') || ways.has('bigger'))
  return more || ways.has('ornate') || (mood === 'minimal' && isReversed)
    ? [{ kind: 'ornament', toward: 'more' }]
    : []
}

function motif(said: Said): Edit[] {
  const { parts, verbs, ways, colours } = said
  if (!parts.has('logo') && !said.motif) return []
  if (verbs.has('remove')) return [{ kind: 'motif', motif: null }]
  if (said.motif) return [{ kind: 'motif', motif: said.motif }]
  return (verbs.has('change') || verbs.has('add')) && ways.size + colours.length === 0
    ? [{ kind: 'motif', motif: 'next' }]
    : []
}

/** What remains wanted in "green instead of red", "red ki jagah green" and "from red to green". */
function wanted(terms: ChangeTerm[]): ChangeTerm[] {
  const instead = terms.findIndex((term) => term.instead)
  if (instead !== -1) return terms.slice(0, instead)
  const turn = terms.findIndex((term) => term.jagah ?? /^(?:to|with|into)$/.test(term.key))
  const isSwap = terms[turn]?.jagah ?? terms.some((term) => term.verb === 'change')
  return terms.filter((term, index) => !(isSwap && index < turn && (term.colour ?? term.motif)))
}

/** The edits of a clause about the look. None if it has a word that is not known. */
export function restyle(terms: ChangeTerm[]): Edit[] {
  if (!terms.every((term) => isCommand(term) || term.motif)) return []
  // "Keep it simple" asks for something, and "don't change to red" does not.
  if (terms.some((term) => term.keep && !/^keep$|same$/.test(term.key))) return []
  const said = hear(wanted(terms))
  const isAboutWords = said.fields.length > 0 && !said.parts.has('qr')
  if (isAboutWords && (said.motif ?? said.verbs.has('remove'))) return []
  const readers = [
    qr,
    colour,
    tone,
    size,
    font,
    align,
    ornament,
    ...(isAboutWords ? [] : [layout, motif]),
  ]
  return readers.flatMap((read) => read(said))
}
