import { getDocumentAsync } from 'expo-document-picker'
import { File } from 'expo-file-system'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import { launchImageLibraryAsync } from 'expo-image-picker'
import { cacheFile } from './cache-file'

export type PickedFile = { blob: Blob; name: string }
export type PhotoOptions = {
  /** A larger photo is scaled down until its longer side is this. */
  maxPx?: number
}

const HEIC = ['image/heic', 'image/heif']
const PRINTABLE_PHOTOS = ['image/png', 'image/jpeg']

/** A phone's form sends a file under its name on disk, and the pickers' copies have random ones. */
async function named(uri: string, name: string): Promise<PickedFile> {
  const blob = cacheFile(name)
  await new File(uri).move(blob, { overwrite: true })
  return { blob, name }
}

async function asJpeg(
  uri: string,
  name: string,
  size?: { width: number } | { height: number },
): Promise<PickedFile> {
  const editor = ImageManipulator.manipulate(uri)
  const image = await (size ? editor.resize(size) : editor).renderAsync()
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: size ? 0.85 : 0.95 })
  return named(saved.uri, `${name.replace(/\.\w+$/, '')}.jpg`)
}

/** A PDF or a picture from the phone's files. Null if the person chose none. */
export async function pickDocument(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({
    type: ['application/pdf', ...PRINTABLE_PHOTOS, ...HEIC],
  })
  if (!assets?.[0]) return null
  const { uri, name, mimeType = '' } = assets[0]
  return HEIC.includes(mimeType) ? asJpeg(uri, name) : named(uri, name)
}

/** A PNG or JPG from the phone's photos. Null if the person chose none. */
export async function pickPhoto({
  maxPx = Infinity,
}: PhotoOptions = {}): Promise<PickedFile | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', quality: 1 })
  if (!assets?.[0]) return null
  const { uri, fileName, mimeType = '', width, height } = assets[0]
  const name = fileName ?? new File(uri).name
  if (Math.max(width, height) > maxPx)
    return asJpeg(uri, name, width > height ? { width: maxPx } : { height: maxPx })
  return PRINTABLE_PHOTOS.includes(mimeType) ? named(uri, name) : asJpeg(uri, name)
}
