import type { Box } from '../scene/geometry.ts'

// Product pictures are SVG, in pixels. Each object is drawn about its own middle.

export const WIDTH_PX = 800
export const HEIGHT_PX = 600

/** One printed side: SVG in millimetres, with its size. */
export type Print = { svg: string; w: number; h: number }

/** Stages the front and back of a piece. A piece with one side has it as both. */
export type Mockup = (front: Print, back: Print) => string

export function group(transform: string, ...parts: string[]): string {
  return `<g transform="${transform}">${parts.join('')}</g>`
}

export function put(x: number, y: number, degrees: number, ...parts: string[]): string {
  return group(`translate(${x} ${y}) rotate(${degrees})`, ...parts)
}

export function slab({ x, y, w, h }: Box, fill: string, radius = 0): string {
  return `<rect x="${x}" y="${y}" width="${w}" height="${h}" rx="${radius}" fill="${fill}"/>`
}

export function dot(x: number, y: number, r: number, fill: string): string {
  return `<circle cx="${x}" cy="${y}" r="${r}" fill="${fill}"/>`
}

export function shape(path: string, fill: string): string {
  return `<path d="${path}" fill="${fill}"/>`
}

export function line(path: string, colour: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round"/>`
}

export function centred(w: number, h: number): Box {
  return { x: -w / 2, y: -h / 2, w, h }
}

export function boundsOf(print: Print, widthPx: number): Box {
  return centred(widthPx, (widthPx * print.h) / print.w)
}

/** The print, `widthPx` wide. */
export function printed(print: Print, widthPx: number): string {
  const { x, y } = boundsOf(print, widthPx)
  return group(`translate(${x} ${y}) scale(${widthPx / print.w})`, print.svg)
}

/** The parts with a soft shadow: `low` for paper and `small` for trinkets on a table, or `high` off it. */
export function lifted(height: 'small' | 'low' | 'high', ...parts: string[]): string {
  return `<g filter="url(#${height})">${parts.join('')}</g>`
}

/** A loose sheet, with the light falling across it. */
export function loose(print: Print, widthPx: number): string {
  const bounds = boundsOf(print, widthPx)
  return lifted('low', slab(bounds, '#fff')) + printed(print, widthPx) + slab(bounds, 'url(#sheen)')
}

/** The cut edges of a pile, which show below and to the right of its top sheet. */
export function pile(bounds: Box, sheets: number, edges: [string, string], radius = 0): string {
  const layers = Array.from({ length: sheets }, (_, index) => {
    const depth = sheets - index
    return slab(
      { ...bounds, x: bounds.x + depth * 0.5, y: bounds.y + depth * 1.4 },
      edges[index % 2 ? 0 : 1],
      radius,
    )
  })
  return lifted('high', ...layers)
}

export const PAPER_EDGES: [string, string] = ['#f8f5ee', '#d5cec1']

/** `margin` is how far past the object the shadow is worked out, as a share of its size. */
function shadow(id: string, drop: number, blur: number, opacity: number, margin: number): string {
  const layer = (name: string, share: number, strength: number): string =>
    `<feGaussianBlur in="SourceAlpha" stdDeviation="${blur * share}"/><feOffset dx="${drop * share * 0.4}" dy="${drop * share}"/>` +
    `<feColorMatrix result="${name}" values="0 0 0 0 .16 0 0 0 0 .1 0 0 0 0 .06 0 0 0 ${strength} 0"/>`
  const merged = ['far', 'near', 'SourceGraphic']
    .map((name) => `<feMergeNode in="${name}"/>`)
    .join('')
  const region = `x="${-margin}" y="${-margin}" width="${1 + 2 * margin}" height="${1 + 2 * margin}"`
  return `<filter id="${id}" ${region} color-interpolation-filters="sRGB">${layer('far', 1, opacity)}${layer('near', 0.16, 0.3)}<feMerge>${merged}</feMerge></filter>`
}

type Stop = [offset: number, colour: string, opacity: number]

function gradient(id: string, to: [x: number, y: number], ...stops: Stop[]): string {
  const written = stops.map(
    ([offset, colour, opacity]) =>
      `<stop offset="${offset}" stop-color="${colour}" stop-opacity="${opacity}"/>`,
  )
  return `<linearGradient id="${id}" x2="${to[0]}" y2="${to[1]}">${written.join('')}</linearGradient>`
}

const LIGHTING = [
  shadow('small', 7, 7, 0.26, 1.2),
  shadow('low', 7, 7, 0.26, 0.14),
  shadow('high', 16, 15, 0.36, 0.28),
  gradient(
    'sheen',
    [1, 1],
    [0, '#fff', 0.1],
    [0.45, '#fff', 0],
    [0.55, '#000', 0],
    [1, '#000', 0.07],
  ),
  gradient(
    'daylight',
    [1, 1],
    [0, '#fff', 0.34],
    [0.6, '#fff', 0],
    [0.61, '#000', 0],
    [1, '#000', 0.07],
  ),
  gradient('fold', [1, 0], [0, '#000', 0.2], [0.25, '#000', 0.05], [1, '#000', 0]),
  gradient(
    'curve',
    [1, 0],
    [0, '#000', 0.34],
    [0.14, '#000', 0],
    [0.2, '#fff', 0.24],
    [0.34, '#fff', 0],
    [0.7, '#000', 0],
    [1, '#000', 0.4],
  ),
  gradient('metal', [0, 1], [0, '#f7f8f9', 1], [0.45, '#c4c9ce', 1], [1, '#80878f', 1]),
].join('')

/** The whole picture: a lit ground, and the objects with the origin at its middle. */
export function studio(ground: string, objects: string): string {
  const all = centred(WIDTH_PX, HEIGHT_PX)
  return `<defs>${LIGHTING}</defs>${put(-all.x, -all.y, 0, slab(all, ground), slab(all, 'url(#daylight)'), objects)}`
}
