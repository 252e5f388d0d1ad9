import { inkOf, luminance } from '../colour/ink.ts'
import { directions } from '../directions/index.ts'
import type { Design } from './design.ts'

const BRIGHT = 0.16

/** The colour that covers most of a design, as `#rrggbb`. */
export function groundOf({ ground, template, palette, wishes }: Design): string {
  const { ground: usual, needsDark } = directions[template]
  if (ground) return ground
  if (usual === 'white') return '#ffffff'
  if (needsDark && luminance(inkOf(palette[usual])) > BRIGHT) return palette.deep
  // Whoever asked for blue alone would not want a ground of the yellow that sets it off.
  return usual === 'accent' && wishes.colours.length === 1 ? palette.main : palette[usual]
}
