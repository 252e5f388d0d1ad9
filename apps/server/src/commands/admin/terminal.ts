/** Users' text on one line, with nothing left in it that a terminal would obey or that would reorder its neighbours. */
export function plain(text: string): string {
  return text.replace(/[\p{Cc}\p{Bidi_Control}\p{Zl}\p{Zp}]+/gu, ' ')
}

export function printTable(headings: string[], rows: string[][]): void {
  const lines = [headings, ...rows].map((cells) => cells.map(plain))
  const widths = headings.map((_, at) =>
    lines.reduce((widest, cells) => Math.max(widest, cells[at]?.length ?? 0), 0),
  )
  for (const cells of lines)
    console.log(
      cells
        .map((cell, at) => cell.padEnd(widths[at] ?? 0))
        .join('  ')
        .trimEnd(),
    )
}
