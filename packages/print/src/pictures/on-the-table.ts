import { box, inset, times } from '../scene/geometry.ts'
import { panelWidths } from '../structures/brochure.ts'
import { calculator, coffee, coin, newspaper, pen } from './props.ts'
import {
  boundsOf,
  centred,
  dot,
  group,
  lifted,
  line,
  loose,
  type Mockup,
  PAPER_EDGES,
  pile,
  type Print,
  printed,
  put,
  shape,
  slab,
} from './studio.ts'

function deck(print: Print, widthPx: number, sheets: number, edges = PAPER_EDGES): string {
  const bounds = boundsOf(print, widthPx)
  return pile(bounds, sheets, edges) + printed(print, widthPx) + slab(bounds, 'url(#sheen)')
}

export const cardStacks: Mockup = (front, back) =>
  put(150, -150, -9, deck(back, 390, 12)) + put(-112, 104, -9, deck(front, 460, 18))

export const giltCards: Mockup = (front, back) => {
  const cards = times(9, (index) => {
    const [column, row] = [(index % 3) - 1, Math.floor(index / 3) - 1]
    return put(
      column * 490 + row * 245,
      row * 300,
      0,
      deck(row ? back : front, 450, 6, ['#e7c679', '#b98f3e']),
    )
  })
  return put(0, -6, -16, ...cards)
}

export const fannedCards: Mockup = (front, back) => {
  const weave = times(
    125,
    (index) => `M${index * 4 - 248} -142v284${index < 71 ? `M-249 ${index * 4 - 140}h498` : ''}`,
  )
  const fan = [-34, -23, -12].map((degrees) =>
    put(-215, 150, degrees, put(225, -110, 0, loose(back, 470))),
  )
  return put(
    10,
    50,
    0,
    ...fan,
    put(14, 42, 3, loose(front, 500), line(weave.join(''), '#6b4a2014', 1)),
  )
}

/** A book of forms, taped at the spine, with its coloured copies showing. */
function formBook(front: Print, widthPx: number, tape: string, copies: string[]): string {
  const bounds = boundsOf(front, widthPx)
  const sheets = copies.map((colour, index) =>
    put(
      bounds.x,
      bounds.y,
      0,
      put(
        0,
        0,
        -2.2 * (copies.length - index),
        lifted('low', slab({ ...bounds, x: 0, y: 0 }, colour)),
      ),
    ),
  )
  const spine = { ...bounds, w: (widthPx * 10) / front.w, h: bounds.h + 6 }
  return [
    pile(bounds, 10, PAPER_EDGES),
    ...sheets,
    loose(front, widthPx),
    slab(spine, tape, 2),
    slab(spine, 'url(#curve)', 2),
    line(
      [-0.3, 0.24].map((down) => `M${bounds.x + spine.w / 2} ${down * bounds.h}v26`).join(''),
      '#e3e5e8',
      2.5,
    ),
  ].join('')
}

export const billBook: Mockup = (front) =>
  put(-40, 4, -6, formBook(front, 356, '#17356e', ['#f8dc74', '#f6b5c4'])) +
  put(268, 50, 14, pen('#17356e'))

export const invoiceBook: Mockup = (front) =>
  put(72, 4, 5, formBook(front, 366, '#5e0a37', ['#bfe0f2'])) + put(-252, 96, -12, calculator())

export const receiptBook: Mockup = (front) =>
  put(150, 0, 11, loose(front, 300), slab(boundsOf(front, 300), '#f3c72e55')) +
  put(-110, 0, -7, formBook(front, 330, '#0a3a47', [])) +
  put(300, 226, 0, coin()) +
  put(236, 250, 0, coin())

export const fannedFlyers: Mockup = (front) =>
  [-17, 17].map((degrees) => put(degrees * 10.5, 22, degrees, loose(front, 310))).join('') +
  put(0, -4, 0, deck(front, 356, 4))

export const slimFlyers: Mockup = (front, back) =>
  put(
    0,
    0,
    9,
    put(-250, 40, 0, deck(back, 222, 4)),
    put(250, -40, 0, deck(back, 222, 4)),
    deck(front, 236, 8),
  )

export const insertOnNewspaper: Mockup = (front) =>
  put(-96, -6, -8, newspaper()) + put(130, 14, 7, loose(front, 340))

/** The panels of an open sheet, from left to right, each a print of its own. */
function panelsOf(side: Print, widths: number[], id: string): Print[] {
  let left = 0
  return widths.map((w, index) => {
    left += w
    const window = `<clipPath id="${id}${index}">${slab(box(0, 0, w, side.h), '#000')}</clipPath>`
    return {
      w,
      h: side.h,
      svg: `${window}<g clip-path="url(#${id}${index})">${put(w - left, 0, 0, side.svg)}</g>`,
    }
  })
}

/** A brochure standing open in a zigzag, or lying flat if `rise` is 0. */
function opened(inside: Print, productId: string, panelPx: number, rise: number): string {
  const panels = panelsOf(inside, panelWidths(productId, inside.w), 'open')
  const squeeze = rise ? 0.88 : 1
  const posed = (index: number, body: string): string =>
    group(
      `matrix(${squeeze} ${index % 2 ? -rise : rise} 0 1 ${(index - (panels.length - 1) / 2) * (panelPx * squeeze - 0.5)} 0)`,
      body,
    )
  const bounds = centred(panelPx, (panelPx * inside.h * panels.length) / inside.w)
  const faces = panels.map((panel, index) =>
    posed(
      index,
      group(`scale(1 ${bounds.h / boundsOf(panel, panelPx).h})`, printed(panel, panelPx)) +
        slab(bounds, index ? 'url(#fold)' : 'url(#sheen)'),
    ),
  )
  return (
    lifted('high', ...panels.map((_, index) => posed(index, slab(bounds, '#fff')))) + faces.join('')
  )
}

function closed(outside: Print, productId: string, widthPx: number): string {
  const cover = panelsOf(outside, panelWidths(productId, outside.w).toReversed(), 'shut').at(-1)
  return cover ? deck(cover, widthPx, 3) : ''
}

export const standingBrochure: Mockup = (outside, inside) =>
  put(-104, -18, 0, opened(inside, 'brochure', 196, 0.14)) +
  put(258, 44, 6, closed(outside, 'brochure', 196))

export const openBooklet: Mockup = (outside, inside) =>
  put(118, -62, 5, opened(inside, 'half-fold-brochure', 244, 0)) +
  put(-236, 74, -6, closed(outside, 'half-fold-brochure', 250))

export const menuWithCoffee: Mockup = (outside, inside) =>
  put(104, -52, -5, opened(inside, 'folded-menu', 178, 0)) +
  put(-262, 44, -9, closed(outside, 'folded-menu', 200)) +
  put(270, 196, 30, coffee())

function hardback(front: Print, widthPx: number, boards: string): string {
  const bounds = boundsOf(front, widthPx)
  const hinge = { ...bounds, w: (widthPx * 13) / front.w }
  return [
    put(7, 20, 0, lifted('high', slab(bounds, boards, 6))),
    pile(inset(bounds, 3), 12, PAPER_EDGES, 4),
    slab(inset(bounds, -2), boards, 5),
    printed(front, widthPx),
    slab(hinge, 'url(#curve)'),
    slab(bounds, 'url(#sheen)'),
  ].join('')
}

export const deskDiary: Mockup = (front) =>
  put(
    -44,
    -18,
    -7,
    lifted('small', shape('M70 200h20v92l-10 -11l-10 11Z', '#c79a3c')),
    hardback(front, 336, '#0d1a38'),
  ) + put(236, 20, 9, pen('#1b1815'))

export const pocketDiaries: Mockup = (front) => {
  const book = hardback(front, 290, '#0b3326')
  return put(-140, -16, -13, book) + put(116, 6, 8, book)
}

export const wireNotebook: Mockup = (front) => {
  const bounds = boundsOf(front, 340)
  const rings = times(17, (index) =>
    put(
      bounds.x,
      bounds.y + 22 + index * 27.4,
      0,
      dot(13, 0, 5.5, '#15120f'),
      line('M13 -2C0 -9 -14 -6 -10 1M13 3C0 -3 -14 0 -10 6', '#e2e5e8', 2.6),
    ),
  )
  const ruling = times(19, (index) => `M-150 ${index * 22 - 190}h304`).join('')
  const page = lifted('low', slab(bounds, '#fdfbf5', 5)) + line(ruling, '#b7cbe0', 1.2)
  return put(130, 8, 13, page) + put(-56, -8, -5, deck(front, 340, 10), lifted('small', ...rings))
}

export const stickerSheet: Mockup = (front) => {
  const seals = times(6, (index) =>
    put(
      ((index % 3) - 1) * 196,
      (Math.floor(index / 3) - 0.5) * 196,
      0,
      index === 5 ? dot(0, 0, 88, '#ece8df') : printed(front, 176),
    ),
  )
  const peeled =
    lifted('high', dot(0, 0, 156, '#fff')) + printed(front, 312) + dot(0, 0, 156, 'url(#sheen)')
  return (
    put(-44, -34, -8, lifted('low', slab(centred(624, 428), '#fdfcf9', 10)), ...seals) +
    put(196, 104, 9, peeled)
  )
}

export const stickerOnParcel: Mockup = (front) => {
  const lid = centred(560, 440)
  const twine = line(
    'M-280 150H280M-200 -220V220M-200 150c-70 -70 -90 10 0 0c70 -80 90 0 0 0l46 52M-200 150l-50 44',
    '#f7efdf',
    5,
  )
  return put(
    -6,
    -16,
    -6,
    pile(lid, 24, ['#a87c4b', '#a87c4b'], 5),
    slab(lid, '#cfa572', 5),
    slab(lid, 'url(#sheen)'),
    twine,
    put(44, -34, 3, printed(front, 326)),
  )
}

export const singleSheet: Mockup = (front) =>
  put(0, -6, -4, deck(front, Math.min(620, (470 * front.w) / front.h), 6))
