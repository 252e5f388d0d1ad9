import { between, type Box, type Matrix } from '../scene/geometry.ts'

/** One matrix that does each of these in turn. */
export function inTurn(...steps: [Matrix, ...Matrix[]]): Matrix {
  return steps.reduce(([a, b, c, d, e, f], [A, B, C, D, E, F]) => [
    a * A + b * C,
    a * B + b * D,
    c * A + d * C,
    c * B + d * D,
    e * A + f * C + E,
    e * B + f * D + F,
  ])
}

export function inverse([a, b, c, d, e, f]: Matrix): Matrix {
  const k = 1 / (a * d - b * c)
  return [k * d, -k * b, -k * c, k * a, k * (c * f - d * e), k * (b * e - a * f)]
}

/** The upright box around a box that has been through a matrix. */
export function boxThrough({ x, y, w, h }: Box, [a, b, c, d, e, f]: Matrix): Box {
  const [originX, originY] = [a * x + c * y + e, b * x + d * y + f]
  return between(
    originX + Math.min(0, a * w) + Math.min(0, c * h),
    originY + Math.min(0, b * w) + Math.min(0, d * h),
    originX + Math.max(0, a * w) + Math.max(0, c * h),
    originY + Math.max(0, b * w) + Math.max(0, d * h),
  )
}

/** The same matrix, moved so that it leaves this box's top left corner at the origin. */
export function cornered(matrix: Matrix, box: Box): Matrix {
  const { x, y } = boxThrough(box, matrix)
  return inTurn(matrix, [1, 0, 0, 1, -x, -y])
}

export function touches(a: Box, b: Box): boolean {
  return a.x < b.x + b.w && b.x < a.x + a.w && a.y < b.y + b.h && b.y < a.y + a.h
}

export function spanning(a: Box, b: Box): Box {
  const [right, bottom] = [Math.max(a.x + a.w, b.x + b.w), Math.max(a.y + a.h, b.y + b.h)]
  return between(Math.min(a.x, b.x), Math.min(a.y, b.y), right, bottom)
}
