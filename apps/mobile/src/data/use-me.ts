import { type Config, routes, type User } from '@printmarket/contract'
import { createContext, use } from 'react'
import { useApi } from './queries'

export const MeContext = createContext<User | null>(null)

/** The signed-in person. Every route is behind the gate that provides them. */
export function useMe(): User {
  const me = use(MeContext)
  if (!me) throw new Error('useMe was called outside the signed-in app')
  return me
}

/** What the server has turned on. Undefined for the moment before it has said. */
export function useConfig(): Config | undefined {
  return useApi(routes.getConfig, undefined, { staleTime: 5 * 60_000 }).data
}
