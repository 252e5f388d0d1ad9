import { type Role, routes } from '@printmarket/contract'
import { router } from 'expo-router'
import { useAction } from '@/data/use-action'
import { useMe } from '@/data/use-me'
import { toast } from '@/ui/toast'
import { tabsOf, useChosenSide } from '../navigation/sides'

/** Goes to another side of the app, taking on its role first if the person lacks it. */
export function useSwitchSide(): (side: Role) => void {
  const me = useMe()
  const [, choose] = useChosenSide()
  const takeRole = useAction(routes.updateProfile, {
    refreshes: [routes.getProfile],
    onError: (error) => toast.error(error.message),
  })
  return (side) => {
    function go(): void {
      choose(side)
      router.replace(tabsOf[side][0].path)
    }
    if (side === 'support' || me.roles.includes(side)) go()
    else takeRole.mutate({ body: { role: side } }, { onSuccess: go })
  }
}
