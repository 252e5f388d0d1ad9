import { routes } from '@printmarket/contract'
import { endpoint } from '../../platform/http/endpoint.ts'
import { registerDevice } from './devices.ts'

export const notificationEndpoints = [
  endpoint(routes.registerPushToken, (ctx, { caller, identity, body }) =>
    registerDevice(ctx, { ...body, userId: caller.id, sessionHash: identity.tokenHash }),
  ),
]
