/** The rows from `first` to just before `end` are drawn, and gaps stand in for the rest. */
export type ListWindow = { first: number; end: number; abovePx: number; belowPx: number }

/** For a row that has never been drawn. */
const GUESS_PX = 160

/** The lines of `columns` rows that reach into a stretch of the list. */
export function windowOver(
  heightsPx: (number | undefined)[],
  columns: number,
  { fromPx, toPx }: { fromPx: number; toPx: number },
): ListWindow {
  const window = { first: 0, end: 0, abovePx: 0, belowPx: 0 }
  for (let row = 0, topPx = 0; row < heightsPx.length; row += columns) {
    const heightPx = heightsPx[row] ?? GUESS_PX
    if (topPx >= toPx) window.belowPx += heightPx
    else window.end = Math.min(row + columns, heightsPx.length)
    topPx += heightPx
    if (topPx <= fromPx) Object.assign(window, { first: window.end, abovePx: topPx })
  }
  return window
}
