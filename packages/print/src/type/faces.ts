import { readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import * as hb from 'harfbuzzjs'

const weights = { 400: 'Regular', 500: 'Medium', 600: 'SemiBold', 700: 'Bold', 800: 'ExtraBold' }

/** A Google Fonts family and one of its weights. */
export type FaceName = readonly [family: string, weight: keyof typeof weights]

/** An outline in font units with y upward, and its advance and its ink's extent in ems. */
export type Glyph = {
  id: number
  path: string
  advance: number
  left: number
  right: number
  top: number
  bottom: number
}

export type Face = {
  name: FaceName
  font: hb.Font
  unitsPerEm: number
  has(character: string): boolean
  glyph(id: number): Glyph
}

const { resolve } = createRequire(import.meta.url)

/** These packages predate the folder for each weight. */
const FLAT_PACKAGES = ['Berkshire Swash', 'Rozha One', 'Yatra One']

export function fontFileOf([family, weight]: FaceName): Buffer {
  const style = `${weight}${weights[weight]}`
  const folder = FLAT_PACKAGES.includes(family) ? '' : `${style}/`
  const name = family.toLowerCase().replaceAll(' ', '-')
  return readFileSync(
    resolve(`@expo-google-fonts/${name}/${folder}${family.replaceAll(' ', '')}_${style}.ttf`),
  )
}

function load(name: FaceName): Face {
  const face = new hb.Face(new hb.Blob(new Uint8Array(fontFileOf(name)).buffer))
  const font = new hb.Font(face)
  const covered = new Set(face.collectUnicodes())
  const glyphs = new Map<number, Glyph>()
  const draw = (id: number): Glyph => {
    const { xBearing = 0, yBearing = 0, width = 0, height = 0 } = font.glyphExtents(id) ?? {}
    const glyph = {
      id,
      path: font.glyphToPath(id),
      advance: font.glyphHAdvance(id) / face.upem,
      left: xBearing / face.upem,
      right: (xBearing + width) / face.upem,
      top: yBearing / face.upem,
      bottom: (yBearing + height) / face.upem,
    }
    glyphs.set(id, glyph)
    return glyph
  }
  return {
    name,
    font,
    unitsPerEm: face.upem,
    has: (character) => covered.has(character.codePointAt(0) ?? 0),
    glyph: (id) => glyphs.get(id) ?? draw(id),
  }
}

const loaded = new Map<string, Face>()

export function faceOf(name: FaceName): Face {
  const face = loaded.get(name.join()) ?? load(name)
  loaded.set(name.join(), face)
  return face
}
