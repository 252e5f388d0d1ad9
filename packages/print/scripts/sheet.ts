import sharp, { type OverlayOptions, type Sharp } from 'sharp'

const GROUND = '#ddd8cf'

/** Rows of pictures on a plain ground. Each row is scaled to fill the width, up to `tallestPx`. */
export async function justifiedSheet(
  rows: Uint8Array[][],
  widthPx: number,
  tallestPx = widthPx,
): Promise<Sharp> {
  const gap = Math.round(widthPx / 100)
  const layers: OverlayOptions[] = []
  let top = gap
  for (const row of rows) {
    const sizes = await Promise.all(row.map((picture) => sharp(picture).metadata()))
    const aspects = sizes.reduce((sum, { width, height }) => sum + width / height, 0)
    const height = Math.min(tallestPx, Math.floor((widthPx - gap * (row.length + 1)) / aspects))
    let left = gap
    for (const picture of row) {
      const { data, info } = await sharp(picture)
        .resize({ height })
        .png()
        .toBuffer({ resolveWithObject: true })
      layers.push({ input: data, left, top })
      left += info.width + gap
    }
    top += height + gap
  }
  return sharp({
    create: { width: widthPx, height: top, channels: 3, background: GROUND },
  }).composite(layers)
}
