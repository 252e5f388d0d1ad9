import { box, times } from '../scene/geometry.ts'
import { centred, dot, group, lifted, line, put, shape, slab, WIDTH_PX } from './studio.ts'

export function pen(colour: string): string {
  return lifted(
    'small',
    shape('M-9 130L0 166L9 130Z', '#c9a75d'),
    slab(centred(20, 270), colour, 8),
    slab(box(-10, -42, 20, 7), '#d9b96e'),
    slab(box(-3, -126, 6, 70), '#e5ca88', 3),
    slab(centred(20, 270), 'url(#curve)', 8),
  )
}

export function calculator(): string {
  const keys = times(16, (index) =>
    slab(
      box(-66 + (index % 4) * 35, -36 + Math.floor(index / 4) * 35, 27, 27),
      index % 4 === 3 ? '#f09a3e' : '#e9e6df',
      7,
    ),
  )
  return lifted(
    'high',
    slab(centred(164, 230), '#2d3138', 16),
    slab(box(-66, -98, 132, 46), '#bccab4', 6),
    ...keys,
  )
}

export function coin(): string {
  return lifted('small', dot(0, 0, 30, '#d2ab54'), dot(0, 0, 21, 'url(#metal)'))
}

export function coffee(): string {
  return (
    lifted('high', dot(0, 0, 84, '#f7f3ec')) +
    dot(0, 0, 62, '#ebe5da') +
    lifted('small', slab(box(40, -9, 42, 18), '#fff', 8), dot(0, 0, 52, '#fff')) +
    dot(0, 0, 43, '#a8703c') +
    dot(2, 2, 36, '#c8965c') +
    shape('M2 24C-34 2 -16 -26 2 -8C20 -26 38 2 2 24Z', '#f6e7cf')
  )
}

/** It stands on the origin. */
export function plant(scale: number): string {
  const leaves = [-52, 48, -30, 27, -11, 8].map((degrees, index) =>
    group(
      `translate(0 -66) rotate(${degrees}) scale(${0.62 + index * 0.085})`,
      shape('M0 0C-30 -60 -28 -130 0 -190C28 -130 30 -60 0 0Z', index % 2 ? '#3f7a55' : '#2c6044'),
      line('M0 0V-150', '#79a884', 1.5),
    ),
  )
  const pot = 'M-44 -76H44L33 0H-33Z'
  return group(
    `scale(${scale})`,
    lifted('low', ...leaves, shape(pot, '#c0714a')),
    shape(pot, 'url(#curve)'),
  )
}

/** The floor or a counter, from `top` down. */
export function surface(top: number, colour: string): string {
  return (
    slab(box(-WIDTH_PX / 2, top, WIDTH_PX, WIDTH_PX), colour) +
    slab(box(-WIDTH_PX / 2, top, WIDTH_PX, 3), '#0000001c')
  )
}

export function newspaper(): string {
  const columns = times(4, (column) => {
    const x = -236 + column * 121
    const rules = times(24, (row) => `M${x} ${-70 + row * 12}h${row % 7 === 6 ? 62 : 106}`)
    return line(rules.join(''), '#b4afa5', 3.5)
  })
  return [
    put(5, 6, 1, lifted('high', slab(centred(520, 470), '#dedacf'))),
    lifted('low', slab(centred(520, 470), '#f0ede4')),
    slab(box(-150, -208, 300, 36), '#3d3a36', 3),
    line('M-236 -156H236M-236 -150H236', '#3d3a36', 1.5),
    slab(box(-236, -132, 330, 17), '#6d6962', 2),
    slab(box(-236, -106, 240, 17), '#6d6962', 2),
    ...columns,
    slab(box(-239, -74, 112, 100), '#a9b4b8'),
  ].join('')
}
