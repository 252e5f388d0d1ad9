import { Refusal, type ReplyOf, type RequestOf, type Route } from '@printmarket/contract'
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query'
import { api } from './api'
import { withIdempotencyKey } from './idempotency'
import { refresh } from './queries'

export type ActionRequest<R extends Route> = Omit<RequestOf<R>, 'idempotencyKey'>

type Options<R extends Route> = {
  /** The routes whose answers this changes. They are read again before the action stops being busy. */
  refreshes: readonly Route[]
  /** Runs first, so that it can leave the screen before its data goes from under it. */
  onSuccess?: (reply: ReplyOf<R>, request: ActionRequest<R>) => unknown
  onError?: (error: Error) => unknown
  /** For an idempotent route: whatever tells two requests apart though their bodies are equal. */
  about?: unknown
}

/** Calls a route that changes something. An idempotent one gets its key here. */
export function useAction<R extends Route>(
  route: R,
  { refreshes, onSuccess, onError, about }: Options<R>,
): UseMutationResult<ReplyOf<R>, Error, ActionRequest<R>> {
  const queryClient = useQueryClient()
  return useMutation({
    mutationFn(request) {
      const send = (idempotencyKey?: string): Promise<ReplyOf<R>> =>
        api(route, { ...request, idempotencyKey } as RequestOf<R>)
      return route.idempotent ? withIdempotencyKey(route.path, [request, about], send) : send()
    },
    async onSuccess(reply, request) {
      await onSuccess?.(reply, request)
      await refresh(queryClient, refreshes)
    },
    onError(error) {
      onError?.(error)
      // A conflict means that what is on screen is out of date.
      if (error instanceof Refusal && error.status === 409) void refresh(queryClient, refreshes)
    },
  })
}
