import { BLEED_MM, SAFE_MM } from '@printmarket/domain'
import { compose, type Plan } from '../layout/compose.ts'
import { frameOf } from '../layout/frame.ts'
import { CONTACTS, IDENTITY, PERSON, PITCH } from '../layout/kit.ts'
import { SMALLEST_MM } from '../layout/paragraph.ts'
import { quietStage } from '../layout/quiet-stage.ts'
import { sceneOf, type Structure } from './structure.ts'

const front: Plan = {
  lead: ['business', 'trade'],
  foot: [...PERSON, ...CONTACTS],
  nameMm: 8,
  emblemMm: 14,
  textMm: [2.75, SMALLEST_MM],
  contacts: { phoneScale: 1 },
  handheld: true,
}

const everything: Plan = {
  ...front,
  lead: [...IDENTITY, ...PITCH],
  contacts: { phoneScale: 1, qrEm: 6 },
}

/** The front says how to get in touch. The back has the brand, what it sells and the QR code. */
export const card: Structure = {
  spare: ['goods', 'dates', 'offer', 'tagline', 'qr'],
  build(kit, { size, sides }) {
    const frame = frameOf(size.widthMm, size.heightMm, BLEED_MM, SAFE_MM)
    const stage = quietStage(kit.direction.border, kit.tones.opposite)
    const back: Plan = { ...everything, foot: [], nameMm: 7.2, emblemMm: 16, stage }
    return (sides === 1 ? [everything] : [front, back]).map((plan) =>
      sceneOf(frame, compose(kit, frame, plan)),
    )
  },
}
