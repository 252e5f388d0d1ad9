import { hexOf, type Ink } from '../colour/ink.ts'
import type { Matrix } from '../scene/geometry.ts'
import { rounded } from '../scene/paths.ts'
import type { Item } from '../scene/scene.ts'

function transformOf(matrix: Matrix): string {
  return `transform="matrix(${matrix.map(rounded).join(' ')})"`
}

/**
 * Scene items as SVG elements, in the colours that they have on paper. Ids start with `prefix`,
 * so that several scenes can share one document.
 */
export function svgOf(items: Item[], prefix: string, pictureUrl = ''): string {
  const colours = new Map<Ink, string>()
  const colour = (ink: Ink): string =>
    colours.get(ink) ?? colours.set(ink, hexOf(ink)).get(ink) ?? ''
  let ids = 0

  const all = (list: Item[]): string => list.map(element).join('')
  function element(item: Item): string {
    switch (item.kind) {
      case 'fill':
        return `<path d="${item.path}" fill="${colour(item.ink)}"/>`
      case 'stroke':
        return `<path d="${item.path}" fill="none" stroke="${colour(item.ink)}" stroke-width="${rounded(item.width)}"/>`
      case 'picture': {
        const { x, y, w, h } = item.box
        return `<image x="${x}" y="${y}" width="${w}" height="${h}" preserveAspectRatio="none" href="${pictureUrl}"/>`
      }
      case 'text':
      case 'qr':
        return all(item.items)
      case 'group': {
        const id = `${prefix}${ids++}`
        const inner = all(item.items)
        const body = item.clip
          ? `<clipPath id="${id}c"><path d="${item.clip}"/></clipPath><g clip-path="url(#${id}c)">${inner}</g>`
          : inner
        if (item.at.length < 3)
          return item.at.map((at) => `<g ${transformOf(at)}>${body}</g>`).join('')
        const uses = item.at.map((at) => `<use href="#${id}" ${transformOf(at)}/>`)
        return `<defs><g id="${id}">${body}</g></defs>${uses.join('')}`
      }
    }
  }
  return `<g stroke-linecap="round" stroke-linejoin="round">${all(items)}</g>`
}

export function svgDocument(
  widthPx: number,
  heightPx: number,
  viewBox: string,
  body: string,
): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${widthPx}" height="${heightPx}" viewBox="${viewBox}" preserveAspectRatio="none">${body}</svg>`,
  )
}
