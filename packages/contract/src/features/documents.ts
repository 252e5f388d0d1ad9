import type { Route } from '../route.ts'

export const documentRoutes = {} as const satisfies Record<string, Route>
