import { useQuery } from '@tanstack/react-query'
import { get, set } from 'idb-keyval'
import type { ReactNode } from 'react'
import { Picture } from './picture'
import type { PrivateImageProps } from './private-image'

type Source = Pick<PrivateImageProps, 'url' | 'headers' | 'storedAs'>

async function download({ url, headers, storedAs }: Source, signal: AbortSignal): Promise<Blob> {
  const response = await fetch(url, { headers, signal })
  if (!response.ok) throw new Error(`The picture was refused with ${response.status}`)
  const blob = await response.blob()
  // Sign-out aborts, and nothing may be stored after it. A full disk costs only the offline copy.
  signal.throwIfAborted()
  void set(storedAs, blob).catch(() => {})
  return blob
}

/** Unlike an object URL, this needs no revoking: it goes when the account's queries do. */
function asDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader()
    reader.addEventListener('loadend', () =>
      typeof reader.result === 'string'
        ? resolve(reader.result)
        : reject(new Error('The picture could not be read')),
    )
    reader.readAsDataURL(blob)
  })
}

/** The browser's own cache would outlive sign-out, so these are stored under the account instead. */
export function PrivateImage({ url, headers, storedAs, ...props }: PrivateImageProps): ReactNode {
  const { data: uri } = useQuery({
    queryKey: ['picture', url],
    queryFn: async ({ signal }) =>
      asDataUrl(
        (await get<Blob>(storedAs)) ?? (await download({ url, headers, storedAs }, signal)),
      ),
    staleTime: Infinity,
    networkMode: 'offlineFirst',
  })
  return <Picture uri={uri} {...props} />
}
