import type { Route } from '@printmarket/contract'
import { Image, type ImageProps } from 'expo-image'
import type { ReactNode } from 'react'
import { PrivateImage } from '@/platform/private-image'
import { locate } from './api'
import { storageKey } from './session'

type Props = Pick<ImageProps, 'style' | 'contentFit'> & {
  route: Route
  id: string
  query?: Record<string, string>
  /** Empty for a picture that only repeats the words beside it. */
  label: string
}

/** A picture from one of the server's file routes, fetched with the bearer header if it needs one. */
export function ApiImage({ route, id, query, label, ...look }: Props): ReactNode {
  const { url, headers } = locate(route, { id, query })
  const props = { recyclingKey: url, accessibilityLabel: label, transition: 120, ...look }
  return route.access === 'public' ? (
    <Image source={url} {...props} />
  ) : (
    <PrivateImage url={url} headers={headers} storedAs={storageKey(`picture:${url}`)} {...props} />
  )
}
