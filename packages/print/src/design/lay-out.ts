import type { Words } from '../brief/brief.ts'
import { schemeOf, twoInkScheme } from '../colour/scheme.ts'
import { directions } from '../directions/index.ts'
import { fieldsIn, type Kit, only, type PictureFacts } from '../layout/kit.ts'
import { withPrintableLines } from '../scene/printable-lines.ts'
import type { Scene } from '../scene/scene.ts'
import { structureFor } from '../structures/index.ts'
import type { Part } from '../structures/structure.ts'
import { isUrdu, unsupportedIn } from '../type/coverage.ts'
import { fontPairs } from '../type/font-pairs.ts'
import type { Design, DesignProblem } from './design.ts'
import { groundOf } from './ground.ts'
import { headed, initialsOf, longestField, overlongField, printableWords } from './printed-words.ts'
import { qrCode } from './qr-payload.ts'

export type Layout = {
  scenes: Scene[]
  /** Every string printed, in order and once each. */
  texts: string[]
  /** The name is a placeholder, so the design is not ready to order. */
  needsName: boolean
  /** What the customer gave that this product has no place or no room for. */
  leftOut: Part[]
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

/** Turns a design into a scene for each side. */
export function layOut(design: Design, picture?: PictureFacts): Layout | DesignProblem {
  const given = printableWords(design.words)
  const letters = unsupportedIn(Object.values(given).flat().join('')).slice(0, 12).join('')
  if (letters) return { problem: 'unsupported_script', letters }
  const overlong = overlongField(given)
  if (overlong) return { problem: 'does_not_fit', longest: overlong }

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
      scenes: scenes.map((scene) => ({ ...scene, items: withPrintableLines(scene.items) })),
      texts: [...new Set(texts)],
      needsName: !given.business && !given.person,
      leftOut,
    }
  }
  return {
    problem: 'does_not_fit',
    longest: longestField(without(kit, [...held(structure.omits), ...spare]).words),
  }
}
