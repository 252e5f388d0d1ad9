import type { Brief } from '../brief/brief.ts'
import { type DirectionId, directions } from '../directions/index.ts'
import { INITIALS, isMotif } from '../ornament/motifs.ts'
import type { Format } from '../structures/structure.ts'
import type { Design } from './design.ts'
import { directionsFor, fontsFor, palettesFor } from './taste.ts'

const CONCEPTS = 4

/** The best directions, with no more than two on the same kind of ground. */
function varied(ranking: DirectionId[]): DirectionId[] {
  const kindOf = (id: DirectionId): string => directions[id].ground.replace('white', 'paper')
  const isThird = (id: DirectionId, index: number): boolean =>
    ranking.slice(0, index).filter((other) => kindOf(other) === kindOf(id)).length >= 2
  return ranking.filter((id, index) => !isThird(id, index)).slice(0, CONCEPTS)
}

/** The directions of a round: the best that no earlier round has shown, starting over when too few are left. */
function directionsOfRound(ranking: DirectionId[], round: number): DirectionId[] {
  let left = ranking
  for (let past = 0; past < round; past++) {
    const shown = varied(left)
    left = left.filter((id) => !shown.includes(id))
    if (varied(left).length < CONCEPTS) left = ranking
  }
  return varied(left)
}

/** Four concepts in four art directions, best first. Each `round` of one brief gives another four. */
export function proposeDesigns(
  { words, qr, ...wishes }: Brief,
  format: Format,
  round = 0,
): Design[] {
  const seed = words.business ?? words.person ?? ''
  const palettes = palettesFor(wishes, seed)
  const motifs = wishes.suits.motifs.filter(isMotif)
  const designs: Design[] = []
  for (const [index, template] of directionsOfRound(directionsFor(wishes, seed), round).entries()) {
    const palette = palettes[(index + round) % palettes.length]
    const motif = motifs[index === 2 ? 1 : 0] ?? motifs[0] ?? INITIALS
    const fonts = fontsFor(
      template,
      wishes,
      seed,
      designs.map((design) => design.fonts),
    )
    if (palette)
      designs.push({ format, words, wishes, template, palette, fonts, motif, ...(qr && { qr }) })
  }
  return designs
}
