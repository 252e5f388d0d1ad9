import { BLACK, WHITE } from '../colour/ink.ts'
import { type Block, column, drawIn, figure, fits, padded, row } from '../layout/block.ts'
import { qrBlock } from '../layout/qr.ts'
import { icon } from '../ornament/motifs.ts'
import { at, between, type Box, cornersOf, descending, inset } from '../scene/geometry.ts'
import { d, roundRect } from '../scene/paths.ts'
import { fill, type Item, place, type Scene, stroke } from '../scene/scene.ts'
import { cell, divider, MAGENTA, MUTED, pageOf, pageWithin, text } from './stationery.ts'
import { writeDocument } from './write-document.ts'

export type Poster = {
  shopName: string
  /** The kinds of thing that the shop prints. */
  prints: string[]
  link: string
  /** The address and the phone, where the shop has given them. */
  contact: string[]
}

const PAGE = pageWithin(10)
const SIGN: Box = { ...PAGE, h: 70 }
const WIDTH_MM = PAGE.w - 20
const align = 'centre'

const STEPS = [
  ['tag', 'See our prices'],
  ['photo-up', 'Send a file or a photo'],
  ['package', 'Follow your order'],
] as const

function signboard({ shopName, prints }: Poster): Block {
  const trades = text(prints.join(' · '), { pt: 13, ink: WHITE, align }, WIDTH_MM)
  const sign = (pt: number): Block =>
    column(
      [text(shopName, { pt, voice: 'display', ink: WHITE, align }, WIDTH_MM), trades],
      6,
      align,
    )
  const keepsWordsWhole = (pt: number): boolean =>
    shopName.split(' ').every((word) => text(word, { pt, voice: 'display' }).w <= WIDTH_MM)
  return sign(
    descending(54, 16, 0.92).find((pt) => keepsWordsWhole(pt) && fits(sign(pt), inset(SIGN, 10))) ??
      16,
  )
}

function cropMarks(area: Box): Item[] {
  const marks = cornersOf(area).map(([x, y]) => {
    const [across, down] = [x > area.x ? 1 : -1, y > area.y ? 1 : -1]
    return d`M${x + 2 * across} ${y}h${6 * across}M${x} ${y + 2 * down}v${6 * down}`
  })
  return [stroke(marks.join(''), MAGENTA, 0.6)]
}

function step([name, words]: (typeof STEPS)[number]): Block {
  const picture = figure(11, 11, ({ x, y, w }) => [
    place(at(x + w / 2, y + w / 2, w / 2), icon(name, MAGENTA, 1.6)),
  ])
  return cell(
    column([picture, text(words, { pt: 13, voice: 'strong' })], 2.5, align),
    WIDTH_MM / STEPS.length,
    align,
  )
}

export function posterPage(poster: Poster): Scene {
  const contact = text(poster.contact.join(' · '), { pt: 11, ink: MUTED, align }, WIDTH_MM)
  const foot = column([contact.h > 0 && divider(WIDTH_MM), contact], 4, align)
  const code = padded(qrBlock(poster.link, 96), 0, 0, cropMarks)
  const invitation = column(
    [
      text('Scan to order', { pt: 40, voice: 'display', ink: BLACK }),
      text('Point your phone’s camera at the code', { pt: 15, ink: MUTED }),
    ],
    4,
    align,
  )
  const body = column(
    [
      invitation,
      column([code, text(poster.link, { pt: 9, ink: MUTED, align }, 92)], 1, align),
      row(STEPS.map(step), 0),
    ],
    13,
    align,
  )
  const below = between(PAGE.x, SIGN.y + SIGN.h, PAGE.x + PAGE.w, PAGE.y + PAGE.h - 3)
  return pageOf([
    fill(roundRect(SIGN, 5), MAGENTA),
    ...drawIn(signboard(poster), SIGN, align),
    ...drawIn(body, { ...below, h: below.h - foot.h }, align, 0.55),
    ...drawIn(foot, below, align, 1),
  ])
}

export function posterPdf(poster: Poster): Promise<Uint8Array> {
  return writeDocument(`${poster.shopName}: counter poster`, [posterPage(poster)])
}
