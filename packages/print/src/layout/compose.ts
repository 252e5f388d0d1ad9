import type { Canvas, Stage } from '../directions/direction.ts'
import { clamp, descending } from '../scene/geometry.ts'
import type { Item } from '../scene/scene.ts'
import { type Attempt, attempt, type Contents, type Trial } from './attempt.ts'
import { canvasOf, type Frame } from './frame.ts'
import { type Kit, only } from './kit.ts'
import { best } from './lockup.ts'
import { SMALLEST_MM } from './paragraph.ts'
import { photoStage } from './photo-stage.ts'
import { quietStage } from './quiet-stage.ts'

/** What a structure wants on one face. */
export type Plan = Contents & {
  /** The largest and smallest size of ordinary text. */
  textMm: [most: number, least: number]
  handheld?: boolean
  /** In place of the direction's own. */
  stage?: (canvas: Canvas) => Stage
}

/** The stage's ornament at full size, and then giving way to the words. */
const RICHNESS = [1, 0.8, 0.6]

function textSizes(kit: Kit, { body = [], foot, textMm }: Plan): { most: number; least: number } {
  const least = Math.max(textMm[1], SMALLEST_MM)
  const letters = Object.values(only(kit, [...body, ...foot]).words).join('').length
  // A few details are set larger, so that they hold their share of the face.
  return { least, most: Math.max(least, textMm[0] * clamp(1.26 - letters / 400, 1, 1.2)) }
}

/** A photo would be lost in the small disc that some art holds, so upright it takes the art's place. */
function stageFor(
  kit: Kit,
  plan: Plan,
  canvas: Canvas,
): { stage: Trial['stage']; emblemMm?: number } {
  const { picture, direction } = kit
  const stage = plan.stage ?? ((each: Canvas) => direction.stage(each))
  const { emblem, lead } = stage(canvas)
  return picture?.role === 'photo' && emblem && !canvas.wide
    ? { stage: photoStage(direction.border, picture, lead.align) }
    : { stage, emblemMm: plan.emblemMm }
}

/** Lays out one face, trading text size against the name's size and the ornament's room. */
export function compose(kit: Kit, frame: Frame, plan: Plan): Item[] | undefined {
  const { most, least } = textSizes(kit, plan)
  const canvas = canvasOf(kit, frame, plan.handheld)
  const qrZones: Trial['qrIn'][] =
    plan.foot.length === 0 ? ['lead'] : kit.qr && canvas.wide ? ['foot', 'lead'] : ['foot']
  const tryOut = (
    { stage, emblemMm }: ReturnType<typeof stageFor>,
    rich: number,
    size: number,
  ): Attempt | undefined => {
    const contents = { ...plan, emblemMm, contacts: { dense: size === least, ...plan.contacts } }
    const trial = { stage, canvas: { ...canvas, rich: canvas.rich * rich }, size }
    return best(qrZones.map((qrIn) => attempt(kit, frame, contents, { ...trial, qrIn })))
  }

  const own = stageFor(kit, plan, canvas)
  let chosen: Attempt | undefined
  for (const rich of RICHNESS) {
    for (const size of descending(most, least, 0.9)) {
      const ceiling = (size / most) ** 1.3 * rich ** 0.8
      if (chosen && chosen.merit >= ceiling) break
      const tried = tryOut(own, rich, size)
      chosen = best([chosen, tried && { ...tried, merit: tried.merit ** 0.8 * ceiling }])
    }
  }
  // With more to say than its own stage can hold, a direction keeps only its border.
  const plain = { stage: quietStage(kit.direction.border, kit.tones.base), emblemMm: plan.emblemMm }
  return (chosen ?? tryOut(plain, 0.4, least))?.draw()
}
