import { mix } from '../colour/ink.ts'
import { times } from '../scene/geometry.ts'
import { diamond, roundRect, rule } from '../scene/paths.ts'
import { fill, stroke } from '../scene/scene.ts'
import { widestEm } from '../type/break-lines.ts'
import { apart, type Block, column, figure, flow, padded, row } from './block.ts'
import type { Kit, Setting } from './kit.ts'
import { creditedTo, paragraph } from './paragraph.ts'

const PRICED = /^(.+?)[\s:–-]*((?:₹|\bRs\.?)\s?[\d,.]+\S*|\b[\d,]+\/-)$/i

function words(kit: Kit, text: string, { tone, size, align }: Setting, width: number): Block {
  return paragraph(text, { voice: kit.fonts.text, size, ink: tone.text, align }, width)
}

function bulleted(kit: Kit, good: string, setting: Setting, width: number): Block {
  const { size, tone } = setting
  const bullet = figure(size * 0.5, size * 0.9, ({ x, y }) => [
    fill(diamond(x + size * 0.25, y + size * 0.48, size * 0.22), tone.trim),
  ])
  const text = words(kit, good, { ...setting, align: 'left' }, width - size)
  return row([bullet, text], size * 0.4, text.h < 1.8 * size ? 0.5 : 0)
}

/** A line of a menu: the item, its price at the far end, and a hairline under both. */
export function menuLine(kit: Kit, good: string, setting: Setting, airEm = 0.5): Block {
  const { width, size, tone } = setting
  const [, name = good, price] = PRICED.exec(good) ?? []
  const style = { voice: kit.fonts.strong, size, ink: tone.emphasis, align: 'right' } as const
  const figures = price ? paragraph(price, style, width / 2) : undefined
  const line = apart(
    bulleted(kit, name, setting, width - (figures ? figures.w + size : 0)),
    figures,
    width,
    size,
    0,
  )
  return figure(Math.max(width, line.w), line.h + 2 * airEm * size, ({ x, y, h }) => [
    ...creditedTo(good, line).draw(x, y + airEm * size),
    stroke(rule(x, y + h, width), mix(tone.ground, tone.trim, 0.5), size * 0.045),
  ])
}

/** Goods that run on in a line, for a side with little room. */
export function goodsInline(kit: Kit, goods: string[], setting: Setting): Block {
  const { width, size, align } = setting
  const items = goods.map((good) => bulleted(kit, good, setting, width))
  return flow(items, width, { across: size * 0.9, down: size * 0.35 }, align)
}

function chips(kit: Kit, goods: string[], setting: Setting): Block {
  const { width, size, tone, align } = setting
  const items = goods.map((good) =>
    padded(words(kit, good, setting, width - 1.8 * size), size * 0.9, size * 0.42, (area) => [
      stroke(roundRect(area, size), tone.trim, size * 0.07),
    ]),
  )
  return flow(items, width, { across: size * 0.55, down: size * 0.55 }, align)
}

/** Goods as the direction lists them. A price list is always ruled. */
export function goodsList(kit: Kit, goods: string[], setting: Setting): Block {
  const { width, size } = setting
  const style = goods.some((good) => PRICED.test(good)) ? 'ruled' : kit.direction.list
  if (style === 'chips') return chips(kit, goods, setting)
  const gap = size * 1.8
  const widest = (Math.min(15, widestEm(goods, kit.fonts.text)) + 2) * size
  const most = Math.max(1, Math.floor((width + gap) / (widest + gap)))
  const count = Math.min(most, goods.length, goods.length % 3 === 0 || goods.length > 8 ? 3 : 2)
  const each = (width - gap * (count - 1)) / count
  const depth = Math.ceil(goods.length / count)
  const columns = times(count, (index) => {
    const share = goods.slice(index * depth, (index + 1) * depth)
    return style === 'ruled'
      ? column(
          share.map((good) => menuLine(kit, good, { ...setting, width: each })),
          0,
          'left',
        )
      : column(
          share.map((good) => bulleted(kit, good, setting, each)),
          size * 0.6,
          'left',
        )
  })
  return row(columns, gap, 0)
}
