export type Box = { width: number; height: number }

const WIDEST_STAGE = 1.5

/** The largest box of this shape that fits inside another. */
export function fitInside(aspect: number, { width, height }: Box): Box {
  return aspect > width / height
    ? { width, height: width / aspect }
    : { width: height * aspect, height }
}

/** The shape of a stage that shows a sheet of this shape large, without being taller than `least` allows. */
export function stageShape(aspect: number, least: number): number {
  return Math.min(WIDEST_STAGE, Math.max(least, aspect))
}
