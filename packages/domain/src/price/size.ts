export type SizeMm = { widthMm: number; heightMm: number }

export const lengthUnits = ['ft', 'in', 'mm'] as const
export type LengthUnit = (typeof lengthUnits)[number]

/** A size in the unit that a person gave it, to three decimals. Prices come from this, unrounded. */
export type TypedSize = { width: number; height: number; unit: LengthUnit }

/** A piece may lie either way round, so short sides are compared with short and long with long. */
export type SizeLimits = { minSize?: TypedSize | null; maxSize?: TypedSize | null }

export type Fraction = { over: bigint; under: bigint }

/** A tick is 0.0001 mm, so that a thousandth of any unit is a whole number of them. */
const TICKS = { ft: 3_048_000, in: 254_000, mm: 10_000 }

function inTicks({ width, height, unit }: TypedSize): [number, number] {
  const ticks = (length: number): number => Math.round(length * 1000) * (TICKS[unit] / 1000)
  return [ticks(width), ticks(height)]
}

function shortAndLong(sides: [number, number]): [number, number] {
  return [Math.min(...sides), Math.max(...sides)]
}

/** In the largest unit that gives both sides in quarters, as a tape measure would. */
function fromTicks(width: number, height: number): TypedSize {
  const isRound = (unit: LengthUnit): boolean =>
    [width, height].every((side) => side % (TICKS[unit] / 4) === 0)
  const unit = lengthUnits.find(isRound) ?? 'mm'
  const length = (ticks: number): number => Math.round((ticks * 1000) / TICKS[unit]) / 1000
  return { width: length(width), height: length(height), unit }
}

/** To a tenth of a millimetre, for artwork and weight. */
export function sizeInMm(size: TypedSize): SizeMm {
  const [width, height] = inTicks(size)
  return { widthMm: Math.round(width / 1000) / 10, heightMm: Math.round(height / 1000) / 10 }
}

/** To a tenth of the unit, for a sentence. */
export function lengthIn(unit: LengthUnit, mm: number): number {
  return Math.round((10 * mm * TICKS.mm) / TICKS[unit]) / 10
}

/** 1828.8 × 914.4 mm is 6 × 3 ft. */
export function sizeAsTyped({ widthMm, heightMm }: SizeMm): TypedSize {
  return fromTicks(...inTicks({ width: widthMm, height: heightMm, unit: 'mm' }))
}

export function formatSize({ width, height, unit }: TypedSize): string {
  return `${width} × ${height} ${unit}`
}

export function squareFeet(size: TypedSize): Fraction {
  const [width, height] = inTicks(size)
  return { over: BigInt(width) * BigInt(height), under: BigInt(TICKS.ft * TICKS.ft) }
}

/** Whether one size can be cut from the other, either way round. */
export function fitsWithin(inner: TypedSize, outer: TypedSize): boolean {
  const [innerShort, innerLong] = shortAndLong(inTicks(inner))
  const [outerShort, outerLong] = shortAndLong(inTicks(outer))
  return innerShort <= outerShort && innerLong <= outerLong
}

/** The size itself, or else with each side that breaks a limit brought to that limit. */
export function nearestSize(size: TypedSize, { minSize, maxSize }: SizeLimits): TypedSize {
  function brokenLimit(tried: TypedSize): TypedSize | null {
    if (minSize && !fitsWithin(minSize, tried)) return minSize
    return maxSize && !fitsWithin(tried, maxSize) ? maxSize : null
  }
  if (!brokenLimit(size)) return size

  function side(which: 0 | 1): number {
    const of = (one: TypedSize): number => shortAndLong(inTicks(one))[which]
    return Math.min(Math.max(of(size), minSize ? of(minSize) : 0), maxSize ? of(maxSize) : Infinity)
  }
  const moved = size.width < size.height ? fromTicks(side(0), side(1)) : fromTicks(side(1), side(0))
  // Sides from two units are rounded into millimetres, which can leave one a hair outside.
  return brokenLimit(moved) ?? moved
}

/** How unlike two sizes are, either way round. Within half a millimetre it is 0: 3.5 in is 89 mm. */
export function sizeGap(a: SizeMm, b: SizeMm): number {
  const [aShort, aLong] = shortAndLong([a.widthMm, a.heightMm])
  const [bShort, bLong] = shortAndLong([b.widthMm, b.heightMm])
  const gap = (x: number, y: number): number =>
    Math.abs(x - y) <= 0.5 ? 0 : Math.abs(Math.log(x / y))
  return gap(aShort, bShort) + gap(aLong, bLong)
}
