import { BLEED_MM, SAFE_MM, printAreaOf } from '@printmarket/domain'
import { compose } from '../layout/compose.ts'
import { frameOf } from '../layout/frame.ts'
import { CONTACTS, IDENTITY, PERSON, PITCH } from '../layout/kit.ts'
import { circle, roundRect } from '../scene/paths.ts'
import { roundSticker } from './round-sticker.ts'
import { sceneOf, type Structure } from './structure.ts'

export const sticker: Structure = {
  spare: [
    'goods',
    'dates',
    'title',
    'person',
    'gstin',
    'email',
    'address',
    'tagline',
    'offer',
    'site',
    'upiId',
    'trade',
    'phones',
    'qr',
  ],
  build(kit, format) {
    const { widthMm, heightMm } = format.size
    const frame = frameOf(widthMm, heightMm, BLEED_MM, SAFE_MM)
    const isRound = printAreaOf(format).round
    const isPayCode = widthMm <= heightMm && kit.qr?.payload.startsWith('upi:')
    const unit = Math.sqrt(widthMm * heightMm) / 100
    const items = isRound
      ? roundSticker(kit, widthMm)
      : compose(kit, frame, {
          lead: [...IDENTITY, ...PITCH],
          foot: [...PERSON, ...CONTACTS],
          nameMm: 12.5 * unit,
          emblemMm: 24 * unit,
          textMm: [3.7 * unit, 2.2 * unit],
          contacts: { phoneScale: 1, qrEm: isPayCode ? 9 : 6.5, qrFirst: isPayCode, dense: true },
        })
    const scene = sceneOf(frame, items)
    const cut = isRound ? circle(widthMm / 2, widthMm / 2, widthMm / 2) : roundRect(frame.trim, 3)
    return [scene && { ...scene, cut }]
  },
}
