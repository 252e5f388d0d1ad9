import type { Route } from '@printmarket/contract'
import type { ReactNode } from 'react'
import { Picture, type PictureProps } from '@/platform/picture'
import { PrivateImage } from '@/platform/private-image'
import { locate } from './api'
import { storageKey } from './session'

type Props = Pick<PictureProps, 'label' | 'style' | 'contentFit'> & {
  route: Route
  id: string
  query?: Record<string, string>
}

/** A picture from one of the server's file routes, fetched with the bearer header if it needs one. */
export function ApiImage({ route, id, query, ...props }: Props): ReactNode {
  const { url, headers } = locate(route, { id, query })
  return route.access === 'public' ? (
    <Picture uri={url} {...props} />
  ) : (
    <PrivateImage url={url} headers={headers} storedAs={storageKey(`picture:${url}`)} {...props} />
  )
}
