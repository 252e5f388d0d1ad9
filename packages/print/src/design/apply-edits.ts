import type { Mood } from '../brief/brief.ts'
import { inkOf, luminance } from '../colour/ink.ts'
import { swatches } from '../colour/palettes.ts'
import { isMotif } from '../ornament/motifs.ts'
import type { Edit } from '../refine/edit.ts'
import { clamp } from '../scene/geometry.ts'
import { fontPairs } from '../type/font-pairs.ts'
import type { Design } from './design.ts'
import { groundOf } from './ground.ts'
import { bestQrKind, qrCode } from './qr-payload.ts'
import { resized } from './resize.ts'
import { directionsFor, fontPairIds, palettesFor, palettesNamed } from './taste.ts'

const ANY_TRADE_MOTIFS = ['sparkles', 'flower', 'star', 'diamond', 'leaf', 'crown']

/** The option after the present one, so that asking again and again goes through them all. */
function next<T>(options: T[], present: T, same = (a: T, b: T): boolean => a === b): T {
  return (
    options[(options.findIndex((option) => same(option, present)) + 1) % options.length] ?? present
  )
}

function withPalette(design: Design, options: Design['palette'][]): Design {
  const palette = next(
    options,
    design.palette,
    (a, b) => a.main === b.main && a.accent === b.accent && a.paper === b.paper,
  )
  return { ...design, palette, ground: undefined, textColour: undefined }
}

function recoloured(design: Design, { colours, of }: Extract<Edit, { kind: 'colours' }>): Design {
  const [first] = colours
  if (!first) return design
  const { full, bright } = swatches[first]
  if (of === 'text') return { ...design, textColour: full }
  if (of === 'accent') return { ...design, palette: { ...design.palette, accent: bright } }
  if (of === 'background' || colours.every((name) => name === 'white' || name === 'cream'))
    return { ...design, ground: full }
  return withPalette({ ...design, wishes: { ...design.wishes, colours } }, palettesNamed(colours))
}

/** The ground moves one clear step along the palette, between white and near black. */
function toned(design: Design, toward: 'darker' | 'lighter'): Design {
  const { paper, accent, main, deep } = design.palette
  const lightness = (hex: string): number =>
    (luminance(inkOf(hex)) + 0.05) ** (toward === 'lighter' ? 1 : -1)
  const steps =
    toward === 'lighter' ? [main, paper, accent, '#ffffff'] : [main, deep, swatches.black.full]
  const ground = steps.find(
    (hex) => lightness(hex) > lightness(groundOf(design)) * (hex === main ? 1.6 : 1.04),
  )
  return ground ? { ...design, ground } : design
}

function applyEdit(design: Design, edit: Edit): Design {
  const { words, wishes } = design
  switch (edit.kind) {
    case 'colours':
      return recoloured(design, edit)
    case 'anotherPalette':
      return withPalette(design, palettesFor({ ...wishes, colours: [] }, ''))
    case 'tone':
      return toned(design, edit.toward)
    case 'size':
      return resized(design, edit)
    case 'font': {
      const hasMood = (moods: Mood[]): boolean => !edit.mood || moods.includes(edit.mood)
      return {
        ...design,
        fonts: next(
          fontPairIds.filter((id) => hasMood(fontPairs[id].moods)),
          design.fonts,
        ),
      }
    }
    case 'anotherLayout':
      return { ...design, template: next(directionsFor(wishes, ''), design.template) }
    case 'align':
      return { ...design, align: edit.to }
    case 'ornament':
      return {
        ...design,
        ornament: clamp((design.ornament ?? 0) + (edit.toward === 'more' ? 1 : -1), -2, 2),
      }
    case 'motif': {
      if (edit.motif === null || isMotif(edit.motif)) return { ...design, motif: edit.motif }
      const motifs = new Set([...wishes.suits.motifs, ...ANY_TRADE_MOTIFS].filter(isMotif))
      return { ...design, motif: next<string | null>([...motifs], design.motif) }
    }
    case 'qr': {
      if (edit.qr === null) return design.qr ? { ...design, qr: undefined } : design
      const qr = edit.qr === 'best' ? bestQrKind(words) : edit.qr
      return qr && qrCode(qr, words) ? { ...design, qr } : design
    }
    case 'words':
      return { ...design, words: edit.words }
  }
}

/** The design after the edits. Words change first, so that "add my UPI id and a QR code" works. */
export function applyEdits(design: Design, edits: Edit[]): Design {
  const isWords = (edit: Edit): number => Number(edit.kind === 'words')
  return edits.toSorted((a, b) => isWords(b) - isWords(a)).reduce(applyEdit, design)
}
