import type { Canvas, Stage, Zone } from '../directions/direction.ts'
import { watermark } from '../ornament/borders.ts'
import { at, type Box, box, clamp, descending, inset, overlap } from '../scene/geometry.ts'
import { rect } from '../scene/paths.ts'
import { clip, fill, type Item, place } from '../scene/scene.ts'
import { type Block, drawIn, fits } from './block.ts'
import { type ContactStyle, contactsBlock } from './contacts.ts'
import { emblemAt, mark } from './emblem.ts'
import { type Field, type Kit, only, type Setting } from './kit.ts'
import { fitLockup, type LockupSizes } from './lockup.ts'
import { SMALLEST_MM } from './paragraph.ts'
import { pitchBlock } from './pitch.ts'
import { quietStage } from './quiet-stage.ts'

/** A rectangle of a side: where it lies, how far its art may run, and where text is safe. */
export type Frame = { trim: Box; reach: Box; safe: Box }

/** What a structure wants on one face. */
export type Plan = LockupSizes & {
  lead: Field[]
  body?: Field[]
  foot: Field[]
  /** The largest and smallest size of ordinary text. */
  textMm: [most: number, least: number]
  contacts: ContactStyle
  handheld?: boolean
  stage?: (canvas: Canvas) => Stage
}

type Attempt = { merit: number; draw(): Item[] }

/** The stage's ornament at full size, and then giving way to the words. */
const RICHNESS = [1, 0.8, 0.6]

function canvasFor(kit: Kit, { trim, reach, safe }: Frame, plan: Plan, rich: number): Canvas {
  const u = Math.min(trim.w, trim.h) / 100
  const wide = trim.w > trim.h * 1.2
  // A footer sits nearer the edge than the margin, and must still be safe.
  const m = Math.max(wide ? safe.y - trim.y + u : (safe.y - trim.y) / 0.75, 8 * u)
  return {
    w: trim.w,
    h: trim.h,
    u,
    m,
    wide,
    handheld: plan.handheld ?? false,
    all: box(reach.x - trim.x, reach.y - trim.y, reach.w, reach.h),
    tones: kit.tones,
    rich: rich * (1 + kit.ornament * (kit.ornament > 0 ? 0.08 : 0.18)),
    bodyMm: 0,
    footMm: 0,
    mark: (tone) => mark(kit, tone.trim),
  }
}

function backdrop(kit: Kit, { all, w, h }: Canvas, stage: Stage): Item[] {
  const { base } = kit.tones
  const corners = [at(0, h, Math.max(w, h) * 0.55), at(w, 0, Math.max(w, h) * 0.45)]
  const marks = corners.slice(0, Math.max(0, kit.ornament))
  const texture = marks.map((corner) => place(corner, ...watermark(kit.direction.border, base)))
  const emblem = stage.emblem
    ? emblemAt(kit, stage.emblem.disc, stage.emblem.tone, stage.emblem.bare)
    : []
  return [clip(rect(all), fill(rect(all), base.ground), ...texture, ...stage.art(), ...emblem)]
}

function attempt(
  kit: Kit,
  frame: Frame,
  plan: Plan,
  rich: number,
  size: number,
): Attempt | undefined {
  const stageOf = plan.stage ?? ((canvas: Canvas) => kit.direction.stage(canvas))
  const areaOf = ({ box: area }: Zone): Box =>
    overlap({ ...area, x: area.x + frame.trim.x, y: area.y + frame.trim.y }, frame.safe)
  const settingOf = (zone: Zone): Setting => ({
    width: areaOf(zone).w,
    tone: zone.tone,
    align: kit.align(zone.align),
    size,
  })
  const [bodyKit, footKit] = [only(kit, plan.body ?? []), only(kit, plan.foot)]
  const contacts = { ...plan.contacts, dense: plan.contacts.dense ?? size <= plan.textMm[1] }
  const details = (stage: Stage): [Block, Block] => [
    pitchBlock(bodyKit, settingOf(stage.body)),
    contactsBlock(footKit, settingOf(stage.foot), contacts),
  ]

  // A stage's widths are known first. They give the heights, which then settle the stage.
  const blank = canvasFor(kit, frame, plan, rich)
  const [{ h: bodyMm }, { h: footMm }] = details(stageOf({ ...blank, bodyMm: 1, footMm: 1 }))
  const canvas = { ...blank, bodyMm, footMm }
  const stage = stageOf(canvas)
  const [body, foot] = details(stage)
  if (!fits(body, areaOf(stage.body)) || !fits(foot, areaOf(stage.foot))) return undefined

  const sizes = { ...plan, emblemMm: stage.emblem ? 0 : plan.emblemMm }
  const lead = fitLockup(only(kit, plan.lead), settingOf(stage.lead), areaOf(stage.lead).h, sizes)
  if (!lead) return undefined
  const placed = (block: Block, zone: Zone): Item[] =>
    drawIn(block, areaOf(zone), settingOf(zone).align)
  return {
    merit: lead.merit ** 0.8 * (size / plan.textMm[0]) ** 1.3 * rich ** 0.8,
    draw: () => [
      place(at(frame.trim.x, frame.trim.y), ...backdrop(kit, canvas, stage)),
      ...placed(lead.block, stage.lead),
      ...placed(body, stage.body),
      ...placed(foot, stage.foot),
    ],
  }
}

/** Lays out one face, trading text size against the name's size and the ornament's room. */
export function compose(kit: Kit, frame: Frame, plan: Plan): Item[] | undefined {
  const least = Math.max(plan.textMm[1], SMALLEST_MM)
  const letters = Object.values(only(kit, [...(plan.body ?? []), ...plan.foot]).words).join(
    '',
  ).length
  // A few details are set larger, so that they hold their share of the face.
  const most = Math.max(plan.textMm[0] * clamp(1.26 - letters / 400, 1, 1.2), least * 1.01)
  let chosen: Attempt | undefined
  for (const rich of RICHNESS) {
    for (const size of descending(most, least, 0.9)) {
      const ceiling = (size / most) ** 1.3 * rich ** 0.8
      if (chosen && chosen.merit >= ceiling) break
      const tried = attempt(kit, frame, { ...plan, textMm: [most, least] }, rich, size)
      if (tried && tried.merit > (chosen?.merit ?? 0)) chosen = tried
    }
  }
  // With more to say than its own stage can hold, a direction keeps only its border.
  const plain = { ...plan, stage: quietStage(kit.direction.border, kit.tones.base) }
  return (chosen ?? attempt(kit, frame, { ...plain, textMm: [most, least] }, 0.4, least))?.draw()
}

export function frameOf(widthMm: number, heightMm: number, bleedMm: number, safeMm: number): Frame {
  const trim = box(0, 0, widthMm, heightMm)
  return { trim, reach: inset(trim, -bleedMm), safe: inset(trim, safeMm) }
}
