import type { RemoteFile } from './save-file'

/** Safari reads the file only once its own question has been answered. */
const KEEP_MS = 60_000

/** A plain link cannot carry the bearer header, so the page fetches the file and then hands it over. */
export async function saveFile({ url, headers, name }: RemoteFile): Promise<void> {
  const response = await fetch(url, { headers })
  if (!response.ok) throw new Error(`The download was answered with ${response.status}`)
  const link = document.createElement('a')
  link.href = URL.createObjectURL(await response.blob())
  link.download = name
  link.click()
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_MS)
}
