import { box, cornersOf, inset, times } from '../scene/geometry.ts'
import { plant, surface } from './props.ts'
import {
  boundsOf,
  centred,
  dot,
  group,
  lifted,
  line,
  loose,
  type Mockup,
  printed,
  put,
  shape,
  slab,
} from './studio.ts'

export const ropedBanner: Mockup = (front) => {
  const bounds = boundsOf(front, 690)
  const eyelets = cornersOf(inset(bounds, 12))
  const ropes = eyelets.map(([x, y]) => `M${x} ${y}L${x * 1.25} ${y * 1.6}`).join('')
  return [
    lifted('high', slab(bounds, '#fff')),
    loose(front, 690),
    ...eyelets.map(([x, y]) => dot(x, y, 8, 'url(#metal)') + dot(x, y, 4, '#3a342c')),
    lifted('low', line(ropes, '#f6efe0', 4)),
  ].join('')
}

export const clothOnRod: Mockup = (front) => {
  const bounds = boundsOf(front, 670)
  const folds = times(
    7,
    (index) =>
      `<g opacity=".2">${slab({ ...bounds, x: bounds.x + (index * bounds.w) / 7, w: bounds.w / 7 }, 'url(#curve)')}</g>`,
  )
  const fringe = times(84, (index) => `M${bounds.x + 3 + index * 8} ${-bounds.y}v20`).join('')
  const loops = times(6, (index) =>
    slab(box(bounds.x + index * 128.8, bounds.y - 30, 26, 32), '#e3b65c', 3),
  )
  const rod =
    slab(box(-364, bounds.y - 26, 728, 13), '#6b4226', 6) +
    [-364, 364].map((x) => dot(x, bounds.y - 20, 13, '#c79a3c')).join('')
  const cord = line(`M-350 ${bounds.y - 24}L0 -330L350 ${bounds.y - 24}`, '#6b4226', 2.5)
  return put(
    0,
    26,
    0,
    lifted('high', cord, rod, ...loops, slab(bounds, '#fff'), line(fringe, '#d9a63f', 4)),
    printed(front, 670),
    ...folds,
  )
}

export const standeeOnFloor: Mockup = (front) => {
  const bounds = boundsOf(front, 256)
  const floor = -bounds.y
  const base = slab(box(-138, floor - 4, 276, 24), 'url(#metal)', 8)
  const feet = [-92, 92].map((x) =>
    shape(`M${x - 9} ${floor + 16}h18l${x / 10 + 4} 18h-26Z`, '#8f969d'),
  )
  const rail = slab(box(-131, bounds.y - 6, 262, 9), 'url(#metal)', 3)
  return (
    surface(214, '#00000014') +
    put(-30, -12, 0, lifted('high', slab(bounds, '#fff'), ...feet), loose(front, 256), base, rail) +
    put(232, 256, 0, plant(1.15))
  )
}

export const tapedPosters: Mockup = (front) => {
  const taped = (widthPx: number): string => {
    const tapes = cornersOf(boundsOf(front, widthPx)).map(([x, y]) =>
      put(x, y, x * y > 0 ? -42 : 42, slab(centred(62, 20), '#f7eed6d9')),
    )
    return loose(front, widthPx) + tapes.join('')
  }
  const courses = times(
    15,
    (row) =>
      `M-400 ${row * 42 - 294}h800${times(8, (brick) => `M${brick * 116 - 400 + (row % 2) * 58} ${row * 42 - 294}v42`).join('')}`,
  )
  return (
    line(courses.join(''), '#ffffff4d', 3) +
    put(-412, 6, 2, taped(340)) +
    put(412, 0, -2, taped(340)) +
    put(0, 0, -1.5, taped(366))
  )
}

export const framedPoster: Mockup = (front) => {
  const bounds = boundsOf(front, 346)
  return (
    surface(246, '#b98d5e') +
    put(
      50,
      6,
      0,
      lifted('high', slab(inset(bounds, -12), '#201d1a', 2)),
      printed(front, 346),
      slab(bounds, 'url(#sheen)'),
    ) +
    put(-250, 274, 0, plant(1))
  )
}

export const counterStand: Mockup = (front) => {
  const bounds = boundsOf(front, 330)
  const acrylic = lifted('high', slab(inset(bounds, -9), '#ffffff8c', 6))
  const block =
    slab(box(-196, -bounds.y - 2, 392, 36), '#8a5a34', 4) +
    slab(box(-196, -bounds.y - 2, 392, 8), '#a87545', 4)
  return (
    surface(176, '#f5f0e8') +
    put(
      -56,
      -18,
      0,
      acrylic,
      printed(front, 330),
      slab(bounds, 'url(#sheen)'),
      lifted('small', block),
    ) +
    put(256, 240, 0, plant(0.72))
  )
}

export const labelledJars: Mockup = (front) => {
  const glass = box(-180, -340, 360, 340)
  const pieces = times(26, (index) =>
    put(
      ((index * 97) % 300) - 150,
      -34 - ((index * 61) % 276),
      index * 47,
      slab(centred(40, 24), index % 3 ? '#c9661c' : '#8d3410', 9),
    ),
  )
  const ribs = times(27, (index) => `M${index * 11 - 143} -402v34`).join('')
  const jar = [
    lifted('high', slab(box(-142, -372, 284, 50), '#d8c3a4', 10), slab(glass, '#a94a14', 48)),
    ...pieces,
    put(0, -166, 0, printed(front, 340)),
    slab(glass, 'url(#curve)', 48),
    slab(box(-154, -410, 308, 50), '#d3a94f', 9),
    line(ribs, '#00000022', 2),
    slab(box(-154, -410, 308, 50), 'url(#curve)', 9),
  ].join('')
  return (
    surface(160, '#00000014') +
    put(206, 196, 0, group('scale(.72)', jar)) +
    put(-92, 246, 0, group('scale(1.14)', jar))
  )
}
