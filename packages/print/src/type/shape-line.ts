import bidiFactory from 'bidi-js/dist/bidi.mjs'
import * as hb from 'harfbuzzjs'
import type { Ink } from '../colour/ink.ts'
import { fill, type Item, place } from '../scene/scene.ts'
import { faceFor, isLatin, JOINER } from './coverage.ts'
import type { Face, Glyph } from './faces.ts'
import type { Voice } from './font-pairs.ts'
import { remembered } from './remembered.ts'

/** `letters` are those that the glyph stands for, alone or with its neighbours. */
export type PlacedGlyph = { glyph: Glyph; face: Face; letters: string; x: number; y: number }

/** A line measured in ems by its ink, which starts at x = 0. */
export type ShapedLine = {
  text: string
  glyphs: PlacedGlyph[]
  /** The glyphs again, with those that print nothing. */
  withSpaces: PlacedGlyph[]
  width: number
  ascent: number
  descent: number
}

type Run = { face: Face; level: number; text: string }

const bidi = bidiFactory()
const buffer = new hb.Buffer()
const NO_LIGATURES = [new hb.Feature('liga', 0)]

/** Stretches of one font and one direction, in the order that they are read. */
function runsOf(text: string, voice: Voice): Run[] {
  // Read as one number, the groups of a phone keep their order inside Urdu.
  const { levels } = bidi.getEmbeddingLevels(
    text.replace(/(?<=\d)[ -](?=\d)|[+₹](?=\d)/g, '0'),
    voice.direction,
  )
  const runs: Run[] = []
  for (const { 0: character, index } of text.matchAll(/./gsu)) {
    const last = runs.at(-1)
    const clings =
      JOINER.test(character) || (/[\p{M} ।॥]/u.test(character) && last?.face.has(character))
    const face = (clings && last?.face) || faceFor(JOINER.test(character) ? ' ' : character, voice)
    if (!face) throw new Error(`No font draws "${character}"`)
    const level = levels[index] ?? 0
    // One font may hold both Latin and Devanagari, which HarfBuzz must shape apart.
    const sameScript = !/\p{L}/u.test(character) || isLatin(character) === isLatin(last?.text ?? '')
    if (last?.face === face && last.level === level && sameScript) last.text += character
    else runs.push({ face, level, text: character })
  }
  return runs
}

/** Rule L2 of the bidirectional algorithm: each deeper level reverses what it holds. */
function leftToRight(runs: Run[], level = 0): Run[] {
  const groups: Run[][] = []
  for (const run of runs) {
    const last = groups.at(-1)
    if (run.level > level && last?.every((each) => each.level > level)) last.push(run)
    else groups.push([run])
  }
  return (level % 2 ? groups.toReversed() : groups).flatMap((group) =>
    group.some((run) => run.level > level) ? leftToRight(group, level + 1) : group,
  )
}

function shape(source: string, voice: Voice): ShapedLine {
  const latin = isLatin(source)
  const text =
    latin && voice.capitals ? source.replace(/[a-zà-öø-þ]/g, (c) => c.toUpperCase()) : source
  const tracking = latin ? (voice.trackingEm ?? 0) : 0
  const withSpaces: PlacedGlyph[] = []
  let pen = 0
  for (const { face, level, text: runText } of leftToRight(runsOf(text, voice))) {
    buffer.reset()
    buffer.addText(runText)
    buffer.setDirection(level % 2 ? hb.Direction.RTL : hb.Direction.LTR)
    buffer.guessSegmentProperties()
    hb.shape(face.font, buffer, tracking ? NO_LIGATURES : [])
    const { unitsPerEm } = face
    const positions = buffer.getGlyphPositions()
    const infos = buffer.getGlyphInfos()
    const starts = infos.map(({ cluster }) => cluster).toSorted((a, b) => a - b)
    const ends = new Map(starts.map((start, index) => [start, starts[index + 1]]))
    for (const [index, { codepoint: id, cluster }] of infos.entries()) {
      if (id === 0) throw new Error(`A glyph is missing from "${runText}"`)
      const { xAdvance = 0, xOffset = 0, yOffset = 0 } = positions[index] ?? {}
      const glyph = face.glyph(id)
      const [x, y] = [pen + xOffset / unitsPerEm, yOffset / unitsPerEm]
      withSpaces.push({ glyph, face, letters: runText.slice(cluster, ends.get(cluster)), x, y })
      pen += xAdvance / unitsPerEm + tracking
    }
  }
  const glyphs = withSpaces.filter(({ glyph }) => glyph.path)
  const left = Math.min(pen, ...glyphs.map(({ glyph, x }) => x + glyph.left))
  for (const placed of withSpaces) placed.x -= left
  return {
    text,
    glyphs,
    withSpaces,
    width: Math.max(0, ...glyphs.map(({ glyph, x }) => x + glyph.right)),
    ascent: Math.max(0, ...glyphs.map(({ glyph, y }) => y + glyph.top)),
    descent: Math.max(0, ...glyphs.map(({ glyph, y }) => -y - glyph.bottom)),
  }
}

export const shapeLine = remembered(shape)

export function outlines(
  line: ShapedLine,
  x: number,
  baseline: number,
  size: number,
  ink: Ink,
): Item[] {
  return line.glyphs.map((placed) => {
    const scale = size / placed.face.unitsPerEm
    const origin = [x + placed.x * size, baseline - placed.y * size] as const
    return place([scale, 0, 0, -scale, ...origin], fill(placed.glyph.path, ink))
  })
}
