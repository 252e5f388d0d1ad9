import { isRefusal, type ReplyOf, type Route, routes } from '@printmarket/contract'
import { useTranslation } from 'react-i18next'
import { type ActionRequest, useAction } from '@/data/use-action'
import { toast } from '@/ui/toast'

const refreshes = [routes.getOrder, routes.listOrders, routes.getDashboard, routes.getWallet]

type OrderAction<R extends Route> = {
  run: (request: ActionRequest<R>) => void
  busy: boolean
  error: Error | null
}

/**
 * Changes an order. If somebody else changed it first, it is read again and a toast says so, because the
 * button that was pressed may be gone by then. Any other failure is for the caller to show.
 */
export function useOrderAction<R extends Route>(
  route: R,
  onDone: (reply: ReplyOf<R>) => void,
): OrderAction<R> {
  const { t } = useTranslation()
  const action = useAction(route, {
    refreshes,
    onSuccess: onDone,
    onError: (error) => isRefusal(error, 'stale_status') && toast.error(t('orders.stale')),
  })
  return {
    run: action.mutate,
    busy: action.isPending,
    error: isRefusal(action.error, 'stale_status') ? null : action.error,
  }
}
