import { createRequire } from 'node:module'
import type { Ink } from '../colour/ink.ts'
import { at } from '../scene/geometry.ts'
import { fill, type Item, place, stroke } from '../scene/scene.ts'

type IconNode = [tag: string, attributes: { d: string; fill?: string }]

const icons = new Map<string, IconNode[]>(
  Object.entries(createRequire(import.meta.url)('@tabler/icons/tabler-nodes-outline.json')),
)

/** The motif of a business whose trade is not known: its own initials. */
export const INITIALS = 'initials'

export function isMotif(name: string): boolean {
  return icons.has(name)
}

/** A Tabler icon in the square from −1 to 1. `weight` is its line, in twenty-fourths of that square. */
export function icon(name: string, ink: Ink, weight: number): Item {
  const paths = (icons.get(name) ?? []).map(([, node]) =>
    node.fill === 'currentColor' ? fill(node.d, ink) : stroke(node.d, ink, weight),
  )
  return place(at(-1, -1, 1 / 12), ...paths)
}
