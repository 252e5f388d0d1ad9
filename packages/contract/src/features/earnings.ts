import type { Route } from '../route.ts'

export const earningRoutes = {} as const satisfies Record<string, Route>
