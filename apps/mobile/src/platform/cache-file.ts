import { File, Paths } from 'expo-file-system'

/** The library leaves these unescaped in a file's address, and Android's `URI.create` throws on them. */
const UNSAFE = /[/[\]|^]/g
/** A name may take 255 bytes, and a character up to four. */
const MAX_STEM = 60

/** A file in the cache folder, called as nearly `name` as a phone allows. Uploads and shares carry that name. */
export function cacheFile(name: string): File {
  const safe = name.replace(UNSAFE, ' ')
  const ending = /\.\w{1,5}$/.exec(safe)?.[0] ?? ''
  const stem = Array.from(safe.slice(0, safe.length - ending.length)).slice(0, MAX_STEM)
  return new File(Paths.cache, (stem.join('').trim() || 'file') + ending)
}
