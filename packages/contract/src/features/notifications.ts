import { z } from 'zod'
import type { Route } from '../route.ts'
import { languages } from '../words/index.ts'

/** The Android channel that the app creates and every push names. */
export const PUSH_CHANNEL = 'default'

/** What a push carries, so that a tap opens the right screen on the right side of the app. */
export const pushTarget = z.object({
  screen: z.enum(['order', 'thread', 'wallet', 'earnings']),
  id: z.string(),
  as: z.enum(['customer', 'seller']),
})
export type PushTarget = z.infer<typeof pushTarget>

export const notificationRoutes = {
  registerPushToken: {
    method: 'POST',
    path: '/push-tokens',
    summary: 'Send pushes to this device until its session ends',
    access: 'account',
    body: z.object({
      token: z.string().regex(/^Expo(?:nent)?PushToken\[[\w-]{1,100}\]$/),
      language: z.enum(languages).default('en'),
    }),
  },
} as const satisfies Record<string, Route>
