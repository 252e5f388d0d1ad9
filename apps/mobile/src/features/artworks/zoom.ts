import type { Box } from './shape'

export const MOST_ZOOM = 4

/** `x` and `y` are how far the picture's centre is from its frame's. */
export type Zoom = { scale: number; x: number; y: number }
export type Finger = { pageX: number; pageY: number }

export const WHOLE: Zoom = { scale: 1, x: 0, y: 0 }

function within(value: number, least: number, most: number): number {
  return Math.min(most, Math.max(least, value))
}

/** Magnifies about the middle of the frame. */
export function zoomedBy(zoom: Zoom, factor: number): Zoom {
  const scale = within(zoom.scale * factor, 1, MOST_ZOOM)
  return { scale, x: (zoom.x * scale) / zoom.scale, y: (zoom.y * scale) / zoom.scale }
}

function spread([first, second]: Finger[]): number {
  if (!first || !second) return 1
  return Math.max(1, Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY))
}

/** One finger drags, and two pinch as well. A finger that lands or lifts moves nothing. */
export function followFingers(zoom: Zoom, from: Finger[], to: Finger[]): Zoom {
  if (from.length !== to.length) return zoom
  const middle = (fingers: Finger[], axis: keyof Finger): number =>
    fingers.reduce((total, finger) => total + finger[axis] / fingers.length, 0)
  const { scale, x, y } = zoomedBy(zoom, spread(to) / spread(from))
  return {
    scale,
    x: x + middle(to, 'pageX') - middle(from, 'pageX'),
    y: y + middle(to, 'pageY') - middle(from, 'pageY'),
  }
}

/** Stops the picture from being dragged out of sight. */
export function keptInFrame({ scale, x, y }: Zoom, picture: Box, frame: Box): Zoom {
  const slack = (side: keyof Box): number => Math.max(0, (picture[side] * scale - frame[side]) / 2)
  return {
    scale,
    x: within(x, -slack('width'), slack('width')),
    y: within(y, -slack('height'), slack('height')),
  }
}
