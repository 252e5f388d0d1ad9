import { z } from 'zod'
import type { Route } from '../route.ts'

const config = z.object({
  mode: z.enum(['demo', 'production']),
  /** Null where Google sign-in has not been set up. */
  google: z.object({ webClientId: z.string(), iosClientId: z.string().nullable() }).nullable(),
  onlinePayments: z.boolean(),
  topUps: z.boolean(),
})
export type Config = z.infer<typeof config>

export const configRoutes = {
  getConfig: {
    method: 'GET',
    path: '/config',
    summary: 'What this server has turned on',
    access: 'public',
    reply: config,
  },
} as const satisfies Record<string, Route>
