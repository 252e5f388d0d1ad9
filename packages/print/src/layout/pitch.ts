import { shapeLine } from '../type/shape-line.ts'
import { type Block, column } from './block.ts'
import { labelled } from './contacts.ts'
import { goodsInline, goodsList } from './goods.ts'
import type { Kit, Setting } from './kit.ts'
import { creditedTo, paragraph } from './paragraph.ts'
import { plated } from './plate.ts'

/** The part of an offer that people look for: "20% off", "₹499", "Buy 1 Get 1 Free". */
const FIGURE =
  /^(.*?)((?:\d+\s?[-–]\s?)?\d[\d.]*\s?%(?:\s?(?:off|discount|छूट))?|(?:₹|\bRs\.?)\s?\d[\d,]*(?:\/-)?(?: off)?|buy \d+,? get \d+(?: free)?)(?= |$)(.*)$/i

/** An offer as a headline, with its figure large and the rest of its words around it. */
function offerBlock(kit: Kit, offer: string, setting: Setting): Block {
  const { width, tone, align } = setting
  const size = setting.size * kit.scale('offer')
  const [, before = '', figure = offer, after = ''] = FIGURE.exec(offer) ?? []
  const oneLine = (0.85 * width) / shapeLine(figure, kit.fonts.display).width / size
  const em = figure.length <= 9 ? Math.min(5.2, oneLine) : figure.length <= 20 ? 2.8 : 2
  const aside = (text: string): Block | '' =>
    text.trim() &&
    paragraph(
      text.trim(),
      { voice: kit.fonts.strong, size: size * 1.35, ink: tone.heading, align },
      width,
    )
  const headline = paragraph(
    figure,
    { voice: kit.fonts.display, size: size * em, ink: tone.emphasis, align },
    width,
  )
  return creditedTo(offer, column([aside(before), headline, aside(after)], size * 0.7, align))
}

/** Offer, dates and goods with room to be the body of a page. */
export function pitchBlock(kit: Kit, setting: Setting): Block {
  const { offer, dates, goods } = kit.words
  const { size, align } = setting
  const news = [
    offer && offerBlock(kit, offer, setting),
    dates && plated(kit, dates, { ...setting, size: size * 1.15 * kit.scale('dates') }),
  ]
  const list =
    goods &&
    goodsList(kit, goods, { ...setting, size: size * (offer ? 1.1 : 1.3) * kit.scale('goods') })
  return column([column(news, size, align), list], size * 1.5, align)
}

/** The same words in a few lines under a name. */
export function briefPitch(kit: Kit, setting: Setting, offerEm: number): Block {
  const { offer, dates, goods } = kit.words
  const { size, align } = setting
  return column(
    [
      offer &&
        plated(kit, offer, {
          ...setting,
          size: size * (setting.width < 15 * size ? 1 : offerEm) * kit.scale('offer'),
        }),
      dates &&
        labelled('calendar-event', dates, kit.fonts.strong, {
          ...setting,
          size: size * kit.scale('dates'),
        }),
      goods && goodsInline(kit, goods, { ...setting, size: size * kit.scale('goods') }),
    ],
    size * 0.6,
    align,
  )
}
