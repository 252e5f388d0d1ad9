import { Refusal } from '@printmarket/contract'
import { QueryClient } from '@tanstack/react-query'

/** Each account has its own, so nothing of one person's can show under another's. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Cached data shows at once and is then read again, since somebody else may have changed it.
      queries: {
        staleTime: 2000,
        retry: (failures, error) => failures < 1 && error instanceof Refusal && error.status >= 500,
      },
      // A change made offline fails where it was made. Nothing is queued.
      mutations: { networkMode: 'always' },
    },
  })
}
