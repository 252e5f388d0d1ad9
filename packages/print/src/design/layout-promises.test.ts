import { standardProducts } from '@printmarket/domain'
import * as fc from 'fast-check'
import jsQR from 'jsqr'
import sharp from 'sharp'
import { expect, test } from 'vitest'
import { colourNames } from '../brief/brief.ts'
import { hexOf } from '../colour/ink.ts'
import { palettes } from '../colour/palettes.ts'
import { svgDocument, svgOf } from '../output/svg.ts'
import { cornersOf, inset, overlap } from '../scene/geometry.ts'
import { applyEdits } from './apply-edits.ts'
import { layOut } from './lay-out.ts'
import { sampleWords } from './sample-words.ts'
import { directionIds, fontPairIds } from './taste.ts'

function draw(items, { x, y, w, h }, pxPerMm) {
  const [width, height] = [Math.round(w * pxPerMm), Math.round(h * pxPerMm)]
  return sharp(svgDocument(width, height, `${x} ${y} ${w} ${h}`, svgOf(items, 'a')))
    .raw()
    .toBuffer()
    .then((data) => ({ data, width, height }))
}

const linear = Array.from({ length: 256 }, (_, value) =>
  value <= 10 ? value / 3294.6 : ((value / 255 + 0.055) / 1.055) ** 2.4,
)
const lightOf = (bytes, at = 0) =>
  0.2126 * linear[bytes[at]] +
  0.7152 * linear[bytes[at + 1]] +
  0.0722 * linear[bytes[at + 2]] +
  0.05
const rgbOf = (ink) => Buffer.from(hexOf(ink).slice(1), 'hex')
const inksOf = (item) => [...(item.ink ? [item.ink] : []), ...(item.items ?? []).flatMap(inksOf)]

function isSafe([x, y], { categoryId, productId, size: { widthMm, heightMm } }) {
  const margin = (categoryId === 'banners' ? 50 : 4) - 1e-4
  if (productId === 'sticker')
    return Math.hypot(x - widthMm / 2, y - widthMm / 2) <= widthMm / 2 - margin
  const left = ({ 'bill-books': 15, diaries: 12 }[categoryId] ?? margin) - 1e-4
  return x >= left && y >= margin && x <= widthMm - margin && y <= heightMm - margin
}

function placementFaults(scene, format) {
  const placed = scene.items.filter((item) => item.box)
  return placed.flatMap((item, index) => {
    // Letters on an arc are turned, so their upright boxes touch where their ink does not.
    const hit = placed.slice(index + 1).find((other) => {
      const { w, h } = overlap(item.box, other.box)
      return (
        w > 0.01 && h > 0.01 && !(format.productId === 'sticker' && other.source === item.source)
      )
    })
    return [
      !cornersOf(item.box).every((corner) => isSafe(corner, format)) &&
        `${item.source} is outside the safe area`,
      hit && `${item.source} touches ${hit.source}`,
      item.sizePt < 7 && `${item.source} is under 7 pt`,
    ]
  })
}

function inkFaults(scene) {
  const isMixedBlack = ({ ink }) =>
    ink[0] + ink[1] + ink[2] > 0 &&
    Math.max(...rgbOf(ink)) < 60 &&
    Math.max(...rgbOf(ink)) - Math.min(...rgbOf(ink)) < 20
  return [
    scene.items.flatMap(inksOf).some(([c, m, y, k]) => c + m + y + k > 300) && 'ink is over 300%',
    scene.items.some((item) => item.sizePt < 18 && isMixedBlack(item)) &&
      'small black text has colour in it',
  ]
}

/** Contrast and bleed are read from a picture of the side with its text lifted off. */
async function groundFaults(scene) {
  const sheet = inset({ x: 0, y: 0, w: scene.widthMm, h: scene.heightMm }, -scene.bleedMm)
  const { data, width, height } = await draw(
    scene.items.filter((item) => item.kind !== 'text'),
    sheet,
    300 / Math.max(sheet.w, sheet.h),
  )
  const [across, down] = [
    (x) => ((x - sheet.x) * width) / sheet.w,
    (y) => ((y - sheet.y) * height) / sheet.h,
  ]
  const faint = scene.items.find(({ kind, box, ink }) => {
    if (kind !== 'text') return false
    const text = lightOf(rgbOf(ink))
    for (let y = Math.ceil(down(box.y)); y < Math.floor(down(box.y + box.h)); y++) {
      for (let x = Math.ceil(across(box.x)); x < Math.floor(across(box.x + box.w)); x++) {
        const ground = lightOf(data, (y * width + x) * 4)
        if (Math.max(text / ground, ground / text) < 4.5) return true
      }
    }
    return false
  })
  const hasHole = data.some((value, index) => index % 4 === 3 && value < 180)
  return [faint && `${faint.source} is too faint`, hasHole && 'the ground does not reach the bleed']
}

async function qrFaults(scene) {
  const code = scene.items.find((item) => item.kind === 'qr')
  if (!code) return []
  const view = inset(code.box, -code.box.w * 0.05)
  const { data, width, height } = await draw([code], view, 260 / view.w)
  const read = jsQR(new Uint8ClampedArray(data), width, height, { inversionAttempts: 'dontInvert' })
  return [read?.data !== code.payload && 'the QR code does not decode']
}

function lostWords({ words }, { texts, leftOut }) {
  return Object.entries(words)
    .filter(([field]) => !leftOut.includes(field))
    .flatMap(([, value]) => value)
    .map(
      (text) =>
        !texts.some((printed) => printed.includes(text.normalize('NFC'))) &&
        `${String(text)} is lost`,
    )
}

const anyEdit = fc.oneof(
  fc.record({
    kind: fc.constant('colours'),
    colours: fc.array(fc.constantFrom(...colourNames), { minLength: 1, maxLength: 2 }),
    of: fc.constantFrom(undefined, 'background', 'text', 'accent'),
  }),
  fc.record({ kind: fc.constant('tone'), toward: fc.constantFrom('darker', 'lighter') }),
  fc.record({
    kind: fc.constant('size'),
    toward: fc.constantFrom('bigger', 'smaller'),
    of: fc.constantFrom('business', 'phones', 'text', 'logo'),
  }),
  fc.record({ kind: fc.constant('align'), to: fc.constantFrom('left', 'centre', 'right') }),
  fc.record({ kind: fc.constant('ornament'), toward: fc.constantFrom('more', 'less') }),
)

const anyPicture = fc.option(
  fc.record({
    role: fc.constantFrom('logo', 'photo'),
    aspect: fc.constantFrom(0.6, 1, 3),
    isLight: fc.boolean(),
  }),
  { nil: undefined, freq: 2 },
)

function anyDesign({ id, categoryId, piece, starter }, template, script) {
  const offered = starter.optionGroups
    .flatMap((group) => group.choices)
    .flatMap((choice) => choice.size ?? [])
  const design = fc.record({
    format: fc.record({
      categoryId: fc.constant(categoryId),
      productId: fc.constant(id),
      size: fc.constantFrom(piece.size, ...offered),
      sides: fc.constantFrom(undefined, 1, 2),
    }),
    words: fc.constantFrom(script.short, script.usual, script.long),
    wishes: fc.constant({ colours: [], suits: { motifs: [], colours: [], moods: [] } }),
    template: fc.constant(template),
    palette: fc.constantFrom(...palettes.map((each) => each.colours)),
    fonts: fc.constantFrom(...fontPairIds),
    motif: fc.constantFrom('printer', 'cake', null),
    qr: fc.constantFrom(undefined, undefined, 'contact', 'site', 'upi'),
  })
  return fc
    .tuple(design, fc.array(anyEdit, { maxLength: 2 }))
    .map(([each, edits]) => applyEdits(each, edits))
}

const runs = Number(process.env.LAYOUT_RUNS ?? 1)

// Scripts take turns, so every pair of direction, product and script is met.
test.concurrent.for(directionIds)(
  '%s keeps the layout promises on every product',
  { timeout: 60_000 * runs },
  async (template) => {
    const offset = directionIds.indexOf(template)
    for (const [index, product] of standardProducts.entries()) {
      const script = sampleWords[(index + offset) % sampleWords.length]
      const keepsPromises = fc.asyncProperty(
        anyDesign(product, template, script),
        anyPicture,
        async (design, picture) => {
          const layout = layOut(design, picture)
          const isTiny = design.format.size.widthMm < 110 && design.format.size.heightMm < 150
          if (
            layout.problem === 'does_not_fit' &&
            isTiny &&
            (design.words === script.long || design.format.size.widthMm < 40)
          )
            return
          expect(layout.problem).toBeUndefined()
          const faults = [...lostWords(design, layout)]
          for (const scene of layout.scenes) {
            faults.push(
              ...placementFaults(scene, design.format),
              ...inkFaults(scene),
              ...(await groundFaults(scene)),
              ...(await qrFaults(scene)),
            )
          }
          expect(faults.filter(Boolean)).toEqual([])
        },
      )
      await fc.assert(keepsPromises, {
        seed: offset * 100 + index,
        numRuns: runs,
        endOnFailure: true,
        unbiased: true,
      })
    }
  },
)
