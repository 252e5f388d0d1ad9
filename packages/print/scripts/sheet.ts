import sharp, { type Sharp } from 'sharp'

/** Pictures in rows on a plain ground, each row scaled to one height. */
export async function sheetOf(
  pictures: Uint8Array[],
  widthPx: number,
  rowPx: number,
  ground = '#d9d6d0',
): Promise<Sharp> {
  const gap = Math.round(widthPx / 110)
  const scaled = await Promise.all(
    pictures.map((picture) =>
      sharp(picture).resize({ height: rowPx }).png().toBuffer({ resolveWithObject: true }),
    ),
  )
  let [left, top] = [gap, gap]
  const layers = scaled.map(({ data, info }) => {
    if (left + info.width + gap > widthPx) [left, top] = [gap, top + rowPx + gap]
    left += info.width + gap
    return { input: data, left: left - info.width - gap, top }
  })
  const create = {
    width: widthPx,
    height: top + rowPx + gap,
    channels: 3,
    background: ground,
  } as const
  return sharp({ create }).composite(layers)
}
