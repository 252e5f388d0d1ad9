import type { ReactNode } from 'react'
import { Picture, type PictureProps } from './picture'

export type PrivateImageProps = Omit<PictureProps, 'uri'> & {
  url: string
  headers: Record<string, string>
  /** Where a browser keeps it. On a phone, expo-image has a disk cache of its own. */
  storedAs: string
}

/** A picture that needs the bearer header, and shows offline once it has been seen. */
export function PrivateImage({
  url,
  headers,
  storedAs: _storedAs,
  ...props
}: PrivateImageProps): ReactNode {
  return <Picture uri={url} headers={headers} {...props} />
}
