import type { Canvas } from '../directions/direction.ts'
import { type Box, box, inset } from '../scene/geometry.ts'
import { mark } from './emblem.ts'
import type { Kit } from './kit.ts'

/** A rectangle of a side: where it lies, how far its art may run, and where text is safe. */
export type Frame = { trim: Box; reach: Box; safe: Box }

export function frameOf(widthMm: number, heightMm: number, bleedMm: number, safeMm: number): Frame {
  const trim = box(0, 0, widthMm, heightMm)
  return { trim, reach: inset(trim, -bleedMm), safe: inset(trim, safeMm) }
}

/** The frame as a direction sees it, before the heights of the body and the foot are known. */
export function canvasOf(kit: Kit, { trim, reach, safe }: Frame, handheld = false): Canvas {
  const u = Math.min(trim.w, trim.h) / 100
  const wide = trim.w > trim.h * 1.2
  return {
    w: trim.w,
    h: trim.h,
    u,
    // A footer sits nearer the edge than the margin, and must still be safe.
    m: Math.max(wide ? safe.y - trim.y + u : (safe.y - trim.y) / 0.75, 8 * u),
    wide,
    handheld,
    all: box(reach.x - trim.x, reach.y - trim.y, reach.w, reach.h),
    tones: kit.tones,
    rich: 1 + kit.ornament * (kit.ornament > 0 ? 0.08 : 0.18),
    bodyMm: 1,
    footMm: 1,
    mark: (tone) => mark(kit, tone.trim),
  }
}
