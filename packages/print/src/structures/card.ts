import { drawIn, fits } from '../layout/block.ts'
import { compose, type Frame, frameOf, type Plan } from '../layout/compose.ts'
import { captionedQr } from '../layout/contacts.ts'
import { CONTACTS, IDENTITY, type Kit, PERSON, PITCH } from '../layout/kit.ts'
import { SMALLEST_MM } from '../layout/paragraph.ts'
import { quietStage } from '../layout/quiet-stage.ts'
import type { Item } from '../scene/scene.ts'
import { BLEED_MM, SAFE_MM, sceneOf, type Structure } from './structure.ts'

const front: Plan = {
  lead: ['business', 'trade'],
  foot: [...PERSON, ...CONTACTS],
  nameMm: 8,
  emblemMm: 14,
  textMm: [2.75, SMALLEST_MM],
  contacts: { phoneScale: 1 },
  handheld: true,
}

/** The brand and what it sells, with the QR code at the side. */
function back(kit: Kit, frame: Frame): Item[] | undefined {
  const tone = kit.tones.opposite
  const code = captionedQr(kit, 19, { width: 19, tone, align: 'centre', size: SMALLEST_MM })
  const room = code ? code.w + 5 : 0
  const rest = compose(
    kit,
    { ...frame, safe: { ...frame.safe, w: frame.safe.w - room } },
    {
      ...front,
      lead: [...IDENTITY, ...PITCH],
      foot: [],
      nameMm: 7.2,
      emblemMm: 16,
      stage: quietStage(kit.direction.border, tone),
    },
  )
  if (!rest || !code) return rest
  const area = { ...frame.safe, w: frame.safe.w - 2 }
  return fits(code, { ...area, h: area.h - 6 })
    ? [...rest, ...drawIn(code, area, 'right')]
    : undefined
}

/** The front has every contact detail, so that it can be printed alone. */
export const card: Structure = {
  spare: ['goods', 'dates', 'offer', 'tagline', 'qr'],
  build(kit, { size, sides }) {
    const frame = frameOf(size.widthMm, size.heightMm, BLEED_MM, SAFE_MM)
    const alone = { ...front, lead: [...IDENTITY, ...PITCH], contacts: { phoneScale: 1, qrEm: 6 } }
    const faces =
      sides === 1 ? [compose(kit, frame, alone)] : [compose(kit, frame, front), back(kit, frame)]
    return faces.map((items) => sceneOf(frame, items))
  },
}
