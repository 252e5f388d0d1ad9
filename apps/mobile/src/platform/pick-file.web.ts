import { getDocumentAsync } from 'expo-document-picker'
import type { PhotoOptions, PickedFile } from './pick-file'

/** Asked for only these, Safari on an iPhone converts a HEIC photo by itself. */
const PHOTOS = ['image/png', 'image/jpeg']

async function pick(type: string[]): Promise<PickedFile | null> {
  const file = (await getDocumentAsync({ type, base64: false })).assets?.[0]?.file
  return file ? { blob: file, name: file.name } : null
}

async function scaledDown(photo: PickedFile, maxPx: number): Promise<PickedFile> {
  // What the browser cannot read goes as it is, and the server says what is wrong with it.
  const image = await createImageBitmap(photo.blob).catch(() => null)
  if (!image || Math.max(image.width, image.height) <= maxPx) return photo
  const scale = maxPx / Math.max(image.width, image.height)
  const canvas = new OffscreenCanvas(
    Math.ceil(image.width * scale),
    Math.ceil(image.height * scale),
  )
  const pen = canvas.getContext('2d')
  if (!pen) return photo
  pen.fillStyle = 'white'
  pen.fillRect(0, 0, canvas.width, canvas.height)
  pen.imageSmoothingQuality = 'high'
  pen.drawImage(image, 0, 0, canvas.width, canvas.height)
  return {
    blob: await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 }),
    name: `${photo.name.replace(/\.\w+$/, '')}.jpg`,
  }
}

export function pickDocument(): Promise<PickedFile | null> {
  return pick(['application/pdf', ...PHOTOS])
}

export async function pickPhoto({ maxPx }: PhotoOptions = {}): Promise<PickedFile | null> {
  const photo = await pick(PHOTOS)
  return photo && maxPx ? scaledDown(photo, maxPx) : photo
}
