import type { Canvas, Stage, Zone } from '../directions/direction.ts'
import { watermark } from '../ornament/borders.ts'
import { at, type Box, overlap } from '../scene/geometry.ts'
import { rect } from '../scene/paths.ts'
import { clip, fill, type Item, place } from '../scene/scene.ts'
import { type Block, drawIn, fits } from './block.ts'
import { captionedQr, type ContactStyle, contactsBlock } from './contacts.ts'
import { emblemAt } from './emblem.ts'
import type { Frame } from './frame.ts'
import { type Field, type Kit, only, type Setting } from './kit.ts'
import { fitLockup, type LockupSizes } from './lockup.ts'
import { pitchBlock } from './pitch.ts'

/** What goes in each zone of a face. */
export type Contents = LockupSizes & {
  lead: Field[]
  body?: Field[]
  foot: Field[]
  contacts: ContactStyle
}

/** One way to try: a stage on a canvas, a size for ordinary text, and a zone for the QR code. */
export type Trial = {
  stage: (canvas: Canvas) => Stage
  canvas: Canvas
  size: number
  qrIn: 'lead' | 'foot'
}

/** `merit` says how well the name came out. */
export type Attempt = { merit: number; draw(): Item[] }

function backdrop(kit: Kit, { all, w, h }: Canvas, stage: Stage): Item {
  const { base } = kit.tones
  const { emblem } = stage
  const corners = [at(0, h, Math.max(w, h) * 0.55), at(w, 0, Math.max(w, h) * 0.45, 180)]
  return clip(
    rect(all),
    fill(rect(all), base.ground),
    ...corners
      .slice(0, Math.max(0, kit.ornament))
      .map((corner) => place(corner, ...watermark(kit.direction.border, base))),
    ...stage.art(),
    ...(emblem ? emblemAt(kit, emblem.disc, emblem.tone, emblem.bare) : []),
  )
}

/** Measures the face one way. Undefined if something does not fit. */
export function attempt(
  kit: Kit,
  frame: Frame,
  contents: Contents,
  trial: Trial,
): Attempt | undefined {
  const { size, qrIn } = trial
  const { qrEm } = contents.contacts
  const areaOf = ({ box }: Zone): Box =>
    overlap({ ...box, x: box.x + frame.trim.x, y: box.y + frame.trim.y }, frame.safe)
  const settingOf = (zone: Zone): Setting => ({
    width: areaOf(zone).w,
    tone: zone.tone,
    align: kit.align(zone.align),
    size,
  })
  const details = (stage: Stage): [Block, Block] => [
    pitchBlock(only(kit, contents.body ?? []), settingOf(stage.body)),
    contactsBlock(only(kit, contents.foot), settingOf(stage.foot), {
      ...contents.contacts,
      qrEm: qrIn === 'foot' ? qrEm : undefined,
    }),
  ]

  // A stage's widths are known first. They give the heights, which then settle the stage.
  const [{ h: bodyMm }, { h: footMm }] = details(trial.stage(trial.canvas))
  const canvas = { ...trial.canvas, bodyMm, footMm }
  const stage = trial.stage(canvas)
  const [body, foot] = details(stage)
  const code =
    qrIn === 'lead' && qrEm ? captionedQr(kit, size * qrEm, settingOf(stage.lead)) : undefined
  const head = areaOf(stage.lead)
  if (
    !fits(body, areaOf(stage.body)) ||
    !fits(foot, areaOf(stage.foot)) ||
    (code && !fits(code, head))
  )
    return undefined

  const room = { ...head, w: head.w - (code ? code.w + 1.5 * size : 0) }
  const sizes = { ...contents, emblemMm: stage.emblem ? 0 : contents.emblemMm }
  const setting = { ...settingOf(stage.lead), width: room.w }
  const lead = fitLockup(only(kit, contents.lead), setting, room.h, sizes)
  if (!lead) return undefined

  // On one ground, the body shares the lead's spare height instead of leaving a hole above it.
  const lift = bodyMm && stage.body.tone === stage.lead.tone ? (room.h - lead.block.h) * 0.3 : 0
  const bodyArea = areaOf(stage.body)
  return {
    merit: lead.merit,
    draw: () => [
      place(at(frame.trim.x, frame.trim.y), backdrop(kit, canvas, stage)),
      ...drawIn(lead.block, { ...room, h: room.h - lift }, setting.align),
      ...(code ? drawIn(code, head, 'right') : []),
      ...drawIn(body, { ...bodyArea, y: bodyArea.y - lift }, settingOf(stage.body).align),
      ...drawIn(foot, areaOf(stage.foot), settingOf(stage.foot).align),
    ],
  }
}
