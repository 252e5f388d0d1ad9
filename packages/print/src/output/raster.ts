import sharp, { type Sharp } from 'sharp'
import type { Scene } from '../scene/scene.ts'
import { svgDocument, svgOf } from './svg.ts'

/** A side as it looks once trimmed. Outside a die's line it is transparent. */
export function trimmedSvg(
  { items, cut, widthMm, heightMm }: Scene,
  prefix: string,
  pictureUrl?: string,
): string {
  const edge = cut ?? `M0 0H${widthMm}V${heightMm}H0Z`
  return `<clipPath id="${prefix}"><path d="${edge}"/></clipPath><g clip-path="url(#${prefix})">${svgOf(items, prefix, pictureUrl)}</g>`
}

export function rasterise(scene: Scene, longSidePx: number, pictureUrl?: string): Sharp {
  const { widthMm, heightMm } = scene
  const pixels = (mm: number): number =>
    Math.max(1, Math.round((mm * longSidePx) / Math.max(widthMm, heightMm)))
  const body = scene.cut ? trimmedSvg(scene, 'a', pictureUrl) : svgOf(scene.items, 'a', pictureUrl)
  return sharp(svgDocument(pixels(widthMm), pixels(heightMm), `0 0 ${widthMm} ${heightMm}`, body))
}
