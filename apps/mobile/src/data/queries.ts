import type { Page, ReplyOf, RequestOf, Route } from '@printmarket/contract'
import {
  type QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query'
import { api } from './api'

/** A query's key starts with its route's path, so a route names everything that was read from it. */
export function keyOf<R extends Route>(
  route: R,
  request?: RequestOf<R>,
): readonly [string, unknown] {
  return [route.path, request ?? {}]
}

type Options<Data> = Pick<
  UseQueryOptions<Data>,
  'enabled' | 'staleTime' | 'refetchInterval' | 'placeholderData'
>

export function useApi<R extends Route>(
  route: R,
  request?: RequestOf<R>,
  options?: Options<ReplyOf<R>>,
): UseQueryResult<ReplyOf<R>> {
  return useQuery({
    queryKey: keyOf(route, request),
    queryFn: () => api(route, request),
    ...options,
  })
}

type ItemOf<R extends Route> = ReplyOf<R> extends Page<infer Item> ? Item : never

/** A paged list, whose `data` is the items of every page read so far. */
export function usePagedApi<R extends Route>(
  route: R,
  request?: RequestOf<R>,
  options?: { enabled?: boolean },
): UseInfiniteQueryResult<ItemOf<R>[]> {
  const { query } = (request ?? {}) as { query?: object }
  return useInfiniteQuery({
    queryKey: [...keyOf(route, request), 'paged'],
    queryFn: ({ pageParam }) =>
      api(route, {
        ...(request as object),
        query: { ...query, cursor: pageParam || undefined },
      } as RequestOf<R>) as Promise<Page<ItemOf<R>>>,
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    ...options,
  })
}

/** Reads again whatever is on screen from these routes, and marks the rest of theirs as old. */
export async function refresh(queryClient: QueryClient, changed: readonly Route[]): Promise<void> {
  await queryClient.invalidateQueries({
    predicate: ({ queryKey }) => changed.some((route) => route.path === queryKey[0]),
  })
}
