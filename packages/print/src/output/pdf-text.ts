import type { PDFContext, PDFRef } from '@cantoo/pdf-lib'
import { MM_PER_PT } from '../scene/geometry.ts'
import { numbers, rounded } from '../scene/paths.ts'
import type { TextItem } from '../scene/scene.ts'
import { isLatin } from '../type/coverage.ts'
import type { Face } from '../type/faces.ts'
import type { PlacedGlyph, ShapedLine } from '../type/shape-line.ts'
import { codeOf, embedFont, utf16Of } from './pdf-font.ts'

/** Sets one PDF's live text, and remembers which glyphs its fonts must hold. */
export type Typecase = {
  set(line: ShapedLine, where: Pick<TextItem, 'box' | 'sizePt'>): string
  /** The fonts of all that has been set, by their names in a page's resources. */
  embed(context: PDFContext): Record<string, PDFRef>
}

type Font = { name: string; used: Map<number, PlacedGlyph> }

export function createTypecase(): Typecase {
  const fonts = new Map<Face, Font>()

  function fontWith(placed: PlacedGlyph): Font {
    const font = fonts.get(placed.face) ?? { name: `Font${fonts.size}`, used: new Map() }
    fonts.set(placed.face, font)
    if (!font.used.has(placed.glyph.id)) font.used.set(placed.glyph.id, placed)
    return font
  }

  return {
    set(line, { box, sizePt }) {
      const size = sizePt * MM_PER_PT
      const runs: { state: string; shown: string }[] = []
      let pen = 0
      for (const placed of line.withSpaces) {
        const state = `/${fontWith(placed).name} 1 Tf ${rounded(placed.y)} Ts`
        const shown = `${rounded((pen - placed.x) * 1000) || ''}<${codeOf(placed.glyph.id)}>`
        const last = runs.at(-1)
        if (last?.state === state) last.shown += shown
        else runs.push({ state, shown })
        pen = placed.x + placed.glyph.advance
      }
      const matrix = numbers([size, 0, 0, -size, box.x, box.y + line.ascent * size])
      const text = `BT ${matrix} Tm ${runs.map(({ state, shown }) => `${state} [${shown}] TJ`).join(' ')} ET`
      // Indian scripts reorder and merge their letters, so their glyphs alone do not spell the words.
      return isLatin(line.text)
        ? text
        : `/Span <</ActualText <feff${utf16Of(line.text)}>>> BDC ${text} EMC`
    },
    embed(context) {
      const embedded: Record<string, PDFRef> = {}
      for (const [face, { name, used }] of fonts)
        embedded[name] = embedFont(context, face, [...used.values()])
      return embedded
    },
  }
}
