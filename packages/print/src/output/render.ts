import sharp from 'sharp'
import type { Design, DesignProblem } from '../design/design.ts'
import { type Layout, layOut } from '../design/lay-out.ts'
import type { Scene } from '../scene/scene.ts'
import { structureFor } from '../structures/index.ts'
import { PREVIEW_PX, THUMBNAIL_PX } from '../uploads/upload.ts'
import { writePdf } from './pdf.ts'
import { type Picture, type Plates, proofUrl, separatePicture } from './picture.ts'
import { rasterise } from './raster.ts'

/** One side as it looks once trimmed: 400 and 1,600 px on the longer edge. */
type SidePictures = { thumbnail: Uint8Array; preview: Uint8Array }

export type Previews = Omit<Layout, 'scenes'> & {
  template: Design['template']
  /** Width over height. */
  aspect: number
  /** The front, then the back if there is one. */
  sides: SidePictures[]
}

const PICTURE_PX = { preview: 1100, print: 2400 }

async function prepare(
  design: Design,
  picture: Picture | undefined,
  pictureSidePx: number,
): Promise<(Layout & { plates?: Plates }) | DesignProblem> {
  const blackOnly = structureFor(design.format.categoryId).twoInks ?? false
  const plates = picture && (await separatePicture(picture, pictureSidePx, blackOnly))
  if (picture && !plates) return { problem: 'bad_picture' }
  const layout = layOut(design, plates)
  return 'problem' in layout ? layout : { ...layout, plates }
}

async function picturesOf(
  scene: Scene,
  encoding: 'webp' | 'png',
  pictureUrl?: string,
): Promise<SidePictures> {
  const drawn = rasterise(scene, PREVIEW_PX, pictureUrl)
  const { data, info } = await (scene.cut ? drawn : drawn.removeAlpha())
    .raw()
    .toBuffer({ resolveWithObject: true })
  const raw = { width: info.width, height: info.height, channels: info.channels }
  const options = encoding === 'webp' ? { quality: 88, alphaQuality: 20, effort: 0 } : {}
  const [thumbnail, preview] = await Promise.all([
    sharp(data, { raw })
      .resize(THUMBNAIL_PX, THUMBNAIL_PX, { fit: 'inside' })
      .toFormat(encoding, options)
      .toBuffer(),
    sharp(data, { raw }).toFormat(encoding, options).toBuffer(),
  ])
  return { thumbnail, preview }
}

/** Pictures of each side in the colours that the press will give, and the facts of what is printed. */
export async function renderPreviews(
  design: Design,
  { picture, encoding = 'webp' }: { picture?: Picture; encoding?: 'webp' | 'png' } = {},
): Promise<Previews | DesignProblem> {
  const prepared = await prepare(design, picture, PICTURE_PX.preview)
  if ('problem' in prepared) return prepared
  const { scenes, plates, ...facts } = prepared
  const pictureUrl = plates && (await proofUrl(plates))
  const { widthMm, heightMm } = design.format.size
  const sides = await Promise.all(scenes.map((scene) => picturesOf(scene, encoding, pictureUrl)))
  return { ...facts, template: design.template, aspect: widthMm / heightMm, sides }
}

/** The press file. The same design, picture and date give the same bytes. */
export async function renderPdf(
  design: Design,
  { picture, createdAt }: { picture?: Picture; createdAt: Date },
): Promise<{ pdf: Uint8Array } | DesignProblem> {
  const prepared = await prepare(design, picture, PICTURE_PX.print)
  if ('problem' in prepared) return prepared
  const [title = 'Design'] = prepared.texts.filter((text) => text === design.words.business)
  return { pdf: await writePdf(prepared.scenes, { title, createdAt }, prepared.plates) }
}
