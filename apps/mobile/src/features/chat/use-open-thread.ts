import { routes, type threadInput } from '@printmarket/contract'
import { useQueryClient } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { z } from 'zod'
import { keyOf } from '@/data/queries'
import { useAction } from '@/data/use-action'
import { toast } from '@/ui/toast'
import { useSide } from '../navigation/sides'

export type ChatSide = 'customer' | 'seller'

export const chatsPaths = { customer: '/chats', seller: '/seller/chats' } as const

function useChatSide(): ChatSide {
  return useSide() === 'seller' ? 'seller' : 'customer'
}

/** Goes to the conversation on a subject, starting it if there is none. */
export function useOpenThread(): {
  open: (subject: z.input<typeof threadInput>) => void
  opening: boolean
} {
  const queryClient = useQueryClient()
  const side = useChatSide()
  const { mutate, isPending } = useAction(routes.openThread, {
    refreshes: [],
    onSuccess(thread) {
      queryClient.setQueryData(keyOf(routes.getThread, { id: thread.id }), thread)
      router.push(`${chatsPaths[side]}/${thread.id}`)
    },
    onError: (error) => toast.error(error.message),
  })
  return { open: (body) => isPending || mutate({ body }), opening: isPending }
}
