import { routes, type SubscriptionView } from '@printmarket/contract'
import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'
import { keyOf, refresh, useApi } from '@/data/queries'

/** Read again on each return to a screen, since a payment or a top-up elsewhere can start or renew a plan. */
export function useSubscription(): UseQueryResult<SubscriptionView> {
  return useApi(routes.getSubscription, undefined, { enabled: useIsFocused(), staleTime: 0 })
}

/** Calls the provider, and shows its answer wherever the plan or the wallet is shown. */
export function usePlanChange<Reply extends SubscriptionView, Choice = void>(
  change: (choice: Choice) => Promise<Reply>,
  onDone: (reply: Reply) => void,
): UseMutationResult<Reply, Error, Choice> {
  const queryClient = useQueryClient()
  return useMutation({
    mutationFn: change,
    onSuccess(reply) {
      queryClient.setQueryData(keyOf(routes.getSubscription), reply)
      void refresh(queryClient, [routes.getWallet])
      onDone(reply)
    },
  })
}
