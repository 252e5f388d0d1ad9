import { type Role, routes } from '@printmarket/contract'
import { useApi } from '@/data/queries'

/** How many of a side's conversations hold unread messages. Agents have an inbox instead. */
export function useUnread(side: Role): number {
  const { data } = useApi(routes.countUnread)
  return side === 'support' ? 0 : (data?.[side] ?? 0)
}
