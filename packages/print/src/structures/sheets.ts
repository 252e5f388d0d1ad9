import { BLEED_MM, SAFE_MM, printAreaOf } from '@printmarket/domain'
import { compose, type Plan } from '../layout/compose.ts'
import { type Frame, frameOf } from '../layout/frame.ts'
import { CONTACTS, IDENTITY, PERSON, PITCH } from '../layout/kit.ts'
import { quietStage } from '../layout/quiet-stage.ts'
import { sceneOf, type Structure } from './structure.ts'

/** Sizes in hundredths of the side of a square of the piece's area, so that they suit any size. */
type Voice = {
  name: number
  emblem: number
  text: [most: number, least: number]
  phoneScale: number
}

/** Upright, the pitch is the body of the page. Lying down, it runs under the name. */
function planFor({ trim }: Frame, { name, emblem, text, phoneScale }: Voice): Plan {
  const unit = Math.sqrt(trim.w * trim.h) / 100
  const wide = trim.w > trim.h * 0.95
  return {
    lead: wide ? [...IDENTITY, ...PITCH] : IDENTITY,
    body: wide ? undefined : PITCH,
    foot: [...PERSON, ...CONTACTS],
    nameMm: name * unit,
    emblemMm: emblem * unit,
    textMm: [text[0] * unit, text[1] * unit],
    contacts: { phoneScale, qrEm: wide ? 5 : 6.2 },
  }
}

function sheet(voice: Voice): Structure {
  return {
    build(kit, { size, sides }) {
      const frame = frameOf(size.widthMm, size.heightMm, BLEED_MM, SAFE_MM)
      const plan = planFor(frame, voice)
      const stage = quietStage(kit.direction.border, kit.tones.opposite)
      const back: Plan = {
        ...plan,
        lead: IDENTITY,
        body: undefined,
        foot: ['phones', 'site'],
        stage,
      }
      return (sides === 2 ? [plan, back] : [plan]).map((each) =>
        sceneOf(frame, compose(kit, frame, each)),
      )
    },
  }
}

/** Read in the hand. It is also the structure of any product that has none of its own. */
export const flyer = sheet({ name: 11.5, emblem: 25, text: [2.3, 1.3], phoneScale: 1.45 })

/** Read from a few steps away, so the name and the offer are larger and the phone is louder. */
export const poster = sheet({ name: 13, emblem: 27, text: [2.45, 1.2], phoneScale: 1.8 })

/** Read from across a street: a huge name, and a phone number that can be dialled from there. */
export const banner: Structure = {
  build(kit, format) {
    const { widthMm, heightMm } = format.size
    const { safeMm } = printAreaOf(format)
    const frame = frameOf(widthMm, heightMm, BLEED_MM, safeMm)
    const plan = planFor(
      frame,
      widthMm > heightMm
        ? { name: 19, emblem: 22, text: [2.7, 1.4], phoneScale: 2 }
        : { name: 12, emblem: 28, text: [2.7, 1.3], phoneScale: 1.8 },
    )
    return [
      sceneOf(frame, compose(kit, frame, { ...plan, nameWeight: widthMm > heightMm ? 1.35 : 1 })),
    ]
  },
}
