import { type Message, routes } from '@printmarket/contract'
import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query'
import { useEffect } from 'react'
import { api } from './api'
import { joinRuns } from './message-runs'
import { keyOf } from './queries'

const PAGE = 30
const LONGEST_CATCH_UP = 100

const keyFor = (id: string): readonly unknown[] => keyOf(routes.listMessages, { id })

function held(queryClient: QueryClient, threadId: string): Message[] | undefined {
  return queryClient.getQueryData<Message[]>(keyFor(threadId))
}

/** Shows a message that has just been sent or heard. False if what came before it must be read first. */
export function appendMessage(queryClient: QueryClient, message: Message): boolean {
  const run = held(queryClient, message.threadId)
  if (!run || message.seq > (run.at(-1)?.seq ?? 0) + 1) return false
  queryClient.setQueryData(keyFor(message.threadId), joinRuns(run, [message]))
  return true
}

/** Reads on from the last number seen, and the page before it too, in case its sender has since been erased. */
async function catchUp(queryClient: QueryClient, id: string): Promise<Message[]> {
  const lastSeq = held(queryClient, id)?.at(-1)?.seq
  const reach =
    lastSeq === undefined
      ? { limit: PAGE }
      : { afterSeq: Math.max(0, lastSeq - PAGE), limit: LONGEST_CATCH_UP }
  const { items } = await api(routes.listMessages, { id, query: { first: 'newest', ...reach } })
  return joinRuns(held(queryClient, id) ?? [], items.reverse())
}

/** The end of a thread, oldest first and with no gaps. Its length, not the thread's, sets what it costs. */
export function useMessages(threadId: string): UseQueryResult<Message[]> {
  const queryClient = useQueryClient()
  useEffect(
    () => () => {
      const run = held(queryClient, threadId)
      if (run && run.length > PAGE) queryClient.setQueryData(keyFor(threadId), run.slice(-PAGE))
    },
    [queryClient, threadId],
  )
  return useQuery({
    queryKey: keyFor(threadId),
    queryFn: () => catchUp(queryClient, threadId),
    refetchOnMount: 'always',
  })
}

/** Reads the page before a message, into `useMessages`. */
export function useEarlierMessages(): UseMutationResult<void, Error, Message> {
  const queryClient = useQueryClient()
  return useMutation({
    async mutationFn({ threadId: id, seq }) {
      const afterSeq = Math.max(0, seq - 1 - PAGE)
      const { items } = await api(routes.listMessages, { id, query: { afterSeq, limit: PAGE } })
      queryClient.setQueryData<Message[]>(keyFor(id), (run) => run && joinRuns(run, items))
    },
  })
}
