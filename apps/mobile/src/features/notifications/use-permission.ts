import { useQuery } from '@tanstack/react-query'
import { alerts } from '@/platform/alerts'
import type { Permission } from '@/platform/alerts.types'

/** Read again whenever the app comes to the front, since it can be changed in the device's settings. */
export function usePermission(): [Permission | undefined, () => Promise<void>] {
  const { data, refetch } = useQuery({
    queryKey: ['alert-permission'],
    queryFn: () => alerts.permission(),
    networkMode: 'always',
  })
  async function ask(): Promise<void> {
    await alerts.ask()
    await refetch()
  }
  return [data, ask]
}
