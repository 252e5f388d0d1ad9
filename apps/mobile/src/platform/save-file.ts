import { File } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { cacheFile } from './cache-file'

export type RemoteFile = { url: string; headers: Record<string, string>; name: string }

/** Fetches a file and opens the share sheet, from which it can be saved, printed or sent on. */
export async function saveFile({ url, headers, name }: RemoteFile): Promise<void> {
  const file = await File.downloadFileAsync(url, cacheFile(name), {
    headers,
    idempotent: true,
  })
  await shareAsync(file.uri, { mimeType: file.type, dialogTitle: name })
}
