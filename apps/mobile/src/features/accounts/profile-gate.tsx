import { isRefusal, routes } from '@printmarket/contract'
import { type ReactNode, useState } from 'react'
import { useApi } from '@/data/queries'
import { MeContext } from '@/data/use-me'
import { Awaiting } from '@/ui/states'
import { WelcomeScreen } from '../navigation/entrances'

/** Lets a signed-in person through once they have a profile. */
export function ProfileGate({ children }: { children: ReactNode }): ReactNode {
  const me = useApi(routes.getProfile)
  // A query forgets its error while it is read again, and the form must not vanish meanwhile.
  const [isNew, setIsNew] = useState(false)
  if (!isNew && isRefusal(me.error, 'profile_required')) setIsNew(true)

  if (me.data) return <MeContext value={me.data}>{children}</MeContext>
  return isNew ? <WelcomeScreen /> : <Awaiting query={me} skeleton={null} />
}
